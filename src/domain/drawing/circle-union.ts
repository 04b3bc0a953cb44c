import {
  findNearest,
  getAngle,
  getDistance,
  offsetVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { formatPath, traceCircle } from '@/domain/drawing/svg-elements';

const FULL_TURN = 2 * Math.PI;

export interface Circle extends Vector {
  radius: number;
}

/** Runs in the direction of increasing angles. */
interface Arc {
  start: Vector;
  end: Vector;
  radius: number;
  isLarge: boolean;
}

function containsCircle(outer: Circle, inner: Circle): boolean {
  return getDistance(outer, inner) + inner.radius <= outer.radius;
}

/** The sorted angles, from 0 to a full turn, at which the rims of `others` cross that of `circle`. */
function listCrossingAngles(circle: Circle, others: Circle[]): number[] {
  return others
    .flatMap((other) => {
      const distance = getDistance(circle, other);
      const cosine =
        (distance ** 2 + circle.radius ** 2 - other.radius ** 2) / (2 * distance * circle.radius);
      if (Math.abs(cosine) >= 1) return [];
      return [-1, 1].map(
        (sign) => (getAngle(circle, other) + sign * Math.acos(cosine) + FULL_TURN) % FULL_TURN,
      );
    })
    .sort((first, second) => first - second);
}

function listUncoveredArcs(circle: Circle, others: Circle[], crossingAngles: number[]): Arc[] {
  const { radius } = circle;
  return crossingAngles.flatMap((startAngle, index) => {
    const endAngle = crossingAngles[index + 1] ?? Math.min(...crossingAngles) + FULL_TURN;
    const middle = offsetVector(circle, (startAngle + endAngle) / 2, radius);
    if (others.some((other) => getDistance(other, middle) < other.radius)) return [];
    const start = offsetVector(circle, startAngle, radius);
    const end = offsetVector(circle, endAngle, radius);
    return [{ start, end, radius, isLarge: endAngle - startAngle > Math.PI }];
  });
}

/** Removes from `arcs` the closed outline that begins with `firstArc`, and returns its path. */
function traceOutline(firstArc: Arc, arcs: Set<Arc>): string {
  let path = formatPath`M${firstArc.start.x} ${firstArc.start.y}`;
  let arc = firstArc;
  while (arcs.delete(arc)) {
    const { end, radius, isLarge } = arc;
    path += formatPath`A${radius} ${radius} 0 ${Number(isLarge)} 1 ${end.x} ${end.y}`;
    arc = findNearest([...arcs, firstArc], ({ start }) => getDistance(start, end)) ?? firstArc;
  }
  return `${path}Z`;
}

/** The outlines of the area that `circles` cover. None overlaps another, as the even-odd rule needs. */
export function traceCircleUnion(circles: readonly Circle[]): string[] {
  const outerCircles: Circle[] = [];
  for (const circle of [...circles].sort((first, second) => second.radius - first.radius)) {
    if (!outerCircles.some((outer) => containsCircle(outer, circle))) outerCircles.push(circle);
  }

  const outlines: string[] = [];
  const arcs = new Set<Arc>();
  for (const circle of outerCircles) {
    const others = outerCircles.filter((other) => other !== circle);
    const crossingAngles = listCrossingAngles(circle, others);
    if (crossingAngles.length === 0) outlines.push(traceCircle(circle.x, circle.y, circle.radius));
    listUncoveredArcs(circle, others, crossingAngles).forEach((arc) => arcs.add(arc));
  }
  // Iteration skips the arcs that an earlier outline has removed.
  for (const arc of arcs) outlines.push(traceOutline(arc, arcs));
  return outlines;
}
