import fc from 'fast-check';

import type { Shape } from '@/contracts/api.gen';
import { advanceShapes } from '@/domain/drawing/animation/frame-motion';
import { propagateEdit } from '@/domain/drawing/editing/frame-propagation';

import {
  buildArrow,
  buildBall,
  buildPlayer,
  buildShape,
  framesArbitrary,
  pointArbitrary,
  PROPERTY_OPTIONS,
  SQUARE_CANVAS,
} from '../../support/shapes';

const player = buildPlayer('a', 0.2, 0.2);
const run = buildArrow('run', [0.2, 0.2], [0.5, 0.2]);
const longerRun = buildArrow('run', [0.2, 0.2], [0.8, 0.2]);
const cone = buildShape('cone', 0.9, 0.9);

/** The shapes of every frame after the first one is replaced by `editedShapes`. */
function editFirstFrame(frameShapes: Shape[][], editedShapes: Shape[]) {
  const frames = frameShapes.map((shapes) => ({ shapes }));
  const editedFrames = [{ shapes: editedShapes }, ...frames.slice(1)];
  return propagateEdit(frames, editedFrames, 0, SQUARE_CANVAS).map(({ shapes }) => shapes);
}

function buildFrames(shapes: Shape[]) {
  const next = advanceShapes(shapes, SQUARE_CANVAS);
  return [shapes, next, next];
}

test('a reshaped arrow moves its player in every later frame', () => {
  const frames = editFirstFrame(buildFrames([player, run]), [player, longerRun]);
  expect(frames.map(([{ x }]) => x)).toEqual([0.2, 0.8, 0.8]);
});

test('an arrow in a later frame stays attached to its player', () => {
  const second = [buildPlayer('a', 0.5, 0.2), buildArrow('run', [0.5, 0.2], [0.5, 0.7])];
  const [, [, arrow]] = editFirstFrame([[player, run], second], [player, longerRun]);
  expect(arrow.points).toEqual([
    { x: 0.8, y: 0.2 },
    { x: 0.5, y: 0.7 },
  ]);
});

test('a marker that was moved manually in a later frame stays', () => {
  const movedPlayer = buildPlayer('a', 0.5, 0.9);
  expect(editFirstFrame([[player, run], [movedPlayer]], [player, longerRun])[1]).toEqual([
    movedPlayer,
  ]);
});

test('a moved player keeps their ball', () => {
  const ball = buildBall(0.24, 0.2);
  const [[, movedBall]] = editFirstFrame([[player, ball]], [{ ...player, y: 0.6 }, ball]);
  expect(movedBall).toEqual(buildBall(0.24, 0.6));
});

test('a moved player keeps the start of their arrow', () => {
  const [[, arrow]] = editFirstFrame([[player, run]], [{ ...player, y: 0.6 }, run]);
  expect(arrow.points).toEqual([
    { x: 0.2, y: 0.6 },
    { x: 0.5, y: 0.2 },
  ]);
});

test('added equipment is added to later frames', () => {
  expect(editFirstFrame(buildFrames([player]), [player, cone])[2]).toEqual([player, cone]);
});

test('an added note is not added to later frames', () => {
  const note = buildShape('text', 0.9, 0.9, { label: 'Go' });
  expect(editFirstFrame(buildFrames([player]), [player, note])[2]).toEqual([player]);
});

test('a deleted shape is deleted from later frames', () => {
  expect(editFirstFrame(buildFrames([player, cone]), [])).toEqual([[], [], []]);
});

test('moving any shape leaves frames that the server accepts', () => {
  fc.assert(
    fc.property(framesArbitrary, pointArbitrary, (frames, point) => {
      const editedFrames = frames[0].shapes.map((shape, index) =>
        index === 0 ? { ...shape, ...point } : shape,
      );
      for (const shapes of editFirstFrame(
        frames.map((frame) => frame.shapes),
        editedFrames,
      )) {
        const points = shapes.flatMap((shape) => [shape, ...(shape.points ?? [])]);
        expect(points.filter(({ x, y }) => !(x >= 0 && x <= 1 && y >= 0 && y <= 1))).toEqual([]);
        expect(new Set(shapes.map(({ id }) => id)).size).toBe(shapes.length);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
