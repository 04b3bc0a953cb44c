import {
  findPlanEvent,
  findPreviousPractice,
  listUpcomingEvents,
} from '@/domain/plans/plan-events';

import { buildPractice } from '../../support/plan-builders';

const DAY_MINUTES = 24 * 60;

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
