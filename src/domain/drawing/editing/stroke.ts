import { LIMITS } from '@/contracts/limits.gen';
import {
  findNearest,
  getDistance,
  projectOntoSegment,
  type Vector,
} from '@/domain/drawing/geometry';
import { createCurve, findNearestPoint } from '@/domain/drawing/polyline';

const PEN_TOLERANCE = 0.6;
const ARROW_TOLERANCE = 6;
/** Each control point is a handle, so an arrow keeps few enough to reshape by finger. */
const MAX_ARROW_POINTS = 12;

/** Ramer–Douglas–Peucker. */
function simplifyPoints(points: readonly Vector[], tolerance: number): Vector[] {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end || points.length < 3) return [...points];
  const deviations = points.map((point) =>
    getDistance(point, projectOntoSegment(point, start, end)),
  );
  const maxDeviation = Math.max(...deviations);
  if (maxDeviation <= tolerance) return [start, end];
  const splitIndex = deviations.indexOf(maxDeviation);
  return [
    ...simplifyPoints(points.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyPoints(points.slice(splitIndex), tolerance),
  ];
}

/** Drops the points that do not change a pen stroke, and as many more as the server's limit needs. */
export function simplifyPenStroke(stroke: readonly Vector[], tolerance = PEN_TOLERANCE): Vector[] {
  const points = simplifyPoints(stroke, tolerance);
  return points.length > LIMITS.pathPointMaxCount
    ? simplifyPenStroke(points, tolerance * 2)
    : points;
}

/** The fewest points of `stroke` whose smooth curve follows it, found by adding the worst fit each time. */
export function fitArrowPoints(stroke: readonly Vector[]): Vector[] {
  const candidates = simplifyPenStroke(stroke, ARROW_TOLERANCE / 4);
  const selectedIndexes = new Set([0, candidates.length - 1]);
  const getSelectedPoints = (): Vector[] =>
    candidates.filter((_, index) => selectedIndexes.has(index));
  while (selectedIndexes.size < MAX_ARROW_POINTS) {
    const curve = createCurve(getSelectedPoints());
    const errors = candidates.map((point, index) => ({
      index,
      gap: findNearestPoint(point, curve).gap,
    }));
    const worstFit = findNearest(errors, ({ gap }) => -gap, -ARROW_TOLERANCE);
    if (!worstFit) break;
    selectedIndexes.add(worstFit.index);
  }
  return getSelectedPoints();
}
