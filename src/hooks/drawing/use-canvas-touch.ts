import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';

import type { Canvas } from '@/domain/drawing/canvas';
import type { Tool } from '@/domain/drawing/editing/tools';
import { resolveTap, type TouchContext } from '@/domain/drawing/editing/touch';
import type { Size, Vector } from '@/domain/drawing/geometry';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';
import { useViewport, type CanvasViewport } from '@/hooks/drawing/use-viewport';

/** Added to a marker's own radius, this makes a target of more than 44 points. */
const TOUCH_TOLERANCE_POINTS = 16;

/** The state that gestures and accessibility actions share. */
export interface CanvasTouch {
  editor: ShapeEditor;
  context: TouchContext;
  container: Size;
  viewport: CanvasViewport;
  /** `position` is in canvas units. */
  handleTap: (position: Vector) => void;
}

export function useCanvasTouch(
  editor: ShapeEditor,
  canvas: Canvas,
  tool: Tool,
  container: Size,
): CanvasTouch {
  const viewport = useViewport(canvas, container);
  return useMemo(() => {
    const { content, shapes, selectedShape, dispatch, setLabelTarget } = editor;
    const tolerance = (TOUCH_TOLERANCE_POINTS * viewport.viewBox.width) / container.width;
    const context = { canvas, tool, frames: content.frames, shapes, selectedShape, tolerance };

    function handleTap(position: Vector): void {
      const { kind, shape } = resolveTap(position, context);
      if (kind === 'create') dispatch({ type: 'putShape', shape });
      else if (kind === 'editLabel') setLabelTarget(shape);
      else dispatch({ type: 'selectShape', id: shape?.id ?? null });
      if (shape) void selectionAsync();
    }

    return { editor, context, container, viewport, handleTap };
  }, [editor, canvas, tool, container, viewport]);
}
