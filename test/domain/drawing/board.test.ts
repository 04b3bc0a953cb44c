import { createBoard, editBoard, type BoardEdit } from '@/domain/drawing/editing/board';
import { createFormationShapes, getFormations } from '@/domain/drawing/formations';

import { buildPlayer, buildShape, SURFACE_SPECS } from '../../support/shapes';

const board = createBoard({
  sport: 'soccer',
  surface: 'full',
  frames: ['a', 'b', 'c'].map((id) => ({ shapes: [buildPlayer(id, 0.5, 0.5)] })),
});

test.each<[BoardEdit, string, number]>([
  [{ type: 'addNextFrame' }, 'abbc', 2],
  [{ type: 'duplicateFrame' }, 'abbc', 2],
  [{ type: 'removeFrame' }, 'ac', 0],
  [{ type: 'moveFrame', fromIndex: 0, toIndex: 2 }, 'bca', 2],
])(
  '%j on the middle frame gives frames %s and shows index %d',
  (edit, expectedOrder, expectedIndex) => {
    const { content, frameIndex } = editBoard({ content: board, frameIndex: 1 }, edit);
    expect([content.frames.map(({ shapes }) => shapes[0].id).join(''), frameIndex]).toEqual([
      expectedOrder,
      expectedIndex,
    ]);
  },
);

test('a formation replaces the players and keeps the equipment', () => {
  const cone = buildShape('cone', 0.1, 0.1);
  const content = createBoard({
    ...board,
    frames: [{ shapes: [cone, buildPlayer('a', 0.5, 0.5)] }],
  });
  const [{ shapes }] = editBoard(
    { content, frameIndex: 0 },
    { type: 'applyFormation', formation: getFormations(board)[0] },
  ).content.frames;
  expect(shapes.map(({ type }) => type)).toEqual(['cone', ...Array(11).fill('player')]);
});

test.each(SURFACE_SPECS)('%j offers formations that lie inside it', (spec) => {
  const shapes = getFormations(spec).flatMap((formation) =>
    createFormationShapes(formation, spec, []),
  );
  expect(shapes.length).toBeGreaterThan(10);
  expect(shapes.filter(({ x, y }) => [x, y].some((value) => value === 0 || value === 1))).toEqual(
    [],
  );
});
