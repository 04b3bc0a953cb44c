import fc from 'fast-check';

import type { Shape } from '@/contracts/api.gen';
import { zFrame } from '@/contracts/zod.gen';
import {
  advanceShapes,
  createFrameMotion,
  isMovingMarker,
} from '@/domain/drawing/animation/frame-motion';
import { createTimeline, findStepIndex, sampleTrack } from '@/domain/drawing/animation/timeline';
import { projectPoint } from '@/domain/drawing/canvas';
import { getDistance } from '@/domain/drawing/geometry';

import {
  buildArrow,
  buildBall,
  buildPlayer,
  framesArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  SQUARE_CANVAS,
} from '../../support/shapes';

function findAdvancedShape(shapes: Shape[], id: string) {
  return advanceShapes(shapes, SQUARE_CANVAS).find((shape) => shape.id === id)!;
}

function samplePath(frames: Shape[][], id: string) {
  const { duration, tracks } = createTimeline(
    frames.map((shapes) => ({ shapes })),
    SQUARE_CANVAS,
  );
  return Array.from({ length: 401 }, (_, index) =>
    sampleTrack(tracks.get(id)!, (duration * index) / 400),
  );
}

describe('the next frame', () => {
  test('has a player at the end of a chain of arrows, in whatever order they were drawn', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.1),
      buildArrow('carry', [0.5, 0.1], [0.5, 0.8]),
      buildArrow('run', [0.1, 0.1], [0.5, 0.1]),
    ];
    expect(advanceShapes(shapes, SQUARE_CANVAS)).toEqual([buildPlayer('a', 0.5, 0.8)]);
  });

  test('gives an arrow to the player standing at its start, not to one arriving there', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.1),
      buildPlayer('b', 0.5, 0.1),
      buildArrow('run', [0.1, 0.1], [0.5, 0.1]),
      buildArrow('run', [0.5, 0.1], [0.9, 0.1]),
    ];
    expect(advanceShapes(shapes, SQUARE_CANVAS).map(({ x }) => x)).toEqual([0.5, 0.9]);
  });

  test('has the ball beside the receiver of a pass, and the passer unmoved', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.5),
      buildPlayer('b', 0.8, 0.5),
      buildBall(0.14, 0.5),
      buildArrow('pass', [0.1, 0.5], [0.8, 0.5]),
    ];
    expect(advanceShapes(shapes, SQUARE_CANVAS).map(({ x }) => x)).toEqual([0.1, 0.8, 0.7575]);
  });

  test('has the ball with its carrier when a defender runs to where it was', () => {
    const shapes = [
      buildPlayer('carrier', 0.1, 0.5),
      buildPlayer('defender', 0.15, 0.1),
      buildBall(0.14, 0.5),
      buildArrow('carry', [0.1, 0.5], [0.8, 0.5]),
      buildArrow('run', [0.15, 0.1], [0.15, 0.49]),
    ];
    expect(findAdvancedShape(shapes, 'ball').x).toBeGreaterThan(0.8);
  });

  test('has the ball at the end of a shot that follows a carry', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.5),
      buildBall(0.14, 0.5),
      buildArrow('carry', [0.1, 0.5], [0.5, 0.5]),
      buildArrow('shot', [0.5, 0.5], [0.9, 0.3]),
    ];
    expect(findAdvancedShape(shapes, 'ball')).toMatchObject({ x: 0.9, y: 0.3 });
  });

  test('leaves the rest of a pile of pucks behind', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.5),
      buildBall(0.15, 0.52, 'spare'),
      buildBall(0.14, 0.5),
      buildArrow('carry', [0.1, 0.5], [0.6, 0.5]),
    ];
    expect([findAdvancedShape(shapes, 'ball').x, findAdvancedShape(shapes, 'spare').x]).toEqual([
      0.6425, 0.15,
    ]);
  });

  test('is always a frame that the server accepts', () => {
    fc.assert(
      fc.property(framesArbitrary, ([{ shapes }]) => {
        const nextFrame = { shapes: advanceShapes(shapes, SQUARE_CANVAS) };
        expect(zFrame.safeParse(nextFrame).error).toBeUndefined();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('frame interpolation', () => {
  test('follows the bend of an arrow rather than a straight line', () => {
    const first = [
      buildPlayer('a', 0.1, 0.1),
      buildArrow('run', [0.1, 0.1], [0.5, 0.6], [0.9, 0.1]),
    ];
    const path = samplePath([first, [buildPlayer('a', 0.9, 0.1)]], 'a');
    expect(Math.min(...path.map((point) => getDistance(point, { x: 200, y: 240 })))).toBeLessThan(
      3,
    );
  });

  test('times a give and go so that the return pass meets the runner', () => {
    const shapes = [
      buildPlayer('a', 0.1, 0.1),
      buildPlayer('b', 0.3, 0.4),
      buildBall(0.14, 0.1),
      buildArrow('pass', [0.1, 0.1], [0.3, 0.4]),
      buildArrow('run', [0.1, 0.1], [0.95, 0.1]),
      buildArrow('pass', [0.3, 0.4], [0.7, 0.1]),
    ];
    const [ball, runner] = [samplePath([shapes], 'ball'), samplePath([shapes], 'a')];
    const receptionIndex = ball.findIndex((point) => getDistance(point, { x: 280, y: 40 }) < 20);
    expect(getDistance(ball[receptionIndex], runner[receptionIndex])).toBeLessThan(25);
  });

  test('moves an implied ball along a pass drawn without one', () => {
    const { steps } = createTimeline(
      [{ shapes: [buildArrow('pass', [0.1, 0.5], [0.8, 0.5])] }],
      SQUARE_CANVAS,
    );
    expect(steps[0].markers.map(({ type }) => type)).toEqual(['ball']);
  });

  test('has no duration for one frame in which nothing moves', () => {
    expect(createTimeline([{ shapes: [buildPlayer('a', 0.1, 0.1)] }], SQUARE_CANVAS).duration).toBe(
      0,
    );
  });

  test('shows every frame exactly as drawn at the start of its step', () => {
    fc.assert(
      fc.property(framesArbitrary, (frames) => {
        const { steps, tracks } = createTimeline(frames, SQUARE_CANVAS);
        frames.forEach(({ shapes }, frameIndex) => {
          const { startTime } = steps[frameIndex];
          for (const marker of shapes.filter(isMovingMarker)) {
            expect(sampleTrack(tracks.get(marker.id)!, startTime)).toEqual(
              projectPoint(marker, SQUARE_CANVAS),
            );
          }
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [0, 0],
    [1.9, 0],
    [2, 1],
    [9, 2],
  ])('at %d s is in step %d', (time, expectedIndex) => {
    expect(findStepIndex([0, 2, 5], time)).toBe(expectedIndex);
  });

  test('gives a finite position at any time', () => {
    fc.assert(
      fc.property(
        framesArbitrary,
        fc.double({ min: -1, max: 2, noNaN: true }),
        (frames, fraction) => {
          const { duration, tracks } = createTimeline(frames, SQUARE_CANVAS);
          for (const track of tracks.values()) {
            const { x, y } = sampleTrack(track, duration * fraction);
            expect(Number.isFinite(x + y)).toBe(true);
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never makes the ball jump during a run and two passes', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (start, partner, end) => {
        const shapes = [
          buildPlayer('a', start.x, start.y),
          buildPlayer('b', partner.x, partner.y),
          buildBall(start.x, start.y),
          buildArrow('run', [start.x, start.y], [end.x, end.y]),
          buildArrow('pass', [start.x, start.y], [partner.x, partner.y]),
          buildArrow('pass', [partner.x, partner.y], [end.x, end.y]),
        ];
        const { duration, locators } = createFrameMotion(shapes, SQUARE_CANVAS);
        const path = Array.from({ length: 1001 }, (_, index) =>
          locators.get('ball')!((duration * index) / 1000),
        );
        expect(
          Math.max(...path.slice(1).map((point, index) => getDistance(path[index], point))),
        ).toBeLessThan(5);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('moves a marker without an arrow straight to its next position', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (start, end) => {
        const [from, to] = [projectPoint(start, SQUARE_CANVAS), projectPoint(end, SQUARE_CANVAS)];
        const path = samplePath(
          [[buildPlayer('a', start.x, start.y)], [buildPlayer('a', end.x, end.y)]],
          'a',
        );
        const maxPathLength = Math.max(
          ...path.map((point) => getDistance(from, point) + getDistance(point, to)),
        );
        expect(maxPathLength).toBeCloseTo(getDistance(from, to));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
