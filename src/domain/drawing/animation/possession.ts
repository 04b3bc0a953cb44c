import { LINK_RADIUS } from '@/domain/drawing/animation/routes';
import { getLastCheckpoint, type Runner } from '@/domain/drawing/animation/runner';
import {
  findNearest,
  getAngle,
  getDistance,
  normalizeAngle,
  offsetVector,
  subtractVectors,
  type Vector,
} from '@/domain/drawing/geometry';
import { findNearestPoint, samplePolyline, type Polyline } from '@/domain/drawing/polyline';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';
import { clamp } from '@/domain/math';

const ROTATION_DISTANCE = 30;
const ORIGIN: Vector = { x: 0, y: 0 };

/** Where on their route a runner takes a ball, and how far from the route it lies. */
export interface Meeting {
  runner: Runner;
  distance: number;
  gap: number;
}

function planMeeting(runner: Runner, position: Vector): Meeting {
  const { distance } = getLastCheckpoint(runner);
  const gap = getDistance(position, samplePolyline(runner.route, distance));
  if (gap <= LINK_RADIUS) return { runner, distance, gap };
  return { runner, ...findNearestPoint(position, runner.route, distance) };
}

function isPassingThrough({ runner, distance }: Meeting): boolean {
  return (
    distance > getLastCheckpoint(runner).distance && distance < runner.route.length - LINK_RADIUS
  );
}

/** The runner who takes a ball at `position`. One who stands or stops there takes precedence over one who runs past. */
export function findMeeting(runners: readonly Runner[], position: Vector): Meeting | undefined {
  return findNearest(
    runners.map((runner) => planMeeting(runner, position)).filter(({ gap }) => gap <= LINK_RADIUS),
    (meeting) => meeting.gap + (isPassingThrough(meeting) ? LINK_RADIUS : 0),
  );
}

/** From a runner at `distance` to the position in front of them. As a chord, it does not jump at a sharp turn. */
function getLeadOffset(route: Polyline, distance: number): Vector {
  const chordEnd = clamp(distance + BALL_HOLD_DISTANCE / 2, BALL_HOLD_DISTANCE, route.length);
  return subtractVectors(
    samplePolyline(route, chordEnd),
    samplePolyline(route, chordEnd - BALL_HOLD_DISTANCE),
  );
}

/** The ball's position when its holder is at `distance`. It rotates to their front as they run. */
export function locateHeldBall(
  meeting: Meeting,
  receptionPosition: Vector,
  distance: number,
): Vector {
  const { route } = meeting.runner;
  const initialOffset = subtractVectors(receptionPosition, samplePolyline(route, meeting.distance));
  const initialLead = getLeadOffset(route, meeting.distance);
  const leadOffset = getLeadOffset(route, distance);
  const initialAngle = normalizeAngle(
    getAngle(ORIGIN, initialOffset) - getAngle(ORIGIN, initialLead),
  );
  const progress = clamp((distance - meeting.distance) / ROTATION_DISTANCE, 0, 1);
  // The offset, expressed relative to the lead, turns from `initialAngle` to 0.
  const angle = getAngle(ORIGIN, leadOffset) + initialAngle * (1 - progress);
  const radius =
    getDistance(ORIGIN, initialOffset) * (1 - progress) +
    getDistance(ORIGIN, leadOffset) * progress;
  return offsetVector(samplePolyline(route, distance), angle, radius);
}
