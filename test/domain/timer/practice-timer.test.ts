import fc from 'fast-check';

import {
  getPosition,
  getProjectedFinishMs,
  listBlockEnds,
  type PracticeTimer,
  practiceTimerSchema,
  startTimer,
  sumDurations,
} from '@/domain/timer/practice-timer';
import { applyTimerAction, canFinishOnTime, type TimerAction } from '@/domain/timer/timer-actions';

import { buildPlanBlock } from '../../support/builders';
import { buildPlan, buildPractice } from '../../support/plan-builders';
import { PROPERTY_OPTIONS } from '../../support/shapes';

const MINUTE_MS = 60_000;
const START_MS = Date.UTC(2027, 0, 12, 18);
const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 200 };

function startTimerWithBlocks(blockMinutes: number[], targetMinutes = 60) {
  const blocks = blockMinutes.map((minutes) => buildPlanBlock({ minutes }));
  return startTimer(buildPlan({ blocks, targetMinutes }), undefined, START_MS);
}

const delayArbitrary = fc.integer({ min: 0, max: 20 * MINUTE_MS });
const actionArbitrary = fc.constantFrom<TimerAction>(
  'pause',
  'resume',
  'skip',
  'back',
  'extend',
  'finishOnTime',
);

/** Any state that a coach can reach, and an instant at or after their last action. */
const stateArbitrary = fc
  .record({
    blockMinutes: fc.array(fc.integer({ min: 1, max: 120 }), { minLength: 1, maxLength: 40 }),
    targetMinutes: fc.integer({ min: 1, max: 600 }),
    steps: fc.array(fc.tuple(actionArbitrary, delayArbitrary), { maxLength: 8 }),
  })
  .map(({ blockMinutes, targetMinutes, steps }) => {
    let timer = startTimerWithBlocks(blockMinutes, targetMinutes);
    let nowMs = START_MS;
    for (const [action, delayMs] of steps) {
      timer = applyTimerAction(timer, action, nowMs);
      nowMs += delayMs;
    }
    return { timer, nowMs };
  });
const unfinishedArbitrary = stateArbitrary.filter(
  ({ timer, nowMs }) => getPosition(timer, nowMs).block !== undefined,
);
const lateArbitrary = stateArbitrary.filter(({ timer, nowMs }) => canFinishOnTime(timer, nowMs));

function checkStates(
  arbitrary: typeof stateArbitrary,
  checkProperty: (timer: PracticeTimer, nowMs: number, delayMs: number) => void,
) {
  const property = fc.property(arbitrary, delayArbitrary, ({ timer, nowMs }, delayMs) =>
    checkProperty(timer, nowMs, delayMs),
  );
  fc.assert(property, OPTIONS);
}

describe('in any state', () => {
  test('the time left is that of the current block plus the later blocks', () =>
    checkStates(stateArbitrary, (timer, nowMs) => {
      const { blockIndex, blockRemainingMs, totalRemainingMs } = getPosition(timer, nowMs);
      const laterMs = sumDurations(timer.blocks.slice(blockIndex + 1));
      expect(totalRemainingMs).toBe(blockRemainingMs + laterMs);
    }));

  test('a stored and restored timer has the same position', () =>
    checkStates(stateArbitrary, (timer, nowMs) => {
      const restoredTimer = practiceTimerSchema.parse(JSON.parse(JSON.stringify(timer)));
      expect(getPosition(restoredTimer, nowMs)).toEqual(getPosition(timer, nowMs));
    }));

  test('a running timer loses exactly the time that passes', () =>
    checkStates(stateArbitrary, (timer, nowMs, delayMs) => {
      const runningTimer = applyTimerAction(timer, 'resume', nowMs);
      expect(getPosition(runningTimer, nowMs + delayMs).totalRemainingMs).toBe(
        Math.max(0, getPosition(timer, nowMs).totalRemainingMs - delayMs),
      );
    }));

  test('a pause of any length keeps the position', () =>
    checkStates(stateArbitrary, (timer, nowMs, delayMs) => {
      const pausedTimer = applyTimerAction(timer, 'pause', nowMs);
      const resumedTimer = applyTimerAction(pausedTimer, 'resume', nowMs + delayMs);
      expect(getPosition(resumedTimer, nowMs + delayMs)).toEqual(getPosition(timer, nowMs));
    }));

  test('skip starts the next block at its full length', () =>
    checkStates(unfinishedArbitrary, (timer, nowMs) => {
      const nextIndex = getPosition(timer, nowMs).blockIndex + 1;
      expect(getPosition(applyTimerAction(timer, 'skip', nowMs), nowMs)).toMatchObject({
        blockIndex: nextIndex,
        blockRemainingMs: timer.blocks[nextIndex]?.durationMs ?? 0,
      });
    }));

  test('extend adds two minutes to the current block and to the finish', () =>
    checkStates(unfinishedArbitrary, (timer, nowMs) => {
      const extendedTimer = applyTimerAction(timer, 'extend', nowMs);
      expect(getPosition(extendedTimer, nowMs).blockRemainingMs).toBe(
        getPosition(timer, nowMs).blockRemainingMs + 2 * MINUTE_MS,
      );
      expect(getProjectedFinishMs(extendedTimer, nowMs)).toBe(
        getProjectedFinishMs(timer, nowMs) + 2 * MINUTE_MS,
      );
    }));

  test('each block end is the instant at which the timer leaves that block', () =>
    checkStates(unfinishedArbitrary, (timer, nowMs) => {
      const runningTimer = applyTimerAction(timer, 'resume', nowMs);
      const blockEnds = listBlockEnds(runningTimer, nowMs);
      expect(blockEnds.at(-1)?.endsAtMs).toBe(getProjectedFinishMs(runningTimer, nowMs));
      expect(
        blockEnds.map(({ endsAtMs }) => getPosition(runningTimer, endsAtMs - 1).block?.id),
      ).toEqual(blockEnds.map(({ block }) => block.id));
    }));
});

