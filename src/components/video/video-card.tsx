import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { VideoSheetName } from '@/components/video/video-sheets';
import { VideoStatus } from '@/components/video/video-status';
import { VideoThumbnail } from '@/components/video/video-thumbnail';
import { SPACING } from '@/constants/theme';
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
  const sharing = isOwner ? team && `${team.name} coaches` : `From ${video.ownerName}`;

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={[title, details, sharing].filter(Boolean).join(', ')}
          onPress={() => onPress(video)}
          style={[styles.row, styles.summary]}
        >
          <VideoThumbnail video={video} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong" numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="small" color="textSecondary" isTabular>
              {details}
            </AppText>
            {sharing ? <Badge label={sharing} icon="people-outline" style={styles.badge} /> : null}
          </View>
        </Touchable>
        {isOwner && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={`Options for ${title}`}
            onPress={() => onOpenSheet(video, 'menu')}
          />
        )}
      </View>
      <VideoStatus video={video} onDelete={() => onOpenSheet(video, 'delete')} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: SPACING.md },
  texts: { flex: 1, alignItems: 'flex-start' },
  badge: { maxWidth: '100%', marginTop: SPACING.xs },
});
