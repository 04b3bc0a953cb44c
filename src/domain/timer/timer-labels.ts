import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { formatDuration } from '@/domain/format-time';
import type { BlockEnd, TimerBlock } from '@/domain/timer/practice-timer';
import type { LocalNotification } from '@/types/local-notifications';

/** How often a countdown is redrawn: often enough that its seconds look evenly spaced. */
export const TICK_INTERVAL_MS = 250;

/** Rounds up, so that a block starts at its full length and 0:00 is never shown while it runs. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / millisecondsInSecond) * millisecondsInSecond);
}

export function formatBlockLength({ durationMs }: Pick<TimerBlock, 'durationMs'>): string {
  return `${Math.max(1, Math.round(durationMs / millisecondsInMinute))} min`;
}

export function describeNextBlock(block: TimerBlock | undefined): string {
  return block ? `Next: ${block.title} · ${formatBlockLength(block)}` : 'Last block';
}

/**
 * Minutes late, as the difference of the two displayed clock times; negative when early. Less than a
 * minute either way is on time.
 */
export function getLateMinutes(finishMs: number, deadlineMs: number): number {
  if (Math.abs(finishMs - deadlineMs) < millisecondsInMinute) return 0;
  return (
    Math.floor(finishMs / millisecondsInMinute) - Math.floor(deadlineMs / millisecondsInMinute)
  );
}

export function describeLateness(lateMinutes: number): string {
  if (lateMinutes === 0) return 'On time';
  // No-break spaces keep the phrase on one line.
  return `${Math.abs(lateMinutes)}\u00a0min\u00a0${lateMinutes > 0 ? 'late' : 'early'}`;
}

export function createBlockEndNotification(end: BlockEnd): LocalNotification {
  return {
    title: `Time’s up: ${end.block.title}`,
    body: end.nextBlock ? describeNextBlock(end.nextBlock) : 'That’s the end of practice.',
    showAtMs: end.endsAtMs,
  };
}
