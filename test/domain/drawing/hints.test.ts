import { getToolHint, selectHintPosition } from '@/domain/drawing/editing/hints';

import { buildBall, buildPlayer } from '../../support/shapes';

const BALL_TOOL = { type: 'ball', style: 'default' } as const;
const player = buildPlayer('a', 0.5, 0.5);

test('a hint uses the terms of the sport', () => {
  expect(getToolHint(BALL_TOOL, [{ shapes: [player] }], 'hockey')).toBe(
    'Tap a player to give them the puck',
  );
});

test('a tool has no hint once it has been used', () => {
  expect(getToolHint(BALL_TOOL, [{ shapes: [player, buildBall(0, 0)] }], 'hockey')).toBeUndefined();
});

test.each([
  [[], 0.5],
  [[0.5], 0.625],
  [[0.5, 0.6, 0.7], 0.375],
])('with shapes at %j the hint is at %d', (shapePositions, expectedPosition) => {
  expect(selectHintPosition(shapePositions)).toBe(expectedPosition);
});
