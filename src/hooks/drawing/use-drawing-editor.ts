import { useCallback, useState } from 'react';

import type { DrawingBody, DrawingKind } from '@/contracts/api.gen';
import {
  completeBoardEdit,
  createBoard,
  editBoard,
  toBoardFields,
  type Board,
  type BoardEdit,
} from '@/domain/drawing/editing/board';
import { useShapeEditor, type ShapeEditor } from '@/hooks/drawing/use-shape-editor';
import { useBodyForm, type BodyForm } from '@/hooks/library/use-body-form';
import type { ItemEditor } from '@/hooks/library/use-item-editor';

/** The form supplies these. */
const NO_DETAILS = { title: '', description: '', tags: [] };

export interface BoardEditor extends ShapeEditor<Board> {
  applyEdit: (edit: BoardEdit) => void;
}

export interface DrawingEditor extends BodyForm<DrawingBody> {
  editor: BoardEditor;
  kind: DrawingKind;
  setKind: (kind: DrawingKind) => void;
}

export function useDrawingEditor(
  initialBody: DrawingBody,
  itemEditor: ItemEditor<DrawingBody>,
): DrawingEditor {
  const [initialBoard] = useState(() => createBoard(initialBody));
  const shapeEditor = useShapeEditor(initialBoard, completeBoardEdit);
  const [kind, setKind] = useState(initialBody.kind);
  const { content: board, dispatch } = shapeEditor;
  const getContent = useCallback(
    (): DrawingBody => ({ itemType: 'drawing', kind, ...toBoardFields(board), ...NO_DETAILS }),
    [board, kind],
  );

  return {
    ...useBodyForm(initialBody, itemEditor, getContent),
    editor: {
      ...shapeEditor,
      applyEdit: (edit) => dispatch({ type: 'replaceContent', ...editBoard(shapeEditor, edit) }),
    },
    kind,
    setKind,
  };
}
