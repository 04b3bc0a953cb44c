import type { Shape } from '@/contracts/api.gen';
import { projectPoint, projectShapePoints, type Projection } from '@/domain/drawing/canvas';
import {
  findNearest,
  getDistance,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { isBallArrow } from '@/domain/drawing/notation';
import { createCurve, createPolyline, type Polyline } from '@/domain/drawing/polyline';

/** How near, in canvas units, an arrow's end must be to a marker or another arrow to be linked to it. */
export const LINK_RADIUS = 30;

/** When A runs to B's position, the arrow that starts there is B's and not the rest of A's route. */
const CONTINUATION_PENALTY = 10;

export function getArrowCurve(arrow: Shape, projection: Projection): Polyline {
  return createCurve(projectShapePoints(arrow, projection));
}

/** The points of `curve`, bent so that it begins at `start` and keeps its end. */
function attachCurve({ points, distances, length }: Polyline, start: Vector): Vector[] {
  const offset = subtractVectors(start, points[0] ?? start);
  return points.map((point, index) =>
    translateVector(point, offset, length === 0 ? 1 : 1 - (distances[index] ?? 0) / length),
  );
}

/**
 * Each player's route through a frame, by shape id: the arrow that starts on the player, then any
 * that start where the last one ends. A player without an arrow has a route of length 0.
 */
export function createRoutes(
  shapes: readonly Shape[],
  projection: Projection,
): Map<string, Polyline> {
  const routes = shapes
    .filter(({ type }) => type === 'player')
    .map((player) => {
      const start = projectPoint(player, projection);
      return { id: player.id, points: [start], end: start };
    });
  let arrows = shapes
    .filter((shape) => shape.type === 'arrow' && !isBallArrow(shape))
    .map((arrow) => ({
      start: projectPoint(arrow, projection),
      curve: getArrowCurve(arrow, projection),
    }));

  for (;;) {
    const links = arrows.flatMap((arrow) =>
      routes
        .filter(({ end }) => getDistance(end, arrow.start) <= LINK_RADIUS)
        .map((route) => ({ arrow, route })),
    );
    const link = findNearest(
      links.reverse(),
      ({ arrow, route }) =>
        getDistance(route.end, arrow.start) + (route.points.length > 1 ? CONTINUATION_PENALTY : 0),
    );
    if (!link) break;
    const { arrow, route } = link;
    route.points.push(...attachCurve(arrow.curve, route.end).slice(1));
    route.end = route.points.at(-1) ?? route.end;
    arrows = arrows.filter((other) => other !== arrow);
  }
  return new Map(routes.map(({ id, points }) => [id, createPolyline(points)]));
}
