import { fitSize, type Rectangle, type Size, type Vector } from '@/domain/drawing/geometry';
import { clamp } from '@/domain/math';

const MAX_ZOOM = 4;

/** Zoom 1 shows the whole canvas. `center` is in canvas units and defaults to its middle. */
export interface Viewport {
  zoom: number;
  center?: Vector;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1 };

export interface PaddedSize extends Size {
  /** Shown around the canvas, in canvas units. Coordinates do not reach into it. */
  padding?: number;
}

export function getPaddedBounds({ width, height, padding = 0 }: PaddedSize): Rectangle {
  return { x: -padding, y: -padding, width: width + 2 * padding, height: height + 2 * padding };
}

/** Start of a window of `windowLength` around `center`: inside the padded canvas, or centred on it when larger. */
export function alignWindow(
  center: number,
  windowLength: number,
  canvasLength: number,
  padding = 0,
): number {
  const excessLength = canvasLength - windowLength;
  return excessLength + 2 * padding < 0
    ? excessLength / 2
    : clamp(center - windowLength / 2 + padding, 0, excessLength + 2 * padding) - padding;
}

/** The part of `canvas` that fills `container`, which is measured in points. */
export function getViewBox(
  canvas: PaddedSize,
  container: Size,
  { zoom, center }: Viewport = FITTED_VIEWPORT,
): Rectangle {
  const bounds = getPaddedBounds(canvas);
  const unitsPerPoint = bounds.width / fitSize(bounds, container).width / zoom;
  const width = container.width * unitsPerPoint;
  const height = container.height * unitsPerPoint;
  return {
    x: alignWindow(center?.x ?? canvas.width / 2, width, canvas.width, canvas.padding),
    y: alignWindow(center?.y ?? canvas.height / 2, height, canvas.height, canvas.padding),
    width,
    height,
  };
}

/** Converts a touch, in points from the container's corner, to canvas units. */
export function locateTouch(touch: Vector, viewBox: Rectangle, container: Size): Vector {
  const unitsPerPoint = viewBox.width / container.width;
  return { x: viewBox.x + touch.x * unitsPerPoint, y: viewBox.y + touch.y * unitsPerPoint };
}

/** The viewport at `zoom` that shows the canvas position `anchor` under `touch`. */
function anchorViewport(
  canvas: PaddedSize,
  container: Size,
  zoom: number,
  anchor: Vector,
  touch: Vector,
): Viewport {
  if (zoom === 1) return FITTED_VIEWPORT;
  const unitsPerPoint = getViewBox(canvas, container, { zoom }).width / container.width;
  return {
    zoom,
    center: {
      x: anchor.x + (container.width / 2 - touch.x) * unitsPerPoint,
      y: anchor.y + (container.height / 2 - touch.y) * unitsPerPoint,
    },
  };
}

/** Multiplies the zoom by `factor`. The canvas position under `focalPoint`, in points, stays there. */
export function zoomViewport(
  canvas: PaddedSize,
  container: Size,
  viewport: Viewport,
  factor: number,
  focalPoint: Vector,
): Viewport {
  const anchor = locateTouch(focalPoint, getViewBox(canvas, container, viewport), container);
  const zoom = clamp(viewport.zoom * factor, 1, MAX_ZOOM);
  return anchorViewport(canvas, container, zoom, anchor, focalPoint);
}

/** Moves the canvas by `offset`, in points. */
export function panViewport(
  canvas: PaddedSize,
  container: Size,
  viewport: Viewport,
  offset: Vector,
): Viewport {
  const topLeftCorner = getViewBox(canvas, container, viewport);
  return anchorViewport(canvas, container, viewport.zoom, topLeftCorner, offset);
}
