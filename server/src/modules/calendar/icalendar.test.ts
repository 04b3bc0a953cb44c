import { expect, test } from 'vitest';
import { formatCalendar } from './icalendar.js';

const EVENT = {
  id: 'event-1',
  revision: 2,
  updatedAt: new Date('2027-03-01T09:00:00.123Z'),
  startsAt: new Date('2027-03-02T23:00:00Z'),
  endsAt: new Date('2027-03-03T00:30:00Z'),
  title: 'Practice',
  location: 'Arena, rink 2',
  notes: 'Skates;\nwater',
  isCancelled: true,
};

test('writes a calendar in the syntax of RFC 5545', () => {
  expect(formatCalendar('U14 Red', [EVENT]).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Drillside//Team calendar//EN',
    'NAME:U14 Red',
    'X-WR-CALNAME:U14 Red',
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    'BEGIN:VEVENT',
    'UID:event-1',
    'SEQUENCE:2',
    'DTSTAMP:20270301T090000Z',
    'DTSTART:20270302T230000Z',
    'DTEND:20270303T003000Z',
    'SUMMARY:Cancelled: Practice',
    'LOCATION:Arena\\, rink 2',
    'DESCRIPTION:Skates\\;\\nwater',
    'STATUS:CANCELLED',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test('folds lines at 75 bytes', () => {
  const lines = formatCalendar('U14 Red', [{ ...EVENT, notes: 'éx'.repeat(200) }]).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});
