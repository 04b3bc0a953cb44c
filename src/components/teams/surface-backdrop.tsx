import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { THEMES } from '@/constants/theme';
import type { Sport } from '@/contracts/api.gen';

const OVERLAY_COLOR = THEMES.dark.colors.background;

/** A sport's surface, dimmed towards the left so that its markings do not compete with white text. */
export function SurfaceBackdrop({ sport }: { sport: Sport }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SurfaceArt sport={sport} scheme="dark" />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={OVERLAY_COLOR} stopOpacity={0.62} />
            <Stop offset={0.45} stopColor={OVERLAY_COLOR} stopOpacity={0.48} />
            <Stop offset={1} stopColor={OVERLAY_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
