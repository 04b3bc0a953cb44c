import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Shape } from '@/contracts/api.gen';
import { projectPoint, type Canvas } from '@/domain/drawing/canvas';
import { selectHintPosition } from '@/domain/drawing/editing/hints';
import type { Size } from '@/domain/drawing/geometry';
import { getViewBox } from '@/domain/drawing/viewport';

interface ToolHintProps {
  text: string;
  shapes: readonly Shape[];
  canvas: Canvas;
  /** The size of the parent, in points. */
  size: Size;
}

/** A caption over the canvas, where it covers the fewest of `shapes`. Touches pass through it. */
export function ToolHint({ text, shapes, canvas, size }: ToolHintProps): ReactElement {
  const styles = useStyles();
  const viewBox = getViewBox(canvas, size);
  const position = selectHintPosition(
    shapes.map((shape) => (projectPoint(shape, canvas).y - viewBox.y) / viewBox.height),
  );
  return (
    <View style={[styles.layer, { transform: [{ translateY: (position - 0.5) * size.height }] }]}>
      <View style={styles.hint}>
        <AppText variant="caption" color="onScrim" align="center" maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.card,
  },
}));
