import type { Shape } from '@/contracts/api.gen';
import { scheduleBall, type BallLeg, type Pass } from '@/domain/drawing/animation/ball-schedule';
import { findMeeting } from '@/domain/drawing/animation/possession';
import { createRoutes, getArrowCurve, LINK_RADIUS } from '@/domain/drawing/animation/routes';
import { getArrivalTime, getCoveredDistance, type Runner } from '@/domain/drawing/animation/runner';
import { projectPoint, unprojectPoint, type Projection } from '@/domain/drawing/canvas';
import { getDistance, type Vector } from '@/domain/drawing/geometry';
import { isBallArrow } from '@/domain/drawing/notation';
import { samplePolyline } from '@/domain/drawing/polyline';

/** How a frame's players and balls travel along its arrows. */
interface FrameMotion {
  /** In seconds; 0 when nothing moves. */
  duration: number;
  /** Position in canvas units at a time in seconds, by shape id. */
  locators: Map<string, (time: number) => Vector>;
}

export function isMovingMarker({ type }: Shape): boolean {
  return type === 'player' || type === 'ball';
}

function scheduleBalls(
  shapes: readonly Shape[],
  runners: readonly Runner[],
  projection: Projection,
): Map<string, BallLeg[]> {
  const passes: Pass[] = shapes
    .filter(isBallArrow)
    .map((arrow) => ({ curve: getArrowCurve(arrow, projection), isShot: arrow.style === 'shot' }));
  const balls = shapes
    .filter(({ type }) => type === 'ball')
    .map((ball) => {
      const start = projectPoint(ball, projection);
      const gaps = runners.map(({ route }) => getDistance(start, samplePolyline(route, 0)));
      return { id: ball.id, start, gap: Math.min(LINK_RADIUS + 1, ...gaps) };
    })
    .sort((first, second) => first.gap - second.gap);

  // Each player starts with the nearest ball only, so a pile of pucks stays where it is.
  let freeRunners = runners;
  const starts = balls.map((ball) => {
    // A player who starts beside the ball keeps it, even if another's route ends nearer to it.
    const adjacentRunners = freeRunners.filter(
      ({ route }) => getDistance(ball.start, samplePolyline(route, 0)) <= LINK_RADIUS,
    );
    const meeting =
      findMeeting(adjacentRunners, ball.start) ?? findMeeting(freeRunners, ball.start);
    freeRunners = freeRunners.filter((runner) => runner !== meeting?.runner);
    return { ...ball, runner: meeting?.runner };
  });
  return new Map(
    starts.map(({ id, start, runner }) => [
      id,
      scheduleBall(start, runner && findMeeting([runner], start), passes, runners),
    ]),
  );
}

function locateBall(legs: readonly BallLeg[], time: number): Vector {
  return legs.reduce((current, leg) => (leg.startTime <= time ? leg : current)).getPositionAt(time);
}

export function createFrameMotion(shapes: readonly Shape[], projection: Projection): FrameMotion {
  const runnersById = new Map<string, Runner>();
  for (const [id, route] of createRoutes(shapes, projection))
    runnersById.set(id, { route, checkpoints: [] });
  const runners = [...runnersById.values()];
  const legsById = scheduleBalls(shapes, runners, projection);

  const duration = Math.max(
    0,
    ...runners.map((runner) => getArrivalTime(runner, runner.route.length)),
    ...[...legsById.values()].map((legs) => legs.at(-1)?.startTime ?? 0),
  );
  const locators: FrameMotion['locators'] = new Map();
  for (const [id, runner] of runnersById) {
    runner.checkpoints.push({ time: duration, distance: runner.route.length });
    locators.set(id, (time) => samplePolyline(runner.route, getCoveredDistance(runner, time)));
  }
  for (const [id, legs] of legsById) locators.set(id, (time) => locateBall(legs, time));
  return { duration, locators };
}

/** The frame that follows `shapes`: every marker at the end of its arrows, and the arrows removed. */
export function advanceShapes(shapes: readonly Shape[], projection: Projection): Shape[] {
  const { duration, locators } = createFrameMotion(shapes, projection);
  return shapes
    .filter(({ type }) => type !== 'arrow')
    .map((shape) => {
      const end = locators.get(shape.id)?.(duration);
      return end ? { ...shape, ...unprojectPoint(end, projection) } : shape;
    });
}
