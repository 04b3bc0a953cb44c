import { createFileName } from '@/domain/file-name';
import { createPlanBody } from '@/domain/plans/plan-body';
import {
  findPlanEvent,
  findPreviousPractice,
  listUpcomingEvents,
} from '@/domain/plans/plan-events';
import { formatStartTime } from '@/domain/plans/plan-timing';
import { getBlockError } from '@/domain/plans/plan-validation';

import { buildPlanBlock } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { buildPractice } from '../../support/plan-builders';

const DAY_MINUTES = 24 * 60;

test.each([
  [0, '1–120 minutes'],
  [1, undefined],
  [120, undefined],
  [121, '1–120 minutes'],
])('a block of %d minutes has the error %s', (minutes, expectedError) => {
  expect(getBlockError(buildPlanBlock({ minutes }), 'minutes')).toBe(expectedError);
});

test('a name over the limit is an error', () => {
  const block = buildPlanBlock({ name: 'a'.repeat(121) });
  expect(getBlockError(block, 'name')).toBe('Up to 120 characters');
});

test('a start time without an event is the elapsed time', () => {
  expect(formatStartTime(65, undefined)).toBe('1:05');
});

test('a start time with an event is on the team’s clock', () => {
  const event = buildEvent({ localStartsAt: '2099-03-03T09:00', startsAt: '2099-03-03T14:00:00Z' });
  expect(formatStartTime(65, event)).toMatch(/^10[:.]05/);
});

test('a plan for an event takes its title, day and length', () => {
  expect(createPlanBody({ sport: 'soccer', firstBlockId: 'a', event: buildEvent() })).toMatchObject(
    {
      title: 'Practice',
      date: '2099-03-03',
      targetMinutes: 90,
    },
  );
});

describe('the event of a plan', () => {
  const planId = 'plan';
  const events = [-DAY_MINUTES, -10, DAY_MINUTES].map((offset) =>
    buildPractice(offset, { planId }),
  );

  test('is the first that has not ended', () => {
    expect(findPlanEvent(events, { planId }, Date.now())).toBe(events[1]);
  });

  test('is the one that it was opened from', () => {
    expect(findPlanEvent(events, { planId, eventId: events[0]!.id }, Date.now())).toBe(events[0]);
  });
});

test('the previous practice ignores games, other teams and later practices', () => {
  const teamId = 'team';
  const events = [
    buildPractice(-500, { teamId }),
    buildPractice(-400, { teamId }),
    buildPractice(-300, { teamId, type: 'game' }),
    buildPractice(-200),
    buildPractice(200, { teamId }),
  ];
  expect(findPreviousPractice(events, buildPractice(0, { teamId }))).toBe(events[1]);
});

test('the upcoming events are those of the next 7 days', () => {
  const events = [
    buildPractice(-90, { planId: 'ended' }),
    buildPractice(-10, { planId: 'running' }),
    buildPractice(7 * DAY_MINUTES - 1, { planId: 'within' }),
    buildPractice(7 * DAY_MINUTES + 1, { planId: 'beyond' }),
  ];
  expect(listUpcomingEvents(events, Date.now()).map(({ planId }) => planId)).toEqual([
    'running',
    'within',
  ]);
});

test.each([
  ['Séance #3: 4/4 press?', 'Séance 3 4 4 press.pdf'],
  ['../..', 'Drillside.pdf'],
  ['a'.repeat(120), `${'a'.repeat(60)}.pdf`],
])('the title %s gives the file name %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
