import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PermissionNotice } from '@/components/ui/permission-notice';
import { MobileDataSheet } from '@/components/video/mobile-data-sheet';
import { SPACING } from '@/constants/theme';
import { useVideoImport } from '@/hooks/video/use-video-import';

/** With large text, a notice would otherwise push the buttons off the screen. */
const MAX_NOTICE_HEIGHT_RATIO = 0.4;

export function ImportControls(): ReactElement {
  const { height } = useWindowDimensions();
  const { startImport, isPreparing, isCameraDenied, errorMessage, cellularUpload, dismissImport } =
    useVideoImport();

  function renderNotice(): ReactElement | null {
    if (isPreparing) {
      return (
        <Notice
          icon="hourglass-outline"
          title="Preparing video"
          message="A long video can take a few minutes. Keep Drillside open."
        />
      );
    }
    if (errorMessage) {
      return (
        <Notice
          tone="error"
          title="Can’t import this video"
          message={errorMessage}
          action={{ label: 'Dismiss', onPress: dismissImport }}
        />
      );
    }
    return isCameraDenied ? (
      <PermissionNotice
        title="The camera is off"
        message="Allow the camera to record here. You can still import from your gallery."
      />
    ) : null;
  }

  const notice = renderNotice();
  return (
    <>
      {notice && (
        <ScrollView style={{ maxHeight: height * MAX_NOTICE_HEIGHT_RATIO }}>{notice}</ScrollView>
      )}
      <View style={styles.buttons}>
        <Button
          label="Record"
          icon="videocam-outline"
          variant="secondary"
          isDisabled={isPreparing || isCameraDenied}
          onPress={() => startImport('camera')}
          style={styles.button}
        />
        <Button
          label="Import"
          accessibilityLabel="Import video"
          icon="images-outline"
          isBusy={isPreparing}
          onPress={() => startImport('gallery')}
          style={styles.button}
        />
      </View>
      <MobileDataSheet upload={cellularUpload} onClose={dismissImport} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
