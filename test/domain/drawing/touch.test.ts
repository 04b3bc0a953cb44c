import fc from 'fast-check';

import type { Shape } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { zShape } from '@/contracts/zod.gen';
import { projectShapePoints } from '@/domain/drawing/canvas';
import { duplicateShape } from '@/domain/drawing/editing/shape-factory';
import { getToolGroups, type Tool } from '@/domain/drawing/editing/tools';
import { beginDrag, finishDrag, resolveTap } from '@/domain/drawing/editing/touch';
import { getDistance, type Vector } from '@/domain/drawing/geometry';
import { createCurve, findNearestPoint } from '@/domain/drawing/polyline';

import {
  buildArrow,
  buildPlayer,
  buildShape,
  framesArbitrary,
  PROPERTY_OPTIONS,
  SQUARE_CANVAS,
} from '../../support/shapes';

const HOME: Tool = { type: 'player', style: 'home' };
const RUN: Tool = { type: 'arrow', style: 'run' };
const player = buildPlayer('a', 0.25, 0.25, { label: '1' });
const arrow = buildArrow('run', [0.25, 0.25], [0.75, 0.25]);

function buildContext(tool: Tool, shapes: Shape[] = [], selectedShape?: Shape) {
  return {
    canvas: SQUARE_CANVAS,
    tool,
    frames: [{ shapes }],
    shapes,
    selectedShape,
    tolerance: 16,
  };
}

function performDrag(path: Vector[], context: ReturnType<typeof buildContext>) {
  const drag = beginDrag(path[0], context);
  return drag && finishDrag(drag, path, SQUARE_CANVAS);
}

describe('a tap', () => {
  test('numbers a new player with the lowest number that is free on their side', () => {
    const shapes = [
      player,
      buildPlayer('b', 0.9, 0.9, { label: '3' }),
      buildPlayer('c', 0.1, 0.9, { style: 'away', label: '2' }),
    ];
    expect(resolveTap({ x: 200, y: 200 }, buildContext(HOME, shapes))).toMatchObject({
      kind: 'create',
      shape: { label: '2', x: 0.5, y: 0.5 },
    });
  });

  test('on a player selects them instead of stacking another', () => {
    expect(resolveTap({ x: 105, y: 100 }, buildContext(HOME, [player]))).toEqual({
      kind: 'select',
      shape: player,
    });
  });

  test('on the selected player edits their label', () => {
    expect(resolveTap({ x: 100, y: 100 }, buildContext('select', [player], player))).toEqual({
      kind: 'editLabel',
      shape: player,
    });
  });

  test('on a player prefers them to the arrow that starts there', () => {
    expect(resolveTap({ x: 114, y: 100 }, buildContext('select', [player, arrow])).shape).toBe(
      player,
    );
  });

  test('inside a zone prefers the arrow drawn over it', () => {
    const zone: Shape = { ...buildArrow('default', [0, 0], [1, 1]), type: 'zone' };
    expect(resolveTap({ x: 200, y: 108 }, buildContext('select', [arrow, zone])).shape).toBe(arrow);
  });

  test('with the ball tool on a player puts the ball beside them', () => {
    const { shape } = resolveTap(
      { x: 100, y: 100 },
      buildContext({ type: 'ball', style: 'default' }, [player]),
    );
    expect(getDistance(shape!, player) * 400).toBeCloseTo(17, 1);
  });
});

describe('a drag', () => {
  test('starts an arrow on the centre of the player under the finger', () => {
    const shape = performDrag(
      [
        { x: 108, y: 92 },
        { x: 300, y: 100 },
      ],
      buildContext(RUN, [player]),
    );
    expect(shape?.points).toEqual(arrow.points);
  });

  test('converts a noisy straight stroke to a straight arrow', () => {
    const path = Array.from({ length: 60 }, (_, index) => ({
      x: 50 + index * 5,
      y: 200 + (index % 3),
    }));
    expect(performDrag(path, buildContext(RUN))?.points).toHaveLength(2);
  });

  test('fits a curved arrow that stays under the finger’s path', () => {
    const path = Array.from({ length: 80 }, (_, index) => ({
      x: 40 + index * 4,
      y: 200 + 80 * Math.sin(index / 12),
    }));
    const curve = createCurve(
      projectShapePoints(performDrag(path, buildContext(RUN))!, SQUARE_CANVAS),
    );
    expect(Math.max(...path.map((point) => findNearestPoint(point, curve).gap))).toBeLessThan(8);
  });

  test('keeps a long stroke within the limit of points', () => {
    const path = Array.from({ length: 3000 }, (_, index) => ({
      x: 200 + (index / 16) * Math.cos(index / 4),
      y: 200 + (index / 16) * Math.sin(index / 4),
    }));
    expect(
      performDrag(path, buildContext({ type: 'pen', style: 'default' }))?.points?.length,
    ).toBeLessThanOrEqual(LIMITS.pathPointMaxCount);
  });

  test('below the minimum length draws no arrow', () => {
    expect(
      performDrag(
        [
          { x: 200, y: 200 },
          { x: 207, y: 200 },
        ],
        buildContext(RUN),
      ),
    ).toBeUndefined();
  });

  test('bends a selected straight arrow at its middle', () => {
    const shape = performDrag(
      [
        { x: 200, y: 100 },
        { x: 200, y: 200 },
      ],
      buildContext('select', [arrow], arrow),
    );
    expect(shape?.points?.[1]).toEqual({ x: 0.5, y: 0.5 });
  });

  test('stops a moved arrow at the edge without shortening it', () => {
    const shape = performDrag(
      [
        { x: 150, y: 100 },
        { x: 400, y: 100 },
      ],
      buildContext('select', [arrow]),
    );
    expect(shape?.points?.map(({ x }) => x)).toEqual([0.5, 1]);
  });

  test('of a net’s handle turns its mouth toward the finger', () => {
    const net = buildShape('net', 0.5, 0.5);
    expect(
      performDrag(
        [
          { x: 162, y: 200 },
          { x: 200, y: 120 },
        ],
        buildContext('select', [net], net),
      )?.rotation,
    ).toBe(90);
  });

  test('with any tool, even off the canvas, gives a shape that the server accepts', () => {
    const tools: Tool[] = [
      'select',
      { type: 'spotlight', style: 'default' },
      ...getToolGroups('hockey').flatMap(({ symbols }) => symbols),
    ];
    const coordinate = fc.integer({ min: -100, max: 500 });
    const pathArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 });
    fc.assert(
      fc.property(
        framesArbitrary,
        fc.constantFrom(...tools),
        pathArbitrary,
        ([{ shapes }], tool, path) => {
          const shape = performDrag(path, buildContext(tool, shapes, shapes[0]));
          expect(zShape.optional().safeParse(shape).error).toBeUndefined();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test('a duplicate of a numbered player takes the next number of the series', () => {
  const forward = buildPlayer('a', 0.5, 0.5, { label: 'F1' });
  expect(duplicateShape(forward, [{ shapes: [forward] }]).label).toBe('F2');
});
