import type { Shape } from '@/contracts/api.gen';
import type { Canvas } from '@/domain/drawing/canvas';
import type { Size } from '@/domain/drawing/geometry';
import type { ShapeSymbol } from '@/domain/drawing/notation';
import { createShapeElements } from '@/domain/drawing/shape-elements';
import type { SvgElement } from '@/domain/drawing/svg-elements';

/** View box of a symbol's sample, in canvas units. */
export const SAMPLE_SIZE: Size = { width: 44, height: 32 };

const SAMPLE_POINTS: Partial<Record<Shape['type'], readonly (readonly [number, number])[]>> = {
  arrow: [
    [0.08, 0.5],
    [0.94, 0.5],
  ],
  pen: [
    [0.14, 0.7],
    [0.36, 0.25],
    [0.48, 0.72],
    [0.68, 0.38],
    [0.86, 0.55],
  ],
  zone: [
    [0.14, 0.16],
    [0.86, 0.84],
  ],
  circle: [
    [0.5, 0.5],
    [0.5, 0.88],
  ],
  spotlight: [
    [0.5, 0.5],
    [0.5, 0.88],
  ],
};

/** A symbol as the renderer draws it, inside `SAMPLE_SIZE`. */
export function createSampleElements(
  { type, style }: ShapeSymbol,
  { sport, palette }: Pick<Canvas, 'sport' | 'palette'>,
): SvgElement[] {
  const label = type === 'text' ? 'Aa' : style === 'home' ? '1' : undefined;
  const points = SAMPLE_POINTS[type]?.map(([x, y]) => ({ x, y }));
  return createShapeElements(
    { id: 'sample', type, style, x: 0.5, y: 0.5, points, label, rotation: 270 },
    {
      ...SAMPLE_SIZE,
      sport,
      palette,
      orientation: 'sideways',
      symbolScale: type === 'ball' || type === 'cone' ? 1.4 : 1,
    },
  );
}
