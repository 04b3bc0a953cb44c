import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { VideoSheetName } from '@/components/video/video-sheets';
import { VideoStatus } from '@/components/video/video-status';
import { VideoThumbnail } from '@/components/video/video-thumbnail';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatBytes } from '@/domain/video/format-media';
import { getVideoTitle, type VideoEntry } from '@/domain/video/video-entry';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useTeams } from '@/hooks/teams/use-teams';

interface VideoCardProps {
  video: VideoEntry;
  onPress: (video: VideoEntry) => void;
  onOpenSheet: (video: VideoEntry, name: VideoSheetName) => void;
}

export const VideoCard = memo(function VideoCard({
  video,
  onPress,
  onOpenSheet,
}: VideoCardProps): ReactElement {
  const isOwner = useCurrentUser().id === video.ownerId;
  const team = useTeams().data?.find(({ id }) => id === video.teamId);
  const title = getVideoTitle(video);
  const details = `${format(video.createdAt, 'd MMM')} · ${formatBytes(video.sizeBytes)}`;
  const sharingLabel = isOwner ? team && `${team.name} coaches` : `From ${video.ownerName}`;

  return (
    <Card isPadded={false} style={styles.card}>
      <View>
        <Touchable
          label={[title, details, sharingLabel].filter(Boolean).join(', ')}
          onPress={() => onPress(video)}
        >
          <VideoThumbnail video={video} sharingLabel={sharingLabel} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="small" color="textSecondary" isTabular>
              {details}
            </AppText>
          </View>
        </Touchable>
        {isOwner && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={`Options for ${title}`}
            onPress={() => onOpenSheet(video, 'menu')}
            style={styles.menuButton}
          />
        )}
      </View>
      {video.status !== 'ready' && (
        <View style={styles.status}>
          <VideoStatus video={video} onDelete={() => onOpenSheet(video, 'delete')} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.lg },
  texts: {
    paddingLeft: SPACING.lg,
    paddingRight: MIN_TOUCH_TARGET + SPACING.md,
    paddingVertical: SPACING.md,
  },
  menuButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.md },
  status: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
