import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ClipSummary, PlaylistSummary } from '@/contracts/api.gen';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

/** The thumbnail of a clip or playlist. The sport's surface shows until it has loaded. */
export function VideoPicture({ item }: { item: ClipSummary | PlaylistSummary }): ReactElement {
  const styles = useStyles();
  const source = useThumbnailSource(item);

  return (
    <View style={styles.picture}>
      <SurfaceArt sport={item.sport} scheme="dark" />
      {source && (
        <Image source={source} recyclingKey={source.cacheKey} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.symbol}>
        <Icon name={item.itemType === 'clip' ? 'play' : 'albums'} size={18} color="onScrim" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
  },
}));
