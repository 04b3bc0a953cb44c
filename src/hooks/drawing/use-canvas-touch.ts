import { selectionAsync } from 'expo-haptics';
import { useCallback, useMemo, useState } from 'react';

import type { Canvas } from '@/domain/drawing/canvas';
import type { Tool } from '@/domain/drawing/editing/tools';
import { resolveTap, type TouchContext } from '@/domain/drawing/editing/touch';
import type { Rectangle, Size, Vector } from '@/domain/drawing/geometry';
import { hasEditableLabel } from '@/domain/drawing/notation';
import { FITTED_VIEWPORT, getViewBox, type Viewport } from '@/domain/drawing/viewport';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

/** Added to a marker's own radius, this makes a target of more than 44 points. */
const TOUCH_TOLERANCE_POINTS = 16;

/** What fingers and accessibility actions both work on. */
export interface CanvasTouch {
  editor: ShapeEditor;
  context: TouchContext;
  container: Size;
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
  viewBox: Rectangle;
  /** `position` is in canvas units. */
  tapAt: (position: Vector) => void;
}

export function useCanvasTouch(
  editor: ShapeEditor,
  canvas: Canvas,
  tool: Tool,
  container: Size,
): CanvasTouch {
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const viewBox = useMemo(
    () => getViewBox(canvas, container, viewport),
    [canvas, container, viewport],
  );
  const { content, shapes, selectedShape, dispatch, setLabelTarget } = editor;
  const tolerance = (TOUCH_TOLERANCE_POINTS * viewBox.width) / container.width;
  const context = useMemo(
    () => ({ canvas, tool, frames: content.frames, shapes, selectedShape, tolerance }),
    [canvas, tool, content.frames, shapes, selectedShape, tolerance],
  );

  const tapAt = useCallback(
    (position: Vector) => {
      const { kind, shape } = resolveTap(position, context);
      const isSecondTap = shape === context.selectedShape;
      if (
        shape &&
        (kind === 'create' ? shape.type === 'text' : isSecondTap && hasEditableLabel(shape))
      ) {
        setLabelTarget(shape);
      } else {
        dispatch(
          kind === 'create'
            ? { type: 'putShape', shape }
            : { type: 'selectShape', id: shape?.id ?? null },
        );
      }
      if (shape) void selectionAsync();
    },
    [context, dispatch, setLabelTarget],
  );

  return useMemo(
    () => ({ editor, context, container, viewport, setViewport, viewBox, tapAt }),
    [editor, context, container, viewport, viewBox, tapAt],
  );
}
