import fc from 'fast-check';

import type { Frame } from '@/contracts/api.gen';
import { advanceShapes } from '@/domain/drawing/animation/frame-motion';
import { normalizePoint } from '@/domain/drawing/canvas';
import {
  convertFrames,
  hasShapesOutsideHalf,
  locateOnSurface,
  mirrorFrames,
} from '@/domain/drawing/transforms';

import {
  buildArrow,
  buildPlayer,
  buildShape,
  framesArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  SQUARE_CANVAS,
  SURFACE_SPECS,
} from '../../support/shapes';

const FULL_RINK = { sport: 'hockey', surface: 'full' } as const;
const HALF_RINK = { sport: 'hockey', surface: 'half' } as const;

function listPoints(frames: Frame[]) {
  return frames.flatMap(({ shapes }) =>
    shapes.flatMap((shape) => [shape, ...(shape.points ?? [])]),
  );
}

describe('mirroring', () => {
  test('twice restores the drawing', () => {
    fc.assert(
      fc.property(framesArbitrary, (frames) => {
        expect(mirrorFrames(mirrorFrames(frames))).toEqual(frames);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reflects every point in the long axis', () => {
    fc.assert(
      fc.property(framesArbitrary, (frames) => {
        const expectedPoints = listPoints(frames).map(({ x, y }) => ({
          x,
          y: expect.closeTo(1 - y, 6),
        }));
        expect(listPoints(mirrorFrames(frames))).toMatchObject(expectedPoints);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('commutes with advancing to the next frame', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (start, bend, end) => {
        const shapes = [
          buildPlayer('a', start.x, start.y),
          buildArrow('run', [start.x, start.y], [bend.x, bend.y], [end.x, end.y]),
        ];
        const [mirrored] = mirrorFrames([{ shapes }]);
        const [expected] = mirrorFrames([{ shapes: advanceShapes(shapes, SQUARE_CANVAS) }]);
        expect(advanceShapes(mirrored.shapes, SQUARE_CANVAS)).toEqual(expected.shapes);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['LW', 'RW'],
    ['RCB', 'LCB'],
    ['LSM', 'LSM'],
    ['Rosa', 'Rosa'],
  ])('maps the label %s to %s', (label, expectedLabel) => {
    expect(
      mirrorFrames([{ shapes: [buildPlayer('a', 0.5, 0.2, { label })] }])[0].shapes[0].label,
    ).toBe(expectedLabel);
  });

  test('reverses the rotation of a net', () => {
    const net = buildShape('net', 0.5, 0.2, { rotation: 45 });
    expect(mirrorFrames([{ shapes: [net] }])[0].shapes[0].rotation).toBe(315);
  });
});

describe('changing the surface', () => {
  test('keeps a player on the face-off spot', () => {
    const faceOffPosition = { x: 69, y: -22 };
    const { x, y } = locateOnSurface(faceOffPosition, FULL_RINK);
    const [{ shapes }] = convertFrames(
      [{ shapes: [buildPlayer('a', x, y)] }],
      FULL_RINK,
      HALF_RINK,
    );
    expect(shapes[0]).toMatchObject(normalizePoint({ x: 71 / 104, y: 22.5 / 89 }));
  });

  test('from half to full and back leaves every point where it was', () => {
    const halves = SURFACE_SPECS.filter(({ surface }) => surface === 'half');
    fc.assert(
      fc.property(framesArbitrary, fc.constantFrom(...halves), (frames, half) => {
        const full = { ...half, surface: 'full' } as const;
        const expectedPoints = listPoints(frames).map(({ x, y }) => ({
          x: expect.closeTo(x, 3),
          y,
        }));
        expect(
          listPoints(convertFrames(convertFrames(frames, half, full), full, half)),
        ).toMatchObject(expectedPoints);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps a goalie in the crease of the women’s field', () => {
    const mens = { sport: 'lacrosse', surface: 'full' } as const;
    const womens = { ...mens, fieldVariant: 'womens' } as const;
    const [{ shapes }] = convertFrames(
      [{ shapes: [buildPlayer('a', 98 / 116, 0.5)] }],
      mens,
      womens,
    );
    expect(shapes[0].x).toBeCloseTo(113 / 126, 3);
  });

  test.each([
    [0.2, true],
    [0.8, false],
  ])('reports whether x = %d is outside the half', (x, isOutside) => {
    expect(hasShapesOutsideHalf([{ shapes: [buildPlayer('a', x, 0.5)] }], FULL_RINK)).toBe(
      isOutside,
    );
  });
});
