import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Clip } from '@/contracts/api.gen';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

/** The label must leave the picture visible. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface PlaylistCoverProps {
  /** The clip that plays first. */
  clip: Clip;
  label: string;
  onPress: () => void;
}

export function PlaylistCover({ clip, label, onPress }: PlaylistCoverProps): ReactElement {
  const styles = useStyles();
  const source = useThumbnailSource(clip);
  return (
    <Touchable label={label} onPress={onPress} style={styles.cover}>
      <SurfaceArt sport={clip.sport} scheme="dark" />
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
      <View style={styles.button}>
        <Icon name="play" size={22} color="onScrim" />
        <AppText
          variant="bodyStrong"
          color="onScrim"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 16 / 9,
    overflow: 'hidden',
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
}));
