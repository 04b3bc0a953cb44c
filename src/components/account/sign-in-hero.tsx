import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/account/brand-mark';
import { SurfaceArt } from '@/components/drawing/surface-art';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { BRAND_MARK } from '@/constants/brand-mark';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { WELCOME_PLAY } from '@/constants/welcome-play';
import { getSurfaceCanvasSize } from '@/domain/drawing/canvas';
import { fitSize } from '@/domain/drawing/geometry';

const MARK_TILE_SIZE = 72;
const MAX_HEIGHT_FRACTION = 0.3;

export function SignInHero(): ReactElement {
  const { width, height } = useWindowDimensions();
  // Never taller than the pitch at this width, which would crop the goals.
  const pitch = fitSize(getSurfaceCanvasSize({ sport: 'soccer', surface: 'full' }, 'sideways'), {
    width: width - 2 * SCREEN_GUTTER,
    height: height * MAX_HEIGHT_FRACTION,
  });
  return (
    <View>
      <Card isPadded={false} style={{ height: pitch.height }}>
        <SurfaceArt sport="soccer" shapes={WELCOME_PLAY} />
      </Card>
      <View style={styles.markTile}>
        <BrandMark size={44} />
      </View>
      <AppText role="heading" variant="display" align="center">
        Drillside
      </AppText>
      <AppText color="textSecondary" align="center">
        Draw it, plan it, review it with your team.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  markTile: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: MARK_TILE_SIZE,
    height: MARK_TILE_SIZE,
    marginTop: -MARK_TILE_SIZE / 2,
    marginBottom: SPACING.md,
    backgroundColor: BRAND_MARK.colors.background,
    borderColor: BRAND_MARK.colors.line,
    borderRadius: RADIUS.sheet,
    borderWidth: 2,
  },
});
