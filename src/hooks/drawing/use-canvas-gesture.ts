import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Shape } from '@/contracts/api.gen';
import { DragTracker } from '@/domain/drawing/editing/drag-tracker';
import type { Vector } from '@/domain/drawing/geometry';
import { locateTouch } from '@/domain/drawing/viewport';
import type { CanvasTouch } from '@/hooks/drawing/use-canvas-touch';
import { createZoomGesture } from '@/hooks/drawing/use-viewport';

const DRAG_THRESHOLD_POINTS = 8;
/** A slow press, as with a cold or gloved hand, is still a tap. */
const MAX_TAP_DURATION_MS = 2000;

interface CanvasGesture {
  gesture: ComposedGesture;
  /** The shape under the finger. It reaches the editor, as one undo step, when the finger lifts. */
  draggedShape: Shape | undefined;
}

export function useCanvasGesture(touch: CanvasTouch): CanvasGesture {
  const [tracker] = useState(() => new DragTracker());
  const [draggedShape, setDraggedShape] = useState<Shape>();

  const gesture = useMemo(() => {
    const { editor, context, container, viewport, handleTap } = touch;
    const { canvas } = context;
    const toCanvasPosition = (point: Vector): Vector =>
      locateTouch(point, viewport.viewBox, container);

    function cancelDrag(): void {
      tracker.cancelTouch();
      setDraggedShape(undefined);
    }

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD_POINTS)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd((event, hasSucceeded) => {
        if (hasSucceeded && !tracker.isCancelled) handleTap(toCanvasPosition(event));
      });

    const drag = Gesture.Pan()
      .withTestId('canvas-drag')
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD_POINTS)
      .maxPointers(1)
      .onBegin((event) => tracker.beginTouch(toCanvasPosition(event), context))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) cancelDrag();
      })
      .onChange((event) => {
        if (tracker.isCancelled) return;
        const shape = tracker.extendTouch(toCanvasPosition(event), canvas);
        if (shape) setDraggedShape(shape);
        else viewport.applyPan({ x: event.changeX, y: event.changeY });
      })
      .onEnd((_event, hasSucceeded) => {
        const shape = tracker.finishTouch(canvas);
        if (shape && hasSucceeded)
          editor.dispatch({ type: 'putShape', shape, shouldSelect: context.tool === 'select' });
      })
      .onFinalize(() => setDraggedShape(undefined));

    const editGesture = Gesture.Race(drag, tap);
    // A video picture does not zoom with the shapes above it.
    if (!canvas.surfaceLayer) return editGesture;
    const zoomGesture = createZoomGesture(viewport, { minPanPointerCount: 2, onStart: cancelDrag });
    return Gesture.Simultaneous(zoomGesture, editGesture);
  }, [touch, tracker]);

  return { gesture, draggedShape };
}
