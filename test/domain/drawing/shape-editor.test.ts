import fc from 'fast-check';

import type { Frame, Shape } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import {
  createEditorState,
  getCurrentShapes,
  reduceShapeEditor,
  type ShapeEditorAction,
} from '@/domain/drawing/editing/shape-editor';

import {
  buildPlayer,
  buildShape,
  framesArbitrary,
  PROPERTY_OPTIONS,
  shapeArbitrary,
} from '../../support/shapes';

function applyActions(frames: Frame[], ...actions: ShapeEditorAction<{ frames: Frame[] }>[]) {
  return actions.reduce(
    (state, action) => reduceShapeEditor(state, action),
    createEditorState({ frames }),
  );
}

function buildPenStrokes(strokeCount: number): Shape[] {
  const points = Array.from({ length: LIMITS.pathPointMaxCount }, () => ({ x: 0.1234, y: 0.5678 }));
  return Array.from({ length: strokeCount }, (_, index) =>
    buildShape('pen', 0, 0, { id: `pen-${index}`, points }),
  );
}

const player = buildPlayer('a', 0.5, 0.5, { label: '1' });

describe('after any edits', () => {
  const editsArbitrary = fc.array(
    shapeArbitrary.map((shape) => ({ type: 'putShape', shape }) as const),
  );

  test('undoing all of them restores the initial content', () => {
    fc.assert(
      fc.property(framesArbitrary, editsArbitrary, (frames, edits) => {
        const undos = edits.map(() => ({ type: 'undo' }) as const);
        expect(applyActions(frames, ...edits, ...undos).content).toEqual({ frames });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('undoing and redoing all of them restores the edited content', () => {
    fc.assert(
      fc.property(framesArbitrary, editsArbitrary, (frames, edits) => {
        const undos = edits.map(() => ({ type: 'undo' }) as const);
        const redos = edits.map(() => ({ type: 'redo' }) as const);
        expect(applyActions(frames, ...edits, ...undos, ...redos).content).toEqual(
          applyActions(frames, ...edits).content,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a new edit clears the redo history', () => {
  const state = applyActions(
    [{ shapes: [player] }],
    { type: 'removeShape', id: 'a' },
    { type: 'undo' },
    { type: 'putShape', shape: buildPlayer('b', 0, 0) },
  );
  expect(state.future).toEqual([]);
});

test('undo returns to the frame that it changes', () => {
  const state = applyActions(
    [{ shapes: [player] }, { shapes: [] }],
    { type: 'removeShape', id: 'a' },
    { type: 'selectFrame', frameIndex: 1 },
    { type: 'undo' },
  );
  expect(getCurrentShapes(state)).toEqual([player]);
});

test('a player’s new label applies to every frame', () => {
  const state = applyActions([{ shapes: [player] }, { shapes: [player] }], {
    type: 'changeShape',
    shape: player,
    changes: { label: 'LW' },
  });
  expect(state.content.frames.map(({ shapes }) => shapes[0].label)).toEqual(['LW', 'LW']);
});

describe('refuses the edit that would exceed', () => {
  test('the shapes of a frame', () => {
    const frames = [
      {
        shapes: Array.from({ length: LIMITS.frameShapeMaxCount }, (_, index) =>
          buildPlayer(`p${index}`, 0, 0),
        ),
      },
    ];
    expect(applyActions(frames, { type: 'putShape', shape: player })).toMatchObject({
      content: { frames },
      past: [],
      refusal: { limit: 'shapeCount' },
    });
  });

  test('the frames of a drawing', () => {
    const frames = Array.from({ length: LIMITS.frameMaxCount + 1 }, () => ({ shapes: [] }));
    expect(
      applyActions(frames.slice(1), { type: 'replaceContent', content: { frames } }).refusal,
    ).toEqual({ limit: 'frameCount' });
  });

  test('the size of a request', () => {
    const strokes = buildPenStrokes(85);
    expect(
      applyActions([{ shapes: strokes.slice(1) }], { type: 'putShape', shape: strokes[0] }).refusal,
    ).toEqual({ limit: 'bodySize' });
  });
});

test('allows deleting from a drawing that is already too large', () => {
  expect(
    getCurrentShapes(
      applyActions([{ shapes: buildPenStrokes(90) }], { type: 'removeShape', id: 'pen-0' }),
    ),
  ).toHaveLength(89);
});
