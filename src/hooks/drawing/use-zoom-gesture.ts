import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { DragTracker } from '@/domain/drawing/editing/drag-tracker';
import type { Rectangle, Size, Vector } from '@/domain/drawing/geometry';
import {
  anchorViewport,
  FITTED_VIEWPORT,
  getViewBox,
  locateTouch,
} from '@/domain/drawing/viewport';

interface ZoomGesture {
  gesture: ComposedGesture;
  viewBox: Rectangle;
  isZoomed: boolean;
  resetZoom: () => void;
}

/** Pinch and pan for a canvas that is only viewed. Unzoomed, one finger still scrolls the screen. */
export function useZoomGesture(canvas: Size, container: Size): ZoomGesture {
  const [tracker] = useState(() => new DragTracker());
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  const viewBox = useMemo(
    () => getViewBox(canvas, container, viewport),
    [canvas, container, viewport],
  );
  const { zoom } = viewport;

  const gesture = useMemo(() => {
    const setAnchor = (point: Vector): void =>
      tracker.beginPinch(locateTouch(point, viewBox, container), zoom);
    const moveViewport = (newZoom: number, point: Vector): void =>
      setViewport(anchorViewport(canvas, container, newZoom, tracker.anchor, point));

    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(({ focalX, focalY }) => setAnchor({ x: focalX, y: focalY }))
      .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
        if (numberOfPointers > 1) moveViewport(tracker.pinchZoom * scale, { x: focalX, y: focalY });
      });
    const pan = Gesture.Pan()
      .enabled(zoom > 1)
      .runOnJS(true)
      .maxPointers(1)
      .onStart(setAnchor)
      .onUpdate((event) => moveViewport(zoom, event));
    return Gesture.Simultaneous(pinch, pan);
  }, [canvas, container, tracker, viewBox, zoom]);

  return { gesture, viewBox, isZoomed: zoom > 1, resetZoom: () => setViewport(FITTED_VIEWPORT) };
}
