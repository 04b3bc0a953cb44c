import type { Formation } from '@/constants/formations';
import type { DrawingBody, Frame, Shape } from '@/contracts/api.gen';
import { advanceShapes, isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import { getSurfaceCanvasSize, type Projection } from '@/domain/drawing/canvas';
import { propagateEdit } from '@/domain/drawing/editing/frame-propagation';
import { replaceShapes } from '@/domain/drawing/editing/shape-editor';
import { createFormationShapes } from '@/domain/drawing/formations';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { convertFrames, mirrorFrames } from '@/domain/drawing/transforms';

/** Stored frames have no identity; the editor's have a `key`, so that they can be reordered. */
export interface BoardFrame extends Frame {
  key: number;
}

/** The part of a drawing that undo covers. */
export interface Board extends SurfaceSpec {
  frames: readonly BoardFrame[];
}

/** A board after an edit, and the frame to show. */
interface BoardView {
  content: Board;
  frameIndex: number;
}

export type BoardEdit =
  | { type: 'addNextFrame' | 'duplicateFrame' | 'clearFrame' | 'removeFrame' | 'mirror' }
  | { type: 'moveFrame'; fromIndex: number; toIndex: number }
  | { type: 'changeSurface'; changes: Partial<Omit<SurfaceSpec, 'sport'>> }
  | { type: 'applyFormation'; formation: Formation };

type BoardFields = SurfaceSpec & Pick<DrawingBody, 'frames'>;

export function createBoard({ sport, surface, fieldVariant, frames }: BoardFields): Board {
  return {
    sport,
    surface,
    fieldVariant,
    frames: frames.map(({ shapes }, key) => ({ key, shapes })),
  };
}

export function toBoardFields({ fieldVariant, frames, ...board }: Board): BoardFields {
  return {
    ...board,
    ...(fieldVariant && { fieldVariant }),
    frames: frames.map(({ shapes }) => ({ shapes })),
  };
}

function getProjection(board: Board): Projection {
  return { ...getSurfaceCanvasSize(board, 'sideways'), orientation: 'sideways' };
}

/** `board` with the consequences of the edit that made it from `previous` in frame `frameIndex`. */
export function completeBoardEdit(previous: Board, board: Board, frameIndex: number): Board {
  const frames = propagateEdit(previous.frames, board.frames, frameIndex, getProjection(board));
  return { ...board, frames };
}

function insertFrame({ content: board, frameIndex }: BoardView, shapes: Shape[]): BoardView {
  const frames = [...board.frames];
  frames.splice(frameIndex + 1, 0, { key: Math.max(...frames.map(({ key }) => key)) + 1, shapes });
  return { content: { ...board, frames }, frameIndex: frameIndex + 1 };
}

export function editBoard(view: BoardView, edit: BoardEdit): BoardView {
  const { content: board, frameIndex } = view;
  const shapes = board.frames[frameIndex]?.shapes ?? [];
  switch (edit.type) {
    case 'addNextFrame':
      return insertFrame(view, advanceShapes(shapes, getProjection(board)));
    case 'duplicateFrame':
      return insertFrame(view, shapes);
    case 'clearFrame':
      return { content: replaceShapes(board, frameIndex, []), frameIndex };
    case 'removeFrame': {
      if (board.frames.length === 1) return editBoard(view, { type: 'clearFrame' });
      const frames = board.frames.filter((_, index) => index !== frameIndex);
      return { content: { ...board, frames }, frameIndex: Math.max(0, frameIndex - 1) };
    }
    case 'moveFrame': {
      const frames = [...board.frames];
      frames.splice(edit.toIndex, 0, ...frames.splice(edit.fromIndex, 1));
      return { content: { ...board, frames }, frameIndex: edit.toIndex };
    }
    case 'mirror':
      return { content: { ...board, frames: mirrorFrames(board.frames) }, frameIndex };
    case 'changeSurface': {
      const target = { ...board, ...edit.changes };
      return {
        content: { ...target, frames: convertFrames(board.frames, board, target) },
        frameIndex,
      };
    }
    case 'applyFormation': {
      const markers = createFormationShapes(edit.formation, board, board.frames);
      const staticShapes = shapes.filter((shape) => !isMovingMarker(shape));
      const editedBoard = replaceShapes(board, frameIndex, [...staticShapes, ...markers]);
      return { content: completeBoardEdit(board, editedBoard, frameIndex), frameIndex };
    }
  }
}
