import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import type { VideoEntry } from '@/domain/video/video-entry';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

const THUMBNAIL_WIDTH = 96;
export const THUMBNAIL_HEIGHT = 72;

export function VideoThumbnail({ video }: { video: VideoEntry }): ReactElement {
  const styles = useStyles();
  const source = useThumbnailSource(video);
  return (
    <View style={styles.frame}>
      <Icon name="videocam-outline" size={24} color="textSecondary" />
      {source && (
        <Image source={source} recyclingKey={source.cacheKey} style={StyleSheet.absoluteFill} />
      )}
      {video.durationMs !== null && (
        <Badge label={formatDuration(video.durationMs)} tone="overlay" style={styles.duration} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    paddingBottom: SPACING.lg,
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: RADIUS.small,
  },
  duration: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
}));
