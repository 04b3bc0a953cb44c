import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { DrawingBody, DrawingKind } from '@/contracts/api.gen';
import {
  createBoard,
  editBoard,
  toBoardFields,
  type Board,
  type BoardEdit,
} from '@/domain/drawing/editing/board';
import { isSameBody } from '@/domain/library/item-body';
import {
  itemDetailsSchema,
  parseDetailsValues,
  toDetailsValues,
  type ItemDetailsValues,
} from '@/domain/library/item-details';
import { useShapeEditor, type ShapeEditor } from '@/hooks/drawing/use-shape-editor';
import type { ItemEditor } from '@/hooks/library/use-item-editor';

export interface BoardEditor extends ShapeEditor<Board> {
  applyEdit: (edit: BoardEdit) => void;
}

export interface DrawingEditor {
  editor: BoardEditor;
  form: UseFormReturn<ItemDetailsValues>;
  kind: DrawingKind;
  setKind: (kind: DrawingKind) => void;
  hasUnsavedChanges: () => boolean;
  /** `invalid` leaves the reasons in `form`; `failed` has been reported in a toast. */
  save: () => Promise<'saved' | 'invalid' | 'failed'>;
}

/** Joins the board and the details into one body, and reports every change for autosave. */
export function useDrawingEditor(
  initialBody: DrawingBody,
  itemEditor: ItemEditor<DrawingBody>,
): DrawingEditor {
  const [initialBoard] = useState(() => createBoard(initialBody));
  const shapeEditor = useShapeEditor(initialBoard);
  const [kind, setKind] = useState(initialBody.kind);
  const form = useForm({
    defaultValues: toDetailsValues(initialBody),
    resolver: zodResolver(itemDetailsSchema),
  });
  const { content: board, dispatch } = shapeEditor;
  const { update } = itemEditor;
  const { getValues, subscribe } = form;

  const getBody = useCallback(
    (): DrawingBody => ({
      itemType: 'drawing',
      kind,
      ...toBoardFields(board),
      ...parseDetailsValues(getValues()),
    }),
    [board, kind, getValues],
  );

  useEffect(() => {
    update(getBody());
    return subscribe({ formState: { values: true }, callback: () => update(getBody()) });
  }, [getBody, subscribe, update]);

  async function save(): ReturnType<DrawingEditor['save']> {
    // Unlike trigger(), a submit makes the fields clear their errors as they are corrected.
    let isValid = false;
    await form.handleSubmit(() => (isValid = true))();
    if (!isValid) return 'invalid';
    return (await itemEditor.save(getBody())) ? 'saved' : 'failed';
  }

  return {
    editor: {
      ...shapeEditor,
      applyEdit: (edit) => dispatch({ type: 'replaceContent', ...editBoard(shapeEditor, edit) }),
    },
    form,
    kind,
    setKind,
    hasUnsavedChanges: () => itemEditor.hasDraft || !isSameBody(getBody(), initialBody),
    save,
  };
}
