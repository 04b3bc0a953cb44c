import { expect, test } from 'vitest';
import { formatLocalDateTime, parseDateTime } from './wall-clock.js';

test.each([
  ['a winter time', '2027-01-12T18:00', 'America/Toronto', '2027-01-12T23:00:00.000Z'],
  ['a summer time', '2027-07-13T18:00', 'America/Toronto', '2027-07-13T22:00:00.000Z'],
  [
    'a time just after a clock change',
    '2027-03-14T03:00',
    'America/Toronto',
    '2027-03-14T07:00:00.000Z',
  ],
  [
    'a skipped time as the time after it',
    '2027-03-14T02:30',
    'America/Toronto',
    '2027-03-14T07:30:00.000Z',
  ],
  [
    'a repeated time as its first occurrence',
    '2027-10-31T02:30',
    'Europe/Berlin',
    '2027-10-31T00:30:00.000Z',
  ],
  [
    'a half-hour offset west of UTC',
    '2027-01-12T18:00',
    'America/St_Johns',
    '2027-01-12T21:30:00.000Z',
  ],
  ['a date as its local midnight', '2027-01-12', 'Pacific/Auckland', '2027-01-11T11:00:00.000Z'],
  [
    'a UTC instant whatever the zone',
    '2027-01-12T18:00:00Z',
    'Asia/Tokyo',
    '2027-01-12T18:00:00.000Z',
  ],
  [
    'an offset whatever the zone',
    '2027-01-12T18:00:00-02:00',
    'Asia/Tokyo',
    '2027-01-12T20:00:00.000Z',
  ],
])('reads %s', (_description, text, timeZone, expected) => {
  expect(parseDateTime(text, timeZone).toISOString()).toBe(expected);
});

test("formats an instant on the zone's calendar day", () => {
  expect(formatLocalDateTime(new Date('2027-01-13T02:00:00Z'), 'America/Vancouver')).toBe(
    '2027-01-12T18:00',
  );
});
