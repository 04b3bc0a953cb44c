import { useEffect, useMemo, useReducer, useState, type Dispatch } from 'react';

import { useShowToast } from '@/context/toast-context';
import type { Shape } from '@/contracts/api.gen';
import { LIMIT_MESSAGES } from '@/domain/drawing/editing/limits';
import {
  createEditorState,
  getCurrentShapes,
  reduceShapeEditor,
  type CompleteEdit,
  type EditableContent,
  type ShapeAction,
  type ShapeEditorAction,
  type ShapeEditorState,
} from '@/domain/drawing/editing/shape-editor';

export interface ShapeEditor<
  Content extends EditableContent = EditableContent,
  Action = ShapeAction,
> {
  content: Content;
  frameIndex: number;
  /** The current frame's shapes. */
  shapes: readonly Shape[];
  selectedShape: Shape | undefined;
  canUndo: boolean;
  canRedo: boolean;
  dispatch: Dispatch<Action>;
  /** The player or text whose label is being typed. A new text is not in `shapes` yet. */
  labelTarget: Shape | null;
  setLabelTarget: (shape: Shape | null) => void;
}

/** Shape editing with undo, for a drawing or a freeze-frame. `initialContent` is read once. */
export function useShapeEditor<Content extends EditableContent>(
  initialContent: Content,
  completeEdit?: CompleteEdit<Content>,
): ShapeEditor<Content, ShapeEditorAction<Content>> {
  const showToast = useShowToast();
  const [state, dispatch] = useReducer(
    (current: ShapeEditorState<Content>, action: ShapeEditorAction<Content>) =>
      reduceShapeEditor(current, action, completeEdit),
    initialContent,
    createEditorState,
  );
  const [labelTarget, setLabelTarget] = useState<Shape | null>(null);

  useEffect(() => {
    if (state.refusal) showToast(LIMIT_MESSAGES[state.refusal.limit], { tone: 'error' });
  }, [state.refusal, showToast]);

  return useMemo(() => {
    const shapes = getCurrentShapes(state);
    return {
      content: state.content,
      frameIndex: state.frameIndex,
      shapes,
      selectedShape: shapes.find(({ id }) => id === state.selectedId),
      canUndo: state.past.length > 0,
      canRedo: state.future.length > 0,
      dispatch,
      labelTarget,
      setLabelTarget,
    };
  }, [state, labelTarget]);
}
