import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import {
  getPosition,
  type PracticeTimer,
  sumDurations,
  type TimerBlock,
} from '@/domain/timer/practice-timer';

export const EXTENSION_MINUTES = 2;
/** Within this time of a block's start, Back goes to the previous block instead of restarting. */
const RESTART_THRESHOLD_MS = 5 * millisecondsInSecond;

export type TimerAction = 'pause' | 'resume' | 'skip' | 'back' | 'extend' | 'finishOnTime';

/** True when the practice would overrun, and at least a minute is left to fit the rest into. */
export function canFinishOnTime(timer: PracticeTimer, nowMs: number): boolean {
  const availableMs = timer.deadlineMs - nowMs;
  const { totalRemainingMs } = getPosition(timer, nowMs);
  return availableMs >= millisecondsInMinute && totalRemainingMs > availableMs;
}

/** Scales the time after `elapsedMs` by `ratio`. Rounding block ends keeps the total exact. */
function scaleRemainder(blocks: TimerBlock[], elapsedMs: number, ratio: number): TimerBlock[] {
  function getScaledEndMs(blockCount: number): number {
    const endMs = sumDurations(blocks.slice(0, blockCount));
    return endMs <= elapsedMs ? endMs : elapsedMs + Math.round((endMs - elapsedMs) * ratio);
  }
  return blocks.map((block, index) => ({
    ...block,
    durationMs: getScaledEndMs(index + 1) - getScaledEndMs(index),
  }));
}

export function applyTimerAction(
  timer: PracticeTimer,
  action: TimerAction,
  nowMs: number,
): PracticeTimer {
  const { blocks } = timer;
  const { blockIndex, elapsedMs, totalRemainingMs } = getPosition(timer, nowMs);
  const currentTimer = { ...timer, elapsedMs, changedAtMs: nowMs };
  const getStartMs = (index: number): number => sumDurations(blocks.slice(0, Math.max(0, index)));

  switch (action) {
    case 'pause':
    case 'resume':
      return { ...currentTimer, isPaused: action === 'pause' };
    case 'skip':
      return { ...currentTimer, elapsedMs: getStartMs(blockIndex + 1) };
    case 'back': {
      const isNearStart = elapsedMs - getStartMs(blockIndex) < RESTART_THRESHOLD_MS;
      return { ...currentTimer, elapsedMs: getStartMs(isNearStart ? blockIndex - 1 : blockIndex) };
    }
    case 'extend':
      return {
        ...currentTimer,
        blocks: blocks.map((block, index) =>
          index === blockIndex
            ? { ...block, durationMs: block.durationMs + EXTENSION_MINUTES * millisecondsInMinute }
            : block,
        ),
      };
    case 'finishOnTime': {
      if (!canFinishOnTime(timer, nowMs)) return currentTimer;
      const ratio = (timer.deadlineMs - nowMs) / totalRemainingMs;
      return { ...currentTimer, blocks: scaleRemainder(blocks, elapsedMs, ratio) };
    }
  }
}
