import { formatStartTime } from '@/domain/plans/plan-timing';

import { buildEvent } from '../../support/calendar-builders';

test('a start time without an event is the elapsed time', () => {
  expect(formatStartTime(65, undefined)).toBe('1:05');
});

test('a start time with an event is on the team’s clock, without AM or PM', () => {
  const event = buildEvent({ localStartsAt: '2099-03-03T09:00', startsAt: '2099-03-03T14:00:00Z' });
  expect(formatStartTime(65, event)).toMatch(/^10[:.]05$/);
});
