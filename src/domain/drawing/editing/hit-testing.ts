import type { Shape } from '@/contracts/api.gen';
import { projectPoint, projectShapePoints, type Canvas } from '@/domain/drawing/canvas';
import {
  findNearest,
  getBounds,
  getDistance,
  type Rectangle,
  type Vector,
} from '@/domain/drawing/geometry';
import { createCurve, findNearestPoint } from '@/domain/drawing/polyline';
import { sortByPaintOrder } from '@/domain/drawing/shape-elements';
import { BALL_RADIUS, CONE_RADIUS, NET_RADIUS } from '@/domain/drawing/symbols/equipment';
import { getCircle } from '@/domain/drawing/symbols/highlights';
import { PLAYER_RADIUS } from '@/domain/drawing/symbols/player';
import { getTextBox } from '@/domain/drawing/symbols/text';

const MARKER_RADII: Partial<Record<Shape['type'], number>> = {
  player: PLAYER_RADIUS,
  ball: BALL_RADIUS,
  cone: CONE_RADIUS,
  net: NET_RADIUS,
};

/** Radius of a player, ball, cone or net in canvas units; undefined for any other shape. */
export function getMarkerRadius({ type }: Shape, canvas: Canvas): number | undefined {
  const radius = MARKER_RADII[type];
  return radius && radius * canvas.symbolScale;
}

function getDistanceToRectangle({ x, y }: Vector, box: Rectangle): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

/** Distance from `position` to the shape's edge: negative inside a marker, so the nearest centre is hit. */
function getEdgeDistance(shape: Shape, position: Vector, canvas: Canvas): number {
  switch (shape.type) {
    case 'arrow':
    case 'pen':
      return findNearestPoint(position, createCurve(projectShapePoints(shape, canvas))).gap;
    case 'text':
      return getDistanceToRectangle(position, getTextBox(shape, canvas));
    case 'zone':
      return getDistanceToRectangle(position, getBounds(projectShapePoints(shape, canvas)));
    case 'circle':
    case 'spotlight': {
      const circle = getCircle(shape, canvas);
      return Math.max(0, getDistance(position, circle) - circle.radius);
    }
    default:
      return (
        getDistance(position, projectPoint(shape, canvas)) - (getMarkerRadius(shape, canvas) ?? 0)
      );
  }
}

function isArea({ type }: Shape): boolean {
  return type === 'zone' || type === 'circle' || type === 'spotlight';
}

/** The shape hit by a touch at `position`. An area has the lowest priority. */
export function findShapeAt(
  shapes: readonly Shape[],
  position: Vector,
  canvas: Canvas,
  tolerance: number,
): Shape | undefined {
  const getWeightedDistance = (shape: Shape): number => {
    const distance = getEdgeDistance(shape, position, canvas);
    // A marker keeps half of its touch margin against the arrows that start under it.
    return getMarkerRadius(shape, canvas) && distance <= tolerance
      ? distance - tolerance / 2
      : distance;
  };
  const sortedShapes = sortByPaintOrder(shapes);
  return (
    findNearest(
      sortedShapes.filter((shape) => !isArea(shape)),
      getWeightedDistance,
      tolerance,
    ) ?? findNearest(sortedShapes.filter(isArea), getWeightedDistance, tolerance)
  );
}
