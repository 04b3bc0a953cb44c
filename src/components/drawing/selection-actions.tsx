import type { ReactElement } from 'react';

import { ToolButton } from '@/components/drawing/tool-button';
import type { Shape } from '@/contracts/api.gen';
import { duplicateShape, rotateShape } from '@/domain/drawing/editing/shape-factory';
import { hasEditableLabel } from '@/domain/drawing/notation';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

const ROTATION_STEP_DEGREES = 45;

interface SelectionActionsProps {
  editor: ShapeEditor;
  shape: Shape;
}

/** The buttons that act on the selected shape. The caller lays them out. */
export function SelectionActions({ editor, shape }: SelectionActionsProps): ReactElement {
  const { content, dispatch, setLabelTarget } = editor;
  return (
    <>
      <ToolButton
        label="Delete"
        icon="trash-outline"
        isDestructive
        onPress={() => dispatch({ type: 'removeShape', id: shape.id })}
      />
      <ToolButton
        label="Duplicate"
        icon="copy-outline"
        onPress={() =>
          dispatch({
            type: 'putShape',
            shape: duplicateShape(shape, content.frames),
            shouldSelect: true,
          })
        }
      />
      {hasEditableLabel(shape) && (
        <ToolButton
          label={shape.type === 'text' ? 'Edit text' : 'Label'}
          icon="text-outline"
          onPress={() => setLabelTarget(shape)}
        />
      )}
      {shape.type === 'net' && (
        <ToolButton
          label="Rotate"
          icon="refresh-outline"
          onPress={() =>
            dispatch({ type: 'putShape', shape: rotateShape(shape, ROTATION_STEP_DEGREES) })
          }
        />
      )}
    </>
  );
}
