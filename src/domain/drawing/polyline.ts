import {
  getAngle,
  getDistance,
  projectOntoSegment,
  interpolateVector,
  normalizeAngle,
  offsetVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { clamp } from '@/domain/math';

const SAMPLE_SPACING = 5;
const MAX_END_DEVIATION = Math.PI / 5;

export interface Polyline {
  points: readonly Vector[];
  /** Arc length from the start to each point. */
  distances: readonly number[];
  length: number;
}

interface PolylineSample extends Vector {
  /** Direction of travel, in radians. */
  angle: number;
}

export function createPolyline(points: readonly Vector[]): Polyline {
  let length = 0;
  const distances = points.map((point, index) => {
    length += getDistance(points[index - 1] ?? point, point);
    return length;
  });
  return { points, distances, length };
}

/** Tangent at an open end of a curve: `otherTangent` reflected in the chord, as on a circular arc. */
function reflectTangent(chordAngle: number, otherTangent: number): number {
  const deviation = normalizeAngle(otherTangent - chordAngle);
  return chordAngle - clamp(deviation, -MAX_END_DEVIATION, MAX_END_DEVIATION);
}

function sampleBezierSegment(
  previousPoint: Vector | undefined,
  start: Vector,
  end: Vector,
  nextPoint: Vector | undefined,
): Vector[] {
  const length = getDistance(start, end);
  const chordAngle = getAngle(start, end);
  const startTangent = previousPoint
    ? getAngle(previousPoint, end)
    : reflectTangent(chordAngle, getAngle(start, nextPoint ?? end));
  const endTangent = nextPoint
    ? getAngle(start, nextPoint)
    : reflectTangent(chordAngle, startTangent);
  // Handles scale with their own segment, so a short segment beside a long one cannot overshoot.
  const startHandle = offsetVector(start, startTangent, length / 3);
  const endHandle = offsetVector(end, endTangent, -length / 3);
  const sampleCount = Math.max(1, Math.ceil(length / SAMPLE_SPACING));
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 1) / sampleCount;
    const middle = interpolateVector(startHandle, endHandle, fraction);
    return interpolateVector(
      interpolateVector(interpolateVector(start, startHandle, fraction), middle, fraction),
      interpolateVector(middle, interpolateVector(endHandle, end, fraction), fraction),
      fraction,
    );
  });
}

/** A smooth curve through every one of `controlPoints`. */
export function createCurve(controlPoints: readonly Vector[]): Polyline {
  if (controlPoints.length < 3) return createPolyline(controlPoints);
  return createPolyline(
    controlPoints.flatMap((end, index) => {
      const start = controlPoints[index - 1];
      if (!start) return [end];
      return sampleBezierSegment(controlPoints[index - 2], start, end, controlPoints[index + 1]);
    }),
  );
}

/** Position and direction at arc length `distance`, clamped to the ends. */
export function samplePolyline({ points, distances }: Polyline, distance: number): PolylineSample {
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((distances[middle] ?? 0) < distance) low = middle;
    else high = middle;
  }
  const start = points[low] ?? { x: 0, y: 0 };
  const end = points[high] ?? start;
  const segmentLength = getDistance(start, end);
  const fraction = segmentLength === 0 ? 0 : (distance - (distances[low] ?? 0)) / segmentLength;
  return { ...interpolateVector(start, end, clamp(fraction, 0, 1)), angle: getAngle(start, end) };
}

/** The part of `polyline` from its start to arc length `length`. */
export function truncatePolyline(polyline: Polyline, length: number): Polyline {
  const leadingPoints = polyline.points.filter(
    (_, index) => (polyline.distances[index] ?? 0) < length,
  );
  return createPolyline([...leadingPoints, samplePolyline(polyline, length)]);
}

interface NearestPoint {
  /** Distance from the point asked about. */
  gap: number;
  /** Arc length from the start of the polyline. */
  distance: number;
}

/** The point of `polyline` nearest to `point`, among those at arc length `minimumDistance` or more. */
export function findNearestPoint(
  point: Vector,
  polyline: Polyline,
  minimumDistance = 0,
): NearestPoint {
  let start: Vector = samplePolyline(polyline, minimumDistance);
  let nearest = { gap: getDistance(point, start), distance: minimumDistance };
  polyline.points.forEach((end, index) => {
    const endDistance = polyline.distances[index] ?? 0;
    if (endDistance <= minimumDistance) return;
    const candidate = projectOntoSegment(point, start, end);
    const gap = getDistance(point, candidate);
    if (gap < nearest.gap) nearest = { gap, distance: endDistance - getDistance(candidate, end) };
    start = end;
  });
  return nearest;
}
