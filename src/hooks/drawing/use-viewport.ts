import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { Rectangle, Size, Vector } from '@/domain/drawing/geometry';
import {
  FITTED_VIEWPORT,
  getViewBox,
  panViewport,
  zoomViewport,
  type Viewport,
} from '@/domain/drawing/viewport';

/** Below the threshold of a scroll view and of the full-screen back swipe of iOS 26. */
const PAN_THRESHOLD_POINTS = 4;

export interface CanvasViewport {
  viewBox: Rectangle;
  zoom: number;
  setViewport: Dispatch<SetStateAction<Viewport>>;
  /** `offset` and `focalPoint` are in points. */
  applyPan: (offset: Vector) => void;
  applyZoom: (factor: number, focalPoint: Vector) => void;
}

interface ZoomGestureOptions {
  minPanPointerCount: number;
  onStart?: () => void;
}

/** The part of `canvas` that `container` displays. */
export function useViewport(canvas: Size, container: Size): CanvasViewport {
  const [viewport, setViewport] = useState(FITTED_VIEWPORT);
  return useMemo(
    () => ({
      viewBox: getViewBox(canvas, container, viewport),
      zoom: viewport.zoom,
      setViewport,
      applyPan: (offset) =>
        setViewport((current) => panViewport(canvas, container, current, offset)),
      applyZoom: (factor, focalPoint) =>
        setViewport((current) => zoomViewport(canvas, container, current, factor, focalPoint)),
    }),
    [canvas, container, viewport],
  );
}

/** A native pinch activates only when the span of the fingers changes, so panning is its own gesture. */
export function createZoomGesture(
  { applyPan, applyZoom }: CanvasViewport,
  { minPanPointerCount, onStart }: ZoomGestureOptions,
): ComposedGesture {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onStart?.())
    .onChange(({ scaleChange, focalX, focalY }) =>
      applyZoom(scaleChange, { x: focalX, y: focalY }),
    );
  const pan = Gesture.Pan()
    .withTestId('viewport-pan')
    .runOnJS(true)
    .minPointers(minPanPointerCount)
    .minDistance(PAN_THRESHOLD_POINTS)
    .averageTouches(true)
    .onStart(() => onStart?.())
    .onChange(({ changeX, changeY }) => applyPan({ x: changeX, y: changeY }));
  return Gesture.Simultaneous(pinch, pan);
}
