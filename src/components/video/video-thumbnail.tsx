import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import { isClippable, type VideoEntry } from '@/domain/video/video-entry';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

const SYMBOL_SIZE = 52;

interface VideoThumbnailProps {
  video: VideoEntry;
  sharingLabel: string | undefined;
}

export function VideoThumbnail({ video, sharingLabel }: VideoThumbnailProps): ReactElement {
  const styles = useStyles();
  const source = useThumbnailSource(video);
  return (
    <View style={styles.picture}>
      {source && (
        <Image source={source} recyclingKey={source.cacheKey} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.symbol}>
        <Icon name={isClippable(video) ? 'play' : 'videocam-off'} size={24} color="onScrim" />
      </View>
      {sharingLabel ? (
        <View style={styles.sharing}>
          <Badge label={sharingLabel} icon="people" tone="overlay" />
        </View>
      ) : null}
      {video.durationMs !== null && (
        <Badge label={formatDuration(video.durationMs)} tone="overlay" style={styles.duration} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 16 / 9,
    backgroundColor: colors.muted,
  },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
  },
  sharing: { position: 'absolute', inset: SPACING.md, alignItems: 'flex-start' },
  duration: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
}));
