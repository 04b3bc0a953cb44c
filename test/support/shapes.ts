import fc from 'fast-check';

import type { Frame, Point, Shape } from '@/contracts/api.gen';
import { zShapeStyle, zShapeType } from '@/contracts/zod.gen';
import { createPictureCanvas } from '@/domain/drawing/canvas';
import type { SurfaceSpec } from '@/domain/drawing/surface';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };

/** 400 × 400 canvas units, so that coordinate 0.1 is 40 units. */
export const SQUARE_CANVAS = { ...createPictureCanvas('soccer', 1), symbolScale: 1 };

export function buildPlayer(id: string, x: number, y: number, fields: Partial<Shape> = {}): Shape {
  return { id, type: 'player', style: 'home', x, y, ...fields };
}

/** A shape without `points` that is neither a player nor a ball. Its id is its `type`. */
export function buildShape(
  type: Shape['type'],
  x: number,
  y: number,
  fields: Partial<Shape> = {},
): Shape {
  return { id: type, type, style: 'default', x, y, ...fields };
}

export function buildBall(x: number, y: number, id = 'ball'): Shape {
  return { id, type: 'ball', style: 'default', x, y };
}

export function buildArrow(style: Shape['style'], ...path: [number, number][]): Shape {
  const points = path.map(([x, y]) => ({ x, y }));
  return {
    id: `${style}-${path.join()}`,
    type: 'arrow',
    style,
    x: path[0][0],
    y: path[0][1],
    points,
  };
}

const coordinateArbitrary = fc.integer({ min: 0, max: 10_000 }).map((value) => value / 10_000);

export const pointArbitrary: fc.Arbitrary<Point> = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
});

/** Any shape that the server accepts, including combinations that the editor never makes. */
export const shapeArbitrary: fc.Arbitrary<Shape> = fc
  .record(
    {
      id: fc.constantFrom(...'abcdefghijkl'),
      type: fc.oneof(
        fc.constantFrom('player', 'ball', 'arrow'),
        fc.constantFrom(...zShapeType.options),
      ),
      style: fc.constantFrom(...zShapeStyle.options),
      x: coordinateArbitrary,
      y: coordinateArbitrary,
      points: fc.array(pointArbitrary, { maxLength: 4 }),
      label: fc.oneof(
        fc.constantFrom('LW', 'RD', '7'),
        fc.string({ unit: 'grapheme', maxLength: 30 }),
      ),
      rotation: fc.integer({ min: 0, max: 359 }),
    },
    { requiredKeys: ['id', 'type', 'style', 'x', 'y'] },
  )
  .map((shape) => ({ ...shape }));

export const framesArbitrary: fc.Arbitrary<Frame[]> = fc.array(
  fc
    .uniqueArray(shapeArbitrary, { selector: ({ id }) => id, maxLength: 10 })
    .map((shapes) => ({ shapes })),
  { minLength: 1, maxLength: 3 },
);

export const SURFACE_SPECS: SurfaceSpec[] = (['full', 'half'] as const).flatMap((surface) => [
  { sport: 'hockey', surface },
  { sport: 'soccer', surface },
  { sport: 'basketball', surface },
  { sport: 'lacrosse', surface },
  { sport: 'lacrosse', surface, fieldVariant: 'womens' },
]);
