import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brand-mark';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { viewBox, strokeWidth, marker, runPath, passPath, colors } = BRAND_MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Circle {...marker} stroke={colors.marker} />
        <Path d={runPath + passPath} stroke={colors.line} />
      </G>
    </Svg>
  );
}
