// The server sends and accepts times as text on the team's clock: a day is `2027-03-02` and a local
// time `2027-03-02T18:00`. Both sort as text. Arithmetic reads them as UTC, where every day has
// 24 hours, so that a clock change in the device's zone cannot move them.
import { format } from 'date-fns/format';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

export const NO_BREAK_SPACE = '\u00A0';
const DAY_LENGTH = 'YYYY-MM-DD'.length;
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

function parseAsUtc(localTime: string): Date {
  return new Date(`${localTime}:00Z`);
}

export function getDay(localTime: string): string {
  return localTime.slice(0, DAY_LENGTH);
}

export function shiftLocalTime(localTime: string, minutes: number): string {
  const shiftedMs = parseAsUtc(localTime).getTime() + minutes * millisecondsInMinute;
  return new Date(shiftedMs).toISOString().slice(0, LOCAL_TIME_LENGTH);
}

export function shiftDay(day: string, dayCount: number): string {
  return getDay(shiftLocalTime(`${day}T00:00`, dayCount * minutesInDay));
}

export function countMinutes(from: string, to: string): number {
  return (parseAsUtc(to).getTime() - parseAsUtc(from).getTime()) / millisecondsInMinute;
}

export function countDays(fromDay: string, toDay: string): number {
  return countMinutes(`${fromDay}T00:00`, `${toDay}T00:00`) / minutesInDay;
}

/** The ISO weekday: Monday is 1. */
export function getWeekday(day: string): number {
  return parseAsUtc(`${day}T00:00`).getUTCDay() || 7;
}

/** What the device's own clock reads at `date`. */
export function toLocalTime(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}

const supportedZones = new Map<string, string | undefined>();

/** Undefined, meaning the device's zone, for a name newer than the phone's zone database. */
function getSupportedZone(timeZone: string): string | undefined {
  if (!supportedZones.has(timeZone)) {
    try {
      new Date().toLocaleDateString('en-US', { timeZone });
      supportedZones.set(timeZone, timeZone);
    } catch {
      supportedZones.set(timeZone, undefined);
    }
  }
  return supportedZones.get(timeZone);
}

export function getDayInZone(instant: Date, timeZone: string): string {
  const [month, day, year] = instant
    .toLocaleDateString('en-US', {
      timeZone: getSupportedZone(timeZone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** True when the device's clock and that of `timeZone` agree at `instant`, whatever their names. */
export function matchesDeviceClock(instant: Date, timeZone: string): boolean {
  if (!getSupportedZone(timeZone)) return false;
  return instant.toLocaleString('en-US', { timeZone }) === instant.toLocaleString('en-US');
}

/** In the 12- or 24-hour style of the device's locale. */
export function formatClockTime(localTime: string): string {
  return parseAsUtc(localTime)
    .toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    })
    .replaceAll(' ', NO_BREAK_SPACE);
}
