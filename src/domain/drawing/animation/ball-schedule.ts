import {
  getArrivalTime,
  getLastCheckpoint,
  getCoveredDistance,
  type Runner,
} from '@/domain/drawing/animation/runner';
import { LINK_RADIUS } from '@/domain/drawing/animation/routes';
import {
  clamp,
  findNearest,
  interpolateVector,
  getDistance,
  offsetVector,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { findNearestPoint, samplePolyline, type Polyline } from '@/domain/drawing/polyline';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';

/** Canvas units per second. */
const PASS_SPEED = 240;
const SHOT_SPEED = 380;
const CONTROL_SECONDS = 0.15;
const SWING_DISTANCE = 30;

export interface Pass {
  curve: Polyline;
  isShot: boolean;
}

/** From `startTime` until the next leg starts, the ball is where `locate` says. */
export interface BallLeg {
  startTime: number;
  locate: (time: number) => Vector;
}

interface Meeting {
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
  return distance > getLastCheckpoint(runner).distance && distance < runner.route.length - LINK_RADIUS;
}

/** The runner who takes a ball at `position`. One who stands or stops there goes before one who runs past. */
export function findMeeting(runners: readonly Runner[], position: Vector): Meeting | undefined {
  return findNearest(
    runners.map((runner) => planMeeting(runner, position)).filter(({ gap }) => gap <= LINK_RADIUS),
    (meeting) => meeting.gap + (isPassingThrough(meeting) ? LINK_RADIUS : 0),
  );
}

interface Release {
  pass: Pass;
  /** Arc length along the holder's route. */
  distance: number;
}

/** The first of `passes` that starts on the holder's remaining route, or on a ball that nobody holds. */
function findRelease(
  passes: readonly Pass[],
  position: Vector,
  holder: Runner | undefined,
): Release | undefined {
  const releases = passes.flatMap((pass) => {
    const start = samplePolyline(pass.curve, 0);
    const { gap, distance } = holder
      ? findNearestPoint(start, holder.route, getLastCheckpoint(holder).distance)
      : { gap: getDistance(start, position), distance: 0 };
    return gap <= LINK_RADIUS ? [{ pass, distance }] : [];
  });
  // Passes from one spot are played in the order they were drawn.
  return findNearest(releases.reverse(), ({ distance }) => Math.round(distance / LINK_RADIUS));
}

/** A ball taken at `takenAt`, when its holder is at `distance`. It swings in front of them as they run. */
function locateHeldBall(meeting: Meeting, takenAt: Vector, distance: number): Vector {
  const { route } = meeting.runner;
  const initialOffset = subtractVectors(takenAt, samplePolyline(route, meeting.distance));
  // A chord instead of the tangent keeps the ball from jumping at a sharp turn.
  const chordEnd = clamp(distance + BALL_HOLD_DISTANCE / 2, BALL_HOLD_DISTANCE, route.length);
  const leadOffset = subtractVectors(samplePolyline(route, chordEnd), samplePolyline(route, chordEnd - BALL_HOLD_DISTANCE));
  const swing = clamp((distance - meeting.distance) / SWING_DISTANCE, 0, 1);
  return translateVector(samplePolyline(route, distance), interpolateVector(initialOffset, leadOffset, swing));
}

function createFlightLeg(
  curve: Polyline,
  from: Vector,
  to: Vector,
  startTime: number,
  duration: number,
): BallLeg {
  const startOffset = subtractVectors(from, samplePolyline(curve, 0));
  const endOffset = subtractVectors(to, samplePolyline(curve, curve.length));
  return {
    startTime,
    locate: (time) => {
      const fraction = Math.min(1, (time - startTime) / duration);
      const position = samplePolyline(curve, curve.length * fraction);
      return translateVector(
        translateVector(position, startOffset, 1 - fraction),
        endOffset,
        fraction,
      );
    },
  };
}

/**
 * Follows one ball from `start` through carries and passes. Removes the passes it uses from
 * `passes`, and adds checkpoints to `runners` so that passer, ball and receiver meet.
 */
export function scheduleBall(
  start: Vector,
  firstMeeting: Meeting | undefined,
  passes: Pass[],
  runners: readonly Runner[],
): BallLeg[] {
  const legs: BallLeg[] = [{ startTime: 0, locate: () => start }];
  let position = start;
  let meeting = firstMeeting;
  let time = meeting ? getArrivalTime(meeting.runner, meeting.distance) : 0;

  for (;;) {
    const holder = meeting?.runner;
    const [hold, takenAt] = [meeting, position];
    hold?.runner.checkpoints.push({ time, distance: hold.distance });
    legs.push({
      startTime: time,
      locate: (now) => (hold ? locateHeldBall(hold, takenAt, getCoveredDistance(hold.runner, now)) : takenAt),
    });

    const release = findRelease(passes, position, holder);
    if (!release) return legs;
    const { curve, isShot } = release.pass;
    passes.splice(passes.indexOf(release.pass), 1);

    const end = samplePolyline(curve, curve.length);
    meeting = isShot
      ? undefined
      : findMeeting(
          runners.filter((runner) => runner !== holder),
          end,
        );
    const flightSeconds = Math.max(
      CONTROL_SECONDS,
      curve.length / (isShot ? SHOT_SPEED : PASS_SPEED),
    );
    const releaseTime = Math.max(
      time + CONTROL_SECONDS,
      holder ? getArrivalTime(holder, release.distance) : 0,
      meeting ? getArrivalTime(meeting.runner, meeting.distance) - flightSeconds : 0,
    );
    holder?.checkpoints.push({ time: releaseTime, distance: release.distance });

    const from = hold ? locateHeldBall(hold, takenAt, release.distance) : takenAt;
    position = meeting
      ? offsetVector(
          samplePolyline(meeting.runner.route, meeting.distance),
          end.angle,
          -BALL_HOLD_DISTANCE,
        )
      : end;
    legs.push(createFlightLeg(curve, from, position, releaseTime, flightSeconds));
    time = releaseTime + flightSeconds;
  }
}
