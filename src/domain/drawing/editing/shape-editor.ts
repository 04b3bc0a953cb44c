import type { Frame, Shape } from '@/contracts/api.gen';
import { findExceededLimit, type DrawingLimit } from '@/domain/drawing/editing/limits';

const MAX_UNDO_STEPS = 100;

/** A drawing, or one freeze-frame of a clip. Its other fields take part in undo as well. */
export interface EditableContent {
  frames: readonly Frame[];
}

interface Snapshot<Content> {
  content: Content;
  frameIndex: number;
}

export interface ShapeEditorState<Content> extends Snapshot<Content> {
  selectedId: string | null;
  past: readonly Snapshot<Content>[];
  future: readonly Snapshot<Content>[];
  /** The limit that refused the latest refused edit; a new object for each refusal. */
  refusal: { limit: DrawingLimit } | null;
}

type ShapeChanges = Partial<Pick<Shape, 'label' | 'style'>>;

export type ShapeAction =
  /** Adds the shape to the current frame, or replaces the one with its id. */
  | { type: 'putShape'; shape: Shape; shouldSelect?: boolean }
  | { type: 'removeShape'; id: string }
  /** A player changes in every frame; any other shape only in the current one. */
  | { type: 'changeShape'; shape: Shape; changes: ShapeChanges }
  | { type: 'selectShape'; id: string | null }
  | { type: 'selectFrame'; frameIndex: number }
  | { type: 'undo' }
  | { type: 'redo' };

export type ShapeEditorAction<Content> =
  | ShapeAction
  | { type: 'replaceContent'; content: Content; frameIndex?: number }
  /** Starts on other content, with no history. */
  | { type: 'resetContent'; content: Content };

/** Adds the consequences of a shape edit in frame `frameIndex`, within the same undo step. */
export type CompleteEdit<Content> = (
  previous: Content,
  editedContent: Content,
  frameIndex: number,
) => Content;

export function createEditorState<Content>(content: Content): ShapeEditorState<Content> {
  return { content, frameIndex: 0, selectedId: null, past: [], future: [], refusal: null };
}

export function getCurrentShapes({
  content,
  frameIndex,
}: Snapshot<EditableContent>): readonly Shape[] {
  return content.frames[frameIndex]?.shapes ?? [];
}

export function replaceShapes<Content extends EditableContent>(
  content: Content,
  frameIndex: number,
  shapes: Shape[],
): Content {
  return {
    ...content,
    frames: content.frames.map((frame, index) =>
      index === frameIndex ? { ...frame, shapes } : frame,
    ),
  };
}

function takeSnapshot<Content>({ content, frameIndex }: Snapshot<Content>): Snapshot<Content> {
  return { content, frameIndex };
}

function commitEdit<Content extends EditableContent>(
  state: ShapeEditorState<Content>,
  content: Content,
  selectedId: string | null,
  frameIndex = state.frameIndex,
): ShapeEditorState<Content> {
  const limit = findExceededLimit(content.frames, state.content.frames);
  if (limit) return { ...state, refusal: { limit } };
  const past = [...state.past, takeSnapshot(state)].slice(-MAX_UNDO_STEPS);
  return { ...state, content, frameIndex, selectedId, past, future: [] };
}

function changeShape<Content extends EditableContent>(
  { content, frameIndex }: Snapshot<Content>,
  target: Shape,
  changes: ShapeChanges,
): Content {
  const frames = content.frames.map((frame, index) =>
    index === frameIndex || target.type === 'player'
      ? {
          ...frame,
          shapes: frame.shapes.map((shape) =>
            shape.id === target.id ? { ...shape, ...changes } : shape,
          ),
        }
      : frame,
  );
  return { ...content, frames };
}

export function reduceShapeEditor<Content extends EditableContent>(
  state: ShapeEditorState<Content>,
  action: ShapeEditorAction<Content>,
  completeEdit: CompleteEdit<Content> = (_previous, editedContent) => editedContent,
): ShapeEditorState<Content> {
  const { content, frameIndex, past, future } = state;
  const shapes = getCurrentShapes(state);
  const commitShapeEdit = (
    editedContent: Content,
    selectedId: string | null,
  ): ShapeEditorState<Content> =>
    commitEdit(state, completeEdit(content, editedContent, frameIndex), selectedId);

  switch (action.type) {
    case 'putShape': {
      const { shape, shouldSelect } = action;
      const nextShapes = shapes.some(({ id }) => id === shape.id)
        ? shapes.map((other) => (other.id === shape.id ? shape : other))
        : [...shapes, shape];
      const selectedId = shouldSelect || state.selectedId === shape.id ? shape.id : null;
      return commitShapeEdit(replaceShapes(content, frameIndex, nextShapes), selectedId);
    }
    case 'removeShape': {
      const nextShapes = shapes.filter(({ id }) => id !== action.id);
      return commitShapeEdit(replaceShapes(content, frameIndex, nextShapes), null);
    }
    case 'changeShape':
      return commitShapeEdit(changeShape(state, action.shape, action.changes), state.selectedId);
    case 'replaceContent':
      return commitEdit(state, action.content, null, action.frameIndex);
    case 'resetContent':
      return createEditorState(action.content);
    case 'selectShape':
      return action.id === state.selectedId ? state : { ...state, selectedId: action.id };
    case 'selectFrame':
      return { ...state, frameIndex: action.frameIndex, selectedId: null };
    case 'undo': {
      const previous = past.at(-1);
      if (!previous) return state;
      return {
        ...state,
        ...previous,
        selectedId: null,
        past: past.slice(0, -1),
        future: [...future, takeSnapshot(state)],
      };
    }
    case 'redo': {
      const nextSnapshot = future.at(-1);
      if (!nextSnapshot) return state;
      return {
        ...state,
        ...nextSnapshot,
        selectedId: null,
        past: [...past, takeSnapshot(state)],
        future: future.slice(0, -1),
      };
    }
  }
}
