import type { Shape } from '@/contracts/api.gen';
import {
  projectPoint,
  projectShapePoints,
  unprojectPoint,
  type Canvas,
} from '@/domain/drawing/canvas';
import { getMarkerRadius } from '@/domain/drawing/editing/hit-testing';
import { replacePoints, rotateShape } from '@/domain/drawing/editing/shape-factory';
import {
  getAngle,
  getBounds,
  interpolateVector,
  offsetVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { createCurve } from '@/domain/drawing/polyline';
import {
  createPath,
  traceCircle,
  tracePolyline,
  traceRoundedRectangle,
  type PathElement,
} from '@/domain/drawing/svg-elements';
import { getNetAngle } from '@/domain/drawing/symbols/equipment';
import { getTextBox } from '@/domain/drawing/symbols/text';

const ROTATION_HANDLE_DISTANCE = 38;
const ROTATION_STEP_DEGREES = 15;
const HANDLE_RADIUS = 6;

/** Where a selected shape can be reshaped, in canvas units. A straight arrow bends at its middle. */
export function getHandles(shape: Shape, canvas: Canvas): Vector[] {
  const points = projectShapePoints(shape, canvas);
  switch (shape.type) {
    case 'arrow': {
      const [start, end] = points;
      return start && end && points.length === 2
        ? [start, interpolateVector(start, end, 0.5), end]
        : points;
    }
    case 'pen': {
      const { x, y, width, height } = getBounds(points);
      return [{ x: x + width, y: y + height }];
    }
    case 'zone':
      return points;
    case 'circle':
    case 'spotlight':
      return points.slice(1);
    case 'net':
      return [
        offsetVector(
          projectPoint(shape, canvas),
          getNetAngle(shape, canvas),
          -ROTATION_HANDLE_DISTANCE,
        ),
      ];
    default:
      return [];
  }
}

/** Stretches `points` so that the far corner of their bounds lies at `corner`. */
function stretchPoints(points: readonly Vector[], corner: Vector): Vector[] {
  const bounds = getBounds(points);
  const getFactor = (target: number, length: number): number =>
    length < 1 ? 1 : Math.max(target, HANDLE_RADIUS) / length;
  return points.map(({ x, y }) => ({
    x: bounds.x + (x - bounds.x) * getFactor(corner.x - bounds.x, bounds.width),
    y: bounds.y + (y - bounds.y) * getFactor(corner.y - bounds.y, bounds.height),
  }));
}

export function moveHandle(
  shape: Shape,
  handleIndex: number,
  position: Vector,
  canvas: Canvas,
): Shape {
  const center = projectPoint(shape, canvas);
  const points = projectShapePoints(shape, canvas);
  const applyPoints = (nextPoints: readonly Vector[]): Shape =>
    replacePoints(
      shape,
      nextPoints.map((point) => unprojectPoint(point, canvas)),
    );
  switch (shape.type) {
    case 'net': {
      const degrees = ((getAngle(position, center) - getNetAngle(shape, canvas)) * 180) / Math.PI;
      return rotateShape(
        shape,
        Math.round(degrees / ROTATION_STEP_DEGREES) * ROTATION_STEP_DEGREES,
      );
    }
    case 'pen':
      return applyPoints(stretchPoints(points, position));
    case 'circle':
    case 'spotlight':
      return applyPoints([center, position]);
    default: {
      const handles = getHandles(shape, canvas).map((handle, index) =>
        index === handleIndex ? position : handle,
      );
      // Moving an end of a straight arrow keeps it straight.
      const isStraight = handles.length > points.length && handleIndex !== 1;
      return applyPoints(isStraight ? handles.filter((_, index) => index !== 1) : handles);
    }
  }
}

function createHighlight(shape: Shape, canvas: Canvas): PathElement[] {
  const { palette, symbolScale: scale } = canvas;
  const ringStyle = { stroke: palette.selection, strokeWidth: 1.6 * scale };
  const radius = getMarkerRadius(shape, canvas);
  if (radius) {
    const { x, y } = projectPoint(shape, canvas);
    return [createPath(traceCircle(x, y, radius + 5 * scale), ringStyle)];
  }
  if (shape.type === 'text') {
    const { x, y, width, height } = getTextBox(shape, canvas);
    const bounds = getBounds(
      [
        { x, y },
        { x: x + width, y: y + height },
      ],
      3.5 * scale,
    );
    return [createPath(traceRoundedRectangle(bounds, 10 * scale), ringStyle)];
  }
  if (shape.type !== 'arrow' && shape.type !== 'pen') return [];
  const { points } = createCurve(projectShapePoints(shape, canvas));
  return [
    createPath(tracePolyline(points), {
      stroke: palette.selection,
      strokeWidth: 13 * scale,
      strokeOpacity: 0.2,
    }),
  ];
}

/** The highlight and handles of a selected shape. Handles keep their size on screen at any `zoom`. */
export function createSelectionElements(shape: Shape, canvas: Canvas, zoom: number): PathElement[] {
  const scale = canvas.symbolScale / zoom;
  const { fill, outline } = canvas.palette.home;
  const handles = getHandles(shape, canvas).map(({ x, y }) =>
    createPath(traceCircle(x, y, HANDLE_RADIUS * scale), {
      fill: outline,
      stroke: fill,
      strokeWidth: 2 * scale,
    }),
  );
  return [...createHighlight(shape, canvas), ...handles];
}
