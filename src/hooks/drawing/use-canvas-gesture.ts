import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Shape } from '@/contracts/api.gen';
import { DragTracker } from '@/domain/drawing/editing/drag-tracker';
import type { Vector } from '@/domain/drawing/geometry';
import { anchorViewport, locateTouch } from '@/domain/drawing/viewport';
import type { CanvasTouch } from '@/hooks/drawing/use-canvas-touch';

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
    const { editor, context, container, viewport, setViewport, viewBox, tapAt } = touch;
    const { canvas } = context;
    const toCanvasPosition = (point: Vector): Vector => locateTouch(point, viewBox, container);
    const moveViewport = (zoom: number, point: Vector): void =>
      setViewport(anchorViewport(canvas, container, zoom, tracker.anchor, point));

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD_POINTS)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onEnd((event, hasSucceeded) => {
        if (hasSucceeded && !tracker.isCancelled) tapAt(toCanvasPosition(event));
      });

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD_POINTS)
      .maxPointers(1)
      .onBegin((event) => tracker.begin(toCanvasPosition(event), context))
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches === 1) return;
        tracker.cancel();
        setDraggedShape(undefined);
      })
      .onUpdate((event) => {
        const shape = tracker.extend(toCanvasPosition(event), canvas);
        setDraggedShape(shape);
        if (!shape && !tracker.isCancelled && viewport.zoom > 1) moveViewport(viewport.zoom, event);
      })
      .onEnd((_event, hasSucceeded) => {
        const shape = tracker.finish(canvas);
        if (shape && hasSucceeded)
          editor.dispatch({ type: 'putShape', shape, shouldSelect: context.tool === 'select' });
      })
      .onFinalize(() => setDraggedShape(undefined));

    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      // A video picture does not zoom with the shapes above it.
      .enabled(canvas.surfaceLayer !== undefined)
      .runOnJS(true)
      .onStart(({ focalX, focalY }) => {
        tracker.beginPinch(toCanvasPosition({ x: focalX, y: focalY }), viewport.zoom);
        setDraggedShape(undefined);
      })
      .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
        // The focal point jumps to the remaining finger when the other one lifts.
        if (numberOfPointers > 1) moveViewport(tracker.pinchZoom * scale, { x: focalX, y: focalY });
      });

    return Gesture.Simultaneous(pinch, Gesture.Race(pan, tap));
  }, [touch, tracker]);

  return { gesture, draggedShape };
}
