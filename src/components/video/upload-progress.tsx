import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { describeUpload } from '@/domain/video/describe-upload';
import { isWaitingForWifi, type LocalUpload } from '@/domain/video/local-upload';

interface UploadProgressProps {
  upload: LocalUpload;
  onCancel: () => void;
}

export function UploadProgress({ upload, onCancel }: UploadProgressProps): ReactElement {
  const { uploads } = useServices();
  const { id, status, uploadedBytes, sizeBytes } = upload;
  const activity = useStore(uploads.activities, (activities) => activities[id]);
  const connection = useStore(uploads.connection);
  const { state, amount } = describeUpload(upload, activity, connection);
  const isPaused = status === 'paused';

  return (
    <View style={styles.container}>
      <ProgressBar
        label="Upload progress"
        progress={uploadedBytes / sizeBytes}
        color={activity && !activity.retryCode ? 'info' : 'textSecondary'}
      />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="smallStrong" isTabular>
            {state}
          </AppText>
          <AppText variant="small" color="textSecondary" isTabular>
            {amount}
          </AppText>
        </View>
        {isPaused ? (
          <IconButton icon="play" label="Resume upload" onPress={() => uploads.resumeUpload(id)} />
        ) : (
          <IconButton icon="pause" label="Pause upload" onPress={() => uploads.pauseUpload(id)} />
        )}
        <IconButton icon="close" label="Cancel upload" onPress={onCancel} />
      </View>
      {!isPaused && isWaitingForWifi(upload, connection) && (
        <Button
          label="Use mobile data"
          icon="cellular-outline"
          variant="secondary"
          size="compact"
          onPress={() => uploads.allowCellular(id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
