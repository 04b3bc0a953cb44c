import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SvgElementList } from '@/components/drawing/svg-element-list';
import { DRAWING_PALETTES, getToolbarSymbols } from '@/constants/drawing-palettes';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { Sport } from '@/contracts/api.gen';
import { createSampleElements, SAMPLE_SIZE } from '@/domain/drawing/samples';
import type { ShapeSymbol } from '@/domain/drawing/notation';
import { formatViewBox } from '@/domain/drawing/svg-elements';

interface SymbolSampleProps extends ShapeSymbol {
  sport: Sport;
  /** Draws the symbol on a patch of the sport's surface, in the colours it has there. */
  hasGround?: boolean;
  scale?: number;
}

export const SymbolSample = memo(function SymbolSample({
  type,
  style,
  sport,
  hasGround = false,
  scale = 1,
}: SymbolSampleProps): ReactElement {
  const { scheme } = useTheme();
  const { surface, symbols } = DRAWING_PALETTES[sport][scheme];
  const palette = hasGround ? symbols : getToolbarSymbols(sport, scheme);
  return (
    <View
      aria-hidden
      style={
        hasGround && {
          // Unclipped, iOS paints the background in a sublayer that a capture can draw on top.
          overflow: 'hidden',
          backgroundColor: surface.texture,
          borderRadius: RADIUS.small * scale,
          borderColor: `${surface.structure}33`,
          borderWidth: StyleSheet.hairlineWidth,
        }
      }
    >
      <Svg
        width={SAMPLE_SIZE.width * scale}
        height={SAMPLE_SIZE.height * scale}
        viewBox={formatViewBox({
          x: -2,
          y: -1.5,
          width: SAMPLE_SIZE.width + 4,
          height: SAMPLE_SIZE.height + 3,
        })}
      >
        <SvgElementList elements={createSampleElements({ type, style }, { sport, palette })} />
      </Svg>
    </View>
  );
});
