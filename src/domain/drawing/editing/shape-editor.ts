import type { Frame, Shape } from '@/contracts/api.gen';
import { findExceededLimit, type DrawingLimit } from '@/domain/drawing/editing/limits';

const MAX_UNDO_STEPS = 100;

/** A drawing, or one freeze-frame of a clip. Its other fields take part in undo as well. */
export interface EditableDocument {
  frames: readonly Frame[];
}

interface Snapshot<Document> {
  document: Document;
  frameIndex: number;
}

export interface ShapeEditorState<Document> extends Snapshot<Document> {
  selectedId: string | null;
  past: readonly Snapshot<Document>[];
  future: readonly Snapshot<Document>[];
  /** The limit that refused the latest refused edit; a new object for each refusal. */
  refusal: { limit: DrawingLimit } | null;
}

export type ShapeAction =
  /** Adds the shape to the current frame, or replaces the one with its id. */
  | { type: 'putShape'; shape: Shape; shouldSelect?: boolean }
  | { type: 'removeShape'; id: string }
  /** A player is relabelled in every frame; a text only in the current one. */
  | { type: 'relabelShape'; shape: Shape; label: string }
  | { type: 'selectShape'; id: string | null }
  | { type: 'selectFrame'; frameIndex: number }
  | { type: 'undo' }
  | { type: 'redo' };

export type ShapeEditorAction<Document> =
  | ShapeAction
  | { type: 'replaceDocument'; document: Document; frameIndex?: number };

export function createEditorState<Document>(document: Document): ShapeEditorState<Document> {
  return { document, frameIndex: 0, selectedId: null, past: [], future: [], refusal: null };
}

export function getCurrentShapes({ document, frameIndex }: Snapshot<EditableDocument>): readonly Shape[] {
  return document.frames[frameIndex]?.shapes ?? [];
}

export function replaceShapes<Document extends EditableDocument>(document: Document, frameIndex: number, shapes: Shape[]): Document {
  return {
    ...document,
    frames: document.frames.map((frame, index) => (index === frameIndex ? { ...frame, shapes } : frame)),
  };
}

function takeSnapshot<Document>({ document, frameIndex }: Snapshot<Document>): Snapshot<Document> {
  return { document, frameIndex };
}

function commitEdit<Document extends EditableDocument>(
  state: ShapeEditorState<Document>,
  document: Document,
  selectedId: string | null,
  frameIndex = state.frameIndex,
): ShapeEditorState<Document> {
  const limit = findExceededLimit(document.frames, state.document.frames);
  if (limit) return { ...state, refusal: { limit } };
  const past = [...state.past, takeSnapshot(state)].slice(-MAX_UNDO_STEPS);
  return { ...state, document, frameIndex, selectedId, past, future: [] };
}

function relabelShape<Document extends EditableDocument>({ document, frameIndex }: Snapshot<Document>, target: Shape, label: string): Document {
  const frames = document.frames.map((frame, index) =>
    index === frameIndex || target.type === 'player'
      ? { ...frame, shapes: frame.shapes.map((shape) => (shape.id === target.id ? { ...shape, label } : shape)) }
      : frame,
  );
  return { ...document, frames };
}

export function reduceShapeEditor<Document extends EditableDocument>(
  state: ShapeEditorState<Document>,
  action: ShapeEditorAction<Document>,
): ShapeEditorState<Document> {
  const { document, frameIndex, past, future } = state;
  const shapes = getCurrentShapes(state);
  switch (action.type) {
    case 'putShape': {
      const { shape, shouldSelect } = action;
      const nextShapes = shapes.some(({ id }) => id === shape.id)
        ? shapes.map((other) => (other.id === shape.id ? shape : other))
        : [...shapes, shape];
      const selectedId = shouldSelect || state.selectedId === shape.id ? shape.id : null;
      return commitEdit(state, replaceShapes(document, frameIndex, nextShapes), selectedId);
    }
    case 'removeShape': {
      const nextShapes = shapes.filter(({ id }) => id !== action.id);
      return commitEdit(state, replaceShapes(document, frameIndex, nextShapes), null);
    }
    case 'relabelShape':
      return commitEdit(state, relabelShape(state, action.shape, action.label), state.selectedId);
    case 'replaceDocument':
      return commitEdit(state, action.document, null, action.frameIndex);
    case 'selectShape':
      return action.id === state.selectedId ? state : { ...state, selectedId: action.id };
    case 'selectFrame':
      return { ...state, frameIndex: action.frameIndex, selectedId: null };
    case 'undo': {
      const previous = past.at(-1);
      if (!previous) return state;
      return { ...state, ...previous, selectedId: null, past: past.slice(0, -1), future: [...future, takeSnapshot(state)] };
    }
    case 'redo': {
      const next = future.at(-1);
      if (!next) return state;
      return { ...state, ...next, selectedId: null, past: [...past, takeSnapshot(state)], future: future.slice(0, -1) };
    }
  }
}
