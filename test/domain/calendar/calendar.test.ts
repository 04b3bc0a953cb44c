import fc from 'fast-check';

import { describeAttendance, isAnswerDue } from '@/domain/calendar/attendance';
import {
  describeCountdown,
  describeStatus,
  describeTimeOnDay,
  describeTimeRange,
} from '@/domain/calendar/describe-event';
import { groupEventsByDay, isMultiDay } from '@/domain/calendar/event-days';
import { listDaysOfWeek, listMonthWeeks, listWeekdays, shiftMonth } from '@/domain/calendar/months';
import {
  formatClockTime,
  getDayInZone,
  getWeekday,
  shiftLocalTime,
} from '@/domain/calendar/wall-clock';

import { buildEvent } from '../../support/calendar-builders';

const tournament = buildEvent({
  localStartsAt: '2027-03-05T09:00',
  localEndsAt: '2027-03-07T16:00',
});

describe('wall-clock time', () => {
  test('one instant falls on different days in different zones', () => {
    const instant = new Date('2027-01-01T03:00:00Z');
    expect(getDayInZone(instant, 'America/Vancouver')).toBe('2026-12-31');
    expect(getDayInZone(instant, 'Asia/Tokyo')).toBe('2027-01-01');
  });

  test('a shift crosses midnight and a leap day', () => {
    expect(shiftLocalTime('2028-02-28T23:30', 60)).toBe('2028-02-29T00:30');
  });
});

test('a month grid has each day once, in the column of its weekday', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 600 }),
      fc.integer({ min: 1, max: 7 }),
      (monthCount, firstWeekday) => {
        const weeks = listMonthWeeks(shiftMonth('2000-01', monthCount), firstWeekday);
        const columns = listWeekdays(firstWeekday);
        expect(columns[0].weekday).toBe(firstWeekday);
        const dayCount = new Date(2000, monthCount + 1, 0).getDate();
        expect(new Set(weeks.flat().filter(Boolean)).size).toBe(dayCount);
        for (const week of weeks) {
          expect(week.some(Boolean)).toBe(true);
          expect(
            week.every((day, index) => !day || getWeekday(day) === columns[index].weekday),
          ).toBe(true);
        }
      },
    ),
    { seed: 1 },
  );
});

test('a week includes the days of a neighbouring month', () => {
  const days = listDaysOfWeek('2027-04-01', 7);
  expect([days.at(0), days.at(-1)]).toEqual(['2027-03-28', '2027-04-03']);
});

describe('the agenda', () => {
  function listDays(...parameters: Parameters<typeof groupEventsByDay>) {
    return groupEventsByDay(...parameters).map(({ day, events }) => [day, events.length]);
  }

  test('lists a multi-day event under each remaining day', () => {
    const meeting = buildEvent({
      localStartsAt: '2027-03-06T12:00',
      localEndsAt: '2027-03-06T13:00',
    });
    expect(listDays([tournament, meeting], '2027-03-06')).toEqual([
      ['2027-03-06', 2],
      ['2027-03-07', 1],
    ]);
  });

  test('leaves out earlier events', () => {
    expect(listDays([tournament], '2027-03-08')).toEqual([]);
  });

  test('bounds the rows of an event that lasts a century', () => {
    const event = buildEvent({
      localStartsAt: '2027-03-05T09:00',
      localEndsAt: '2127-03-05T09:00',
    });
    expect(listDays([event], '2027-03-01')).toHaveLength(14);
  });
});

test('an event that ends at midnight occupies one day', () => {
  const localStartsAt = '2027-03-05T22:00';
  expect(isMultiDay(buildEvent({ localStartsAt, localEndsAt: '2027-03-06T00:00' }))).toBe(false);
  expect(isMultiDay(buildEvent({ localStartsAt, localEndsAt: '2027-03-06T00:01' }))).toBe(true);
});

describe('descriptions', () => {
  test.each([
    ['2027-03-05', `Day 1 of 3 · from ${formatClockTime('2027-03-05T09:00')}`],
    ['2027-03-06', 'Day 2 of 3 · all day'],
    ['2027-03-07', `Day 3 of 3 · until ${formatClockTime('2027-03-07T16:00')}`],
  ])('a multi-day event on %s', (day, expected) => {
    expect(describeTimeOnDay(tournament, day)).toBe(expected);
  });

  test('a time range names the zone only when the device clock differs', () => {
    const event = buildEvent({ timeZone: 'America/New_York' });
    const startsAt = new Date(Date.parse(event.startsAt) + 3_600_000).toISOString();
    expect(describeTimeRange(event)).not.toContain('New York');
    expect(describeTimeRange({ ...event, startsAt })).toMatch(/ New York time$/);
  });

  test.each([
    ['2027-03-02T23:59', 'In 3 days'],
    ['2027-03-04T23:59', 'Tomorrow'],
    ['2027-03-05T08:59', 'Today'],
    ['2027-03-05T09:00', 'Happening now'],
    ['2027-03-07T16:00', 'Ended'],
  ])('the countdown at %s is "%s"', (now, expected) => {
    expect(describeCountdown(tournament, new Date(now))).toBe(expected);
  });

  test.each([
    [{ type: 'game', title: 'vs Lakeview' }, 'Game · Tomorrow'],
    [{ type: 'game', title: 'Game' }, 'Tomorrow'],
    [{ type: 'other', title: 'Photo day', isCancelled: true }, 'Cancelled'],
  ] as const)('the status of %j is "%s"', (fields, expected) => {
    expect(describeStatus({ ...tournament, ...fields }, new Date('2027-03-04T12:00'))).toBe(
      expected,
    );
  });

  test('attendance omits zero counts', () => {
    expect(describeAttendance({ yes: 9, maybe: 0, no: 1, unanswered: 4 })).toBe(
      '9\u00A0going · 1\u00A0can’t\u00A0go · 4\u00A0no\u00A0answer',
    );
  });
});

test.each([
  ['a near event', {}, '2027-03-01T09:00', true],
  ['a far event', {}, '2027-02-20T09:00', false],
  ['an answered event', { rsvpStatus: 'no' }, '2027-03-01T09:00', false],
  ['a cancelled event', { isCancelled: true }, '2027-03-01T09:00', false],
] as const)('isAnswerDue for %s', (_name, changes, now, expected) => {
  expect(isAnswerDue({ ...tournament, ...changes }, new Date(now))).toBe(expected);
});

test('uses the device’s day for a time zone that the device does not support', () => {
  expect(getDayInZone(new Date(2027, 2, 2, 12), 'America/Unlisted')).toBe('2027-03-02');
});
