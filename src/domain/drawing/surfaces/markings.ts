import type { SurfacePalette } from '@/constants/drawing-palettes';
import { createPath, traceBox, type PathElement } from '@/domain/drawing/svg-elements';

/**
 * Draws a whole surface in its own unit, with the origin at its centre and `x` along its length.
 * `lineWidth` replaces the regulation width, which is thinner than a pixel on a phone.
 */
export type MarkingsFactory = (palette: SurfacePalette, lineWidth: number) => PathElement[];

const SIGNS = [1, -1];

export function traceBothSigns(tracePath: (sign: number) => string | string[]): string[] {
  return SIGNS.flatMap(tracePath);
}

export function traceQuadrants(
  tracePath: (signX: number, signY: number) => string | string[],
): string[] {
  return traceBothSigns((signX) => traceBothSigns((signY) => tracePath(signX, signY)));
}

/** SVG sweep flag of an arc that is clockwise for a positive `sign` and mirrored otherwise. */
export function getSweepFlag(sign: number): number {
  return sign > 0 ? 1 : 0;
}

/** Grass with `stripeCount` mowing stripes across its length. */
export function createTurf(
  palette: SurfacePalette,
  halfLength: number,
  halfWidth: number,
  stripeCount: number,
): PathElement[] {
  const stripeWidth = (2 * halfLength) / stripeCount;
  const stripes = Array.from({ length: Math.ceil(stripeCount / 2) }, (_, index) => {
    const left = -halfLength + 2 * index * stripeWidth;
    return traceBox(left, -halfWidth, left + stripeWidth, halfWidth);
  });
  return [
    createPath(traceBox(-halfLength, -halfWidth, halfLength, halfWidth), { fill: palette.ground }),
    createPath(stripes, { fill: palette.texture }),
  ];
}
