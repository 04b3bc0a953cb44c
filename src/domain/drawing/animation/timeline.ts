import type { Frame, Shape } from '@/contracts/api.gen';
import { createFrameMotion, isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import { PLAYER_SPEED } from '@/domain/drawing/animation/runner';
import { projectPoint, unprojectPoint, type Projection } from '@/domain/drawing/canvas';
import {
  getAngle,
  getDistance,
  interpolateVector,
  offsetVector,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { isBallArrow } from '@/domain/drawing/notation';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';

const SAMPLES_PER_SECOND = 30;
/** Bounds the memory of a frame with very long routes. */
const MAX_SAMPLES_PER_STEP = 240;
const MIN_TRAVEL_SECONDS = 1;
/** The pause before and after each frame's movement. */
const PAUSE_SECONDS = 0.4;
const STILL_FRAME_SECONDS = 0.7;
/** A marker that the next frame has this near to its arrow's end drifts there on the way. */
const MAX_DRIFT = 45;

export interface Keyframe extends Vector {
  time: number;
}

/** One frame's share of the timeline, in seconds. */
interface Step {
  startTime: number;
  /** The shapes that do not move: arrows, equipment and notes. */
  staticShapes: Shape[];
  markers: Shape[];
}

export interface Timeline {
  /** In seconds; 0 for a single frame in which nothing moves. */
  duration: number;
  steps: Step[];
  /** Keyframes in canvas units and time order, by shape id. */
  tracks: Map<string, Keyframe[]>;
}

/** Coaches often draw passes without a ball; one then starts at the first pass. */
function addImpliedBall(
  shapes: readonly Shape[],
  frameIndex: number,
  projection: Projection,
): readonly Shape[] {
  const [start, next] =
    shapes.find(isBallArrow)?.points?.map((point) => projectPoint(point, projection)) ?? [];
  if (!start || !next || shapes.some(({ type }) => type === 'ball')) return shapes;
  const position = unprojectPoint(
    offsetVector(start, getAngle(start, next), BALL_HOLD_DISTANCE),
    projection,
  );
  return [
    ...shapes,
    { id: `implied-ball-${frameIndex}`, type: 'ball', style: 'default', ...position },
  ];
}

/** The mean of linear and smoothstep easing, which has a lower peak speed than smoothstep. */
function easeProgress(fraction: number): number {
  return (fraction + fraction * fraction * (3 - 2 * fraction)) / 2;
}

/** Positions at equal intervals of the travel time, ending on `target` when that is within `MAX_DRIFT`. */
function sampleTravel(
  getPositionAt: (fraction: number) => Vector,
  target: Vector | undefined,
  seconds: number,
): Vector[] {
  const sampleCount = Math.min(MAX_SAMPLES_PER_STEP, Math.ceil(seconds * SAMPLES_PER_SECOND));
  const fractions = Array.from({ length: sampleCount + 1 }, (_, index) =>
    easeProgress(index / sampleCount),
  );
  const [start, end] = [getPositionAt(0), getPositionAt(1)];
  const hasRoute = fractions.some((fraction) => getDistance(getPositionAt(fraction), start) > 0.01);
  if (!hasRoute && (!target || getDistance(start, target) < 0.01)) return [start, start];
  const shouldDrift = target && (!hasRoute || getDistance(end, target) <= MAX_DRIFT);
  const drift = subtractVectors(shouldDrift ? target : end, end);
  return fractions.map((fraction) => translateVector(getPositionAt(fraction), drift, fraction));
}

export function createTimeline(frames: readonly Frame[], projection: Projection): Timeline {
  const timeline: Timeline = { duration: 0, steps: [], tracks: new Map() };
  frames.forEach((frame, frameIndex) => {
    const shapes = addImpliedBall(frame.shapes, frameIndex, projection);
    const markers = shapes.filter(isMovingMarker);
    const motion = createFrameMotion(shapes, projection);
    const targets = new Map(
      frames[frameIndex + 1]?.shapes.map((shape) => [shape.id, projectPoint(shape, projection)]),
    );
    const longestMove = Math.max(
      0,
      ...markers.map((marker) => {
        const start = projectPoint(marker, projection);
        return getDistance(start, targets.get(marker.id) ?? start);
      }),
    );
    const isStill = motion.duration === 0 && longestMove < 0.01;
    const seconds = isStill
      ? STILL_FRAME_SECONDS
      : Math.max(MIN_TRAVEL_SECONDS, motion.duration, longestMove / PLAYER_SPEED);
    const startTime = timeline.duration;

    for (const marker of markers) {
      const start = projectPoint(marker, projection);
      const getPositionAt = motion.locators.get(marker.id) ?? (() => start);
      const positions = sampleTravel(
        (fraction) => getPositionAt(fraction * motion.duration),
        targets.get(marker.id),
        seconds,
      );
      const keyframes = positions.map(({ x, y }, index) => ({
        x,
        y,
        time: startTime + PAUSE_SECONDS + (seconds * index) / (positions.length - 1),
      }));
      // Any gap left between a route's end and this frame's position closes during the pause before it.
      const track = timeline.tracks.get(marker.id) ?? [];
      timeline.tracks.set(marker.id, [...track, { ...start, time: startTime }, ...keyframes]);
    }
    timeline.steps.push({
      startTime,
      markers,
      staticShapes: shapes.filter((shape) => !isMovingMarker(shape)),
    });
    if (!isStill || frames.length > 1) timeline.duration += seconds + 2 * PAUSE_SECONDS;
  });
  return timeline;
}

/** Position on `track` at `time`, held at either end. Runs on the UI thread. */
export function sampleTrack(track: readonly Keyframe[], time: number): Vector {
  'worklet';
  let low = 0;
  let high = track.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((track[middle]?.time ?? 0) <= time) low = middle;
    else high = middle;
  }
  const from = track[low];
  const to = track[high];
  if (!from || !to) return { x: 0, y: 0 };
  if (time >= to.time) return { x: to.x, y: to.y };
  return interpolateVector(from, to, Math.max(0, time - from.time) / (to.time - from.time));
}

/** Index of the step that contains `time`. Runs on the UI thread. */
export function findStepIndex(startTimes: readonly number[], time: number): number {
  'worklet';
  return Math.max(0, startTimes.filter((startTime) => startTime <= time).length - 1);
}
