import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

export function ClipThumbnail({ source }: { source: ImageSource | null }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <Icon name="film-outline" size={20} color="textSecondary" />
      {source && (
        <Image source={source} recyclingKey={source.cacheKey} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 48,
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: RADIUS.small,
  },
}));
