import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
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
      <View style={item.itemType === 'clip' ? styles.symbol : styles.band}>
        <Icon name="play" size={18} color="onScrim" />
        {item.itemType === 'playlist' && (
          <AppText variant="smallStrong" color="onScrim" isTabular allowFontScaling={false}>
            {item.clipCount}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  band: {
    flex: 1,
    alignItems: 'center',
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minWidth: '32%',
    backgroundColor: colors.scrim,
  },
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
  },
}));
