import { clamp } from '@/domain/math';

/** A position in canvas or surface units. Stored 0–1 coordinates are `Point`s. */
export interface Vector {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Vector & Size;

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolateVector(from: Vector, to: Vector, fraction: number): Vector {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function subtractVectors(minuend: Vector, subtrahend: Vector): Vector {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

export function translateVector(origin: Vector, offset: Vector, factor = 1): Vector {
  return { x: origin.x + offset.x * factor, y: origin.y + offset.y * factor };
}

/** The candidate with the lowest `getScore`, when that is at most `maximumScore`. A tie returns the last. */
export function findNearest<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number,
  maximumScore = Infinity,
): Candidate | undefined {
  let nearest: Candidate | undefined;
  let lowestScore = maximumScore;
  for (const candidate of candidates) {
    const score = getScore(candidate);
    if (score <= lowestScore) [nearest, lowestScore] = [candidate, score];
  }
  return nearest;
}

/** Direction from `from` to `to`, in radians. */
export function getAngle(from: Vector, to: Vector): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The same direction between −π and π. */
export function normalizeAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

/** The point `forward` units from `origin` in direction `angle`, and `lateral` units to its right. */
export function offsetVector(origin: Vector, angle: number, forward: number, lateral = 0): Vector {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {
    x: origin.x + forward * cosine - lateral * sine,
    y: origin.y + forward * sine + lateral * cosine,
  };
}

/** The point between `start` and `end` that is nearest to `point`. */
export function projectOntoSegment(point: Vector, start: Vector, end: Vector): Vector {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return interpolateVector(start, end, clamp(fraction, 0, 1));
}

/** Smallest rectangle containing `points`, which must not be empty, grown by `padding`. */
export function getBounds(points: readonly Vector[], padding = 0): Rectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    x: left - padding,
    y: top - padding,
    width: right - left + 2 * padding,
    height: bottom - top + 2 * padding,
  };
}

/** Largest size with the aspect ratio of `content` that fits inside `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
