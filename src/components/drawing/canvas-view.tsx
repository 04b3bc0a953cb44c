import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { SvgElementList } from '@/components/drawing/svg-element-list';
import type { Shape } from '@/contracts/api.gen';
import type { Canvas } from '@/domain/drawing/canvas';
import type { Rectangle } from '@/domain/drawing/geometry';
import {
  createShapeElements,
  getEndInset,
  sortByPaintOrder,
} from '@/domain/drawing/shape-elements';
import { formatViewBox, type SvgElement } from '@/domain/drawing/svg-elements';
import { createShadeElements } from '@/domain/drawing/symbols/highlights';
import { getPaddedBounds } from '@/domain/drawing/viewport';

interface ShapeViewProps {
  shape: Shape;
  canvas: Canvas;
  endInset: number;
}

const ShapeView = memo(function ShapeView({
  shape,
  canvas,
  endInset,
}: ShapeViewProps): ReactElement {
  return <SvgElementList elements={createShapeElements(shape, canvas, endInset)} />;
});

const SurfaceView = memo(SvgElementList);

interface CanvasViewProps {
  canvas: Canvas;
  shapes: readonly Shape[];
  /** The part of the canvas to show; all of it by default. */
  viewBox?: Rectangle;
  /** Leaves out the surface, for a layer above another `CanvasView`. */
  isOverlay?: boolean;
  /** The markers that arrowheads stop short of, when they are drawn in another layer. */
  obstacles?: readonly Shape[];
  /** Drawn above the shapes. */
  decorations?: readonly SvgElement[];
}

/** Draws a surface and shapes over the whole of its parent, cropping what does not fit. */
export const CanvasView = memo(function CanvasView({
  canvas,
  shapes,
  viewBox,
  isOverlay = false,
  obstacles = shapes,
  decorations,
}: CanvasViewProps): ReactElement {
  const shade = createShadeElements(shapes, canvas);
  return (
    <View style={styles.layer} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={formatViewBox(viewBox ?? getPaddedBounds(canvas))}
        preserveAspectRatio="xMidYMid slice"
      >
        {canvas.surfaceLayer && !isOverlay && <SurfaceView {...canvas.surfaceLayer} />}
        {shade.length > 0 && <SvgElementList elements={shade} />}
        {sortByPaintOrder(shapes).map((shape) => (
          <ShapeView
            key={shape.id}
            shape={shape}
            canvas={canvas}
            endInset={getEndInset(shape, obstacles, canvas)}
          />
        ))}
        {decorations && <SvgElementList elements={decorations} />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
