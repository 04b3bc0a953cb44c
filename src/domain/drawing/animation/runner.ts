import type { Polyline } from '@/domain/drawing/polyline';
import { clamp } from '@/domain/math';

/** Canvas units per second. */
export const PLAYER_SPEED = 80;

interface Checkpoint {
  time: number;
  /** Arc length along the route. */
  distance: number;
}

/** A player's route and the times, in seconds, at which passes fix their position on it. */
export interface Runner {
  route: Polyline;
  checkpoints: Checkpoint[];
}

const START_CHECKPOINT: Checkpoint = { time: 0, distance: 0 };

export function getLastCheckpoint({ checkpoints }: Runner): Checkpoint {
  return checkpoints.at(-1) ?? START_CHECKPOINT;
}

/** The earliest time at which `runner` can be at `distance`. */
export function getArrivalTime(runner: Runner, distance: number): number {
  const checkpoint = getLastCheckpoint(runner);
  return checkpoint.time + Math.max(0, distance - checkpoint.distance) / PLAYER_SPEED;
}

/** Arc length that `runner` has covered at `time`. */
export function getCoveredDistance({ checkpoints }: Runner, time: number): number {
  let previous = START_CHECKPOINT;
  for (const nextCheckpoint of checkpoints) {
    if (time < nextCheckpoint.time) {
      const fraction = clamp((time - previous.time) / (nextCheckpoint.time - previous.time), 0, 1);
      return previous.distance + (nextCheckpoint.distance - previous.distance) * fraction;
    }
    previous = nextCheckpoint;
  }
  return previous.distance;
}