describe('finishing on time', () => {
  test('ends exactly at the deadline', () =>
    checkStates(lateArbitrary, (timer, nowMs) => {
      const shortenedTimer = applyTimerAction(timer, 'finishOnTime', nowMs);
      expect(getProjectedFinishMs(shortenedTimer, nowMs)).toBe(timer.deadlineMs);
    }));

  test('shortens the later blocks by one ratio', () =>
    checkStates(lateArbitrary, (timer, nowMs) => {
      const { blockIndex, totalRemainingMs } = getPosition(timer, nowMs);
      const ratio = (timer.deadlineMs - nowMs) / totalRemainingMs;
      const { blocks } = applyTimerAction(timer, 'finishOnTime', nowMs);
      const errorsMs = timer.blocks
        .map(({ durationMs }, index) => Math.abs(blocks[index]!.durationMs - durationMs * ratio))
        .slice(blockIndex + 1);
      expect(Math.max(0, ...errorsMs)).toBeLessThanOrEqual(1);
    }));

  test('leaves the finished blocks as they were', () =>
    checkStates(lateArbitrary, (timer, nowMs) => {
      const { blockIndex } = getPosition(timer, nowMs);
      const { blocks } = applyTimerAction(timer, 'finishOnTime', nowMs);
      expect(blocks.slice(0, blockIndex)).toEqual(timer.blocks.slice(0, blockIndex));
    }));

  test.each([
    ['the practice already fits', [30], 0],
    ['the deadline has passed', [90], 61],
  ])('is not possible when %s', (_reason, blockMinutes, elapsedMinutes) => {
    const nowMs = START_MS + elapsedMinutes * MINUTE_MS;
    expect(canFinishOnTime(startTimerWithBlocks(blockMinutes), nowMs)).toBe(false);
  });
});

test.each([
  ['restarts a block that is under way', 12 * MINUTE_MS, 1],
  ['goes to the previous block from the first seconds of one', 10 * MINUTE_MS + 2_000, 0],
  ['stays in the first block', 1_000, 0],
  ['reopens the last block of a finished practice', 99 * MINUTE_MS, 1],
])('back %s', (_description, elapsedMs, blockIndex) => {
  const nowMs = START_MS + elapsedMs;
  const timer = applyTimerAction(startTimerWithBlocks([10, 10]), 'back', nowMs);
  expect(getPosition(timer, nowMs)).toMatchObject({ blockIndex, blockRemainingMs: 10 * MINUTE_MS });
});

test('a clock that is set back never shows more than the time that was left', () => {
  expect(getPosition(startTimerWithBlocks([10]), START_MS - MINUTE_MS).blockRemainingMs).toBe(
    10 * MINUTE_MS,
  );
});

test('the deadline is the end of an event that is under way', () => {
  const event = buildPractice(-10);
  expect(startTimer(buildPlan(), event, Date.now()).deadlineMs).toBe(Date.parse(event.endsAt));
});

test('the deadline is the target length when the event is tomorrow', () => {
  const nowMs = Date.now();
  const timer = startTimer(buildPlan({ targetMinutes: 45 }), buildPractice(24 * 60), nowMs);
  expect(timer.deadlineMs).toBe(nowMs + 45 * MINUTE_MS);
});
