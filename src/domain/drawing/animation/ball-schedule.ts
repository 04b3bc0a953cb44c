import { findMeeting, locateHeldBall, type Meeting } from '@/domain/drawing/animation/possession';
import {
  getArrivalTime,
  getLastCheckpoint,
  getCoveredDistance,
  type Runner,
} from '@/domain/drawing/animation/runner';
import { LINK_RADIUS } from '@/domain/drawing/animation/routes';
import {
  findNearest,
  getDistance,
  offsetVector,
  subtractVectors,
  translateVector,
  type Vector,
} from '@/domain/drawing/geometry';
import { findNearestPoint, samplePolyline, type Polyline } from '@/domain/drawing/polyline';
import { BALL_HOLD_DISTANCE } from '@/domain/drawing/symbols/equipment';

/** Canvas units per second. */
const PASS_SPEED = 190;
const SHOT_SPEED = 320;
const CONTROL_SECONDS = 0.2;

export interface Pass {
  curve: Polyline;
  isShot: boolean;
}

/** From `startTime` until the next leg starts, the ball follows `getPositionAt`. */
export interface BallLeg {
  startTime: number;
  getPositionAt: (time: number) => Vector;
}

interface Release {
  pass: Pass;
  /** Arc length along the holder's route. */
  distance: number;
}

/** The first of `passes` that starts on the holder's remaining route, or on a ball without a holder. */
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
  // Passes from one position are played in the order they were drawn.
  return findNearest(releases.reverse(), ({ distance }) => Math.round(distance / LINK_RADIUS));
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
    getPositionAt: (time) => {
      const fraction = Math.min(1, (time - startTime) / duration);
      const position = samplePolyline(curve, curve.length * fraction);
      return translateVector(
        translateVector(position, startOffset, (1 - fraction) ** 3),
        endOffset,
        fraction ** 3,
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
  const legs: BallLeg[] = [{ startTime: 0, getPositionAt: () => start }];
  let position = start;
  let meeting = firstMeeting;
  let time = meeting ? getArrivalTime(meeting.runner, meeting.distance) : 0;

  for (;;) {
    const holder = meeting?.runner;
    // `getPositionAt` is called after the loop has reassigned `meeting` and `position`.
    const reception = meeting;
    const receptionPosition = position;
    reception?.runner.checkpoints.push({ time, distance: reception.distance });
    legs.push({
      startTime: time,
      getPositionAt: (now) =>
        reception
          ? locateHeldBall(reception, receptionPosition, getCoveredDistance(reception.runner, now))
          : receptionPosition,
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

    const from = reception
      ? locateHeldBall(reception, receptionPosition, release.distance)
      : receptionPosition;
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
