import type { Position, Shape, SurfaceSpec } from './diagram.js';

interface SurfaceSize {
  length: number;
  width: number;
  margin: number;
}

/** The area that shape coordinates 0-1 span, in the surface's unit. */
export interface Extent {
  x: number;
  y: number;
  width: number;
  height: number;
}

// The app's renderer defines these sizes. test/diagrams/notation.test.ts compares the two.
const SURFACE_SIZES: Record<SurfaceSpec['sport'], SurfaceSize> = {
  hockey: { length: 200, width: 85, margin: 2 },
  soccer: { length: 105, width: 68, margin: 4 },
  basketball: { length: 84, width: 50, margin: 4 },
  lacrosse: { length: 110, width: 60, margin: 3 },
};
const WOMENS_LACROSSE_SIZE: SurfaceSize = { length: 120, width: 65, margin: 3 };

const COORDINATE_PRECISION = 10_000;

export function getExtent({ sport, surface, fieldVariant }: SurfaceSpec): Extent {
  const { length, width, margin } =
    fieldVariant === 'womens' ? WOMENS_LACROSSE_SIZE : SURFACE_SIZES[sport];
  const drawnLength = surface === 'half' ? length / 2 : length;
  return {
    x: length / 2 - drawnLength - margin,
    y: -width / 2 - margin,
    width: drawnLength + 2 * margin,
    height: width + 2 * margin,
  };
}

function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

export function normalizePosition([x, y]: Position, extent: Extent): Pick<Shape, 'x' | 'y'> {
  return {
    x: roundCoordinate((x - extent.x) / extent.width),
    y: roundCoordinate((y - extent.y) / extent.height),
  };
}
