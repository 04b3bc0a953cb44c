import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { CalendarEvent, Plan } from '@/contracts/api.gen';
import { zSport } from '@/contracts/zod.gen';
import { getBlockChildren, getBlockTitle } from '@/domain/plans/block-children';

/** A timer started earlier than this before its event ignores the event. */
const EARLY_START_LIMIT_MS = 2 * millisecondsInHour;

const timerBlockSchema = z.object({ id: z.string(), title: z.string(), durationMs: z.number() });

/**
 * A timer has no interval: its position derives from `elapsedMs` at the instant `changedAtMs`, so
 * it stays right while the app is suspended or closed. Durations are a copy of the plan's.
 */
export const practiceTimerSchema = z.object({
  planId: z.string(),
  planTitle: z.string(),
  sport: zSport,
  blocks: z.array(timerBlockSchema).min(1),
  /** The end of the event, or without one, of the plan's target length. */
  deadlineMs: z.number(),
  eventId: z.string().optional(),
  elapsedMs: z.number(),
  changedAtMs: z.number(),
  isPaused: z.boolean(),
});

export type PracticeTimer = z.infer<typeof practiceTimerSchema>;
export type TimerBlock = z.infer<typeof timerBlockSchema>;

export interface TimerPosition {
  /** Equals the number of blocks once the practice has finished. */
  blockIndex: number;
  /** Undefined once the practice has finished. */
  block: TimerBlock | undefined;
  elapsedMs: number;
  blockRemainingMs: number;
  totalRemainingMs: number;
}

export function sumDurations(blocks: readonly TimerBlock[]): number {
  return blocks.reduce((total, { durationMs }) => total + durationMs, 0);
}

export function createTimerBlocks(plan: Plan): TimerBlock[] {
  return plan.blocks.map((block, index) => ({
    id: block.id,
    title: getBlockTitle(block, index, getBlockChildren(block, plan).drawing),
    // A draft can have a block of 0 minutes.
    durationMs: Math.max(1, block.minutes) * millisecondsInMinute,
  }));
}

export function startTimer(
  plan: Plan,
  event: CalendarEvent | undefined,
  nowMs: number,
): PracticeTimer {
  const isEventCurrent =
    event !== undefined &&
    Date.parse(event.startsAt) - EARLY_START_LIMIT_MS <= nowMs &&
    nowMs < Date.parse(event.endsAt);
  return {
    planId: plan.id,
    planTitle: plan.title,
    sport: plan.sport,
    blocks: createTimerBlocks(plan),
    deadlineMs: isEventCurrent
      ? Date.parse(event.endsAt)
      : nowMs + plan.targetMinutes * millisecondsInMinute,
    eventId: isEventCurrent ? event.id : undefined,
    elapsedMs: 0,
    changedAtMs: nowMs,
    isPaused: false,
  };
}

/** A `nowMs` before the last change, as after the clock is set back, counts as that instant. */
export function getPosition(timer: PracticeTimer, nowMs: number): TimerPosition {
  const { blocks } = timer;
  const totalMs = sumDurations(blocks);
  const runningMs = timer.isPaused ? 0 : Math.max(0, nowMs - timer.changedAtMs);
  const elapsedMs = Math.min(totalMs, timer.elapsedMs + runningMs);
  const totals = { elapsedMs, totalRemainingMs: totalMs - elapsedMs };

  let blockEndMs = 0;
  for (const [blockIndex, block] of blocks.entries()) {
    blockEndMs += block.durationMs;
    if (elapsedMs < blockEndMs) {
      return { ...totals, blockIndex, block, blockRemainingMs: blockEndMs - elapsedMs };
    }
  }
  return { ...totals, blockIndex: blocks.length, block: undefined, blockRemainingMs: 0 };
}

export function getProjectedFinishMs(timer: PracticeTimer, nowMs: number): number {
  return Math.max(nowMs, timer.changedAtMs) + getPosition(timer, nowMs).totalRemainingMs;
}

export interface BlockEnd {
  endsAtMs: number;
  block: TimerBlock;
  nextBlock: TimerBlock | undefined;
}

/** The block ends after `nowMs`, in order. A paused timer has none. */
export function listBlockEnds(timer: PracticeTimer, nowMs: number): BlockEnd[] {
  if (timer.isPaused) return [];
  const { blocks, changedAtMs, elapsedMs } = timer;
  return blocks
    .map((block, index) => ({
      endsAtMs: changedAtMs - elapsedMs + sumDurations(blocks.slice(0, index + 1)),
      block,
      nextBlock: blocks[index + 1],
    }))
    .filter(({ endsAtMs }) => endsAtMs > Math.max(nowMs, changedAtMs));
}
