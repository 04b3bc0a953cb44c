import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

// A wall-clock time is held as the epoch milliseconds of the same date and time in UTC. Every day
// then has 24 hours, and no calculation depends on the server's own time zone.

function getOffsetMs(instantMs: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
}

export function convertToWallClock(instant: Date, timeZone: string): number {
  return instant.getTime() + getOffsetMs(instant.getTime(), timeZone);
}

/** As in RFC 5545, a skipped or repeated time uses the offset from before the clock change. */
export function convertToInstant(wallClockMs: number, timeZone: string): Date {
  const offsetBefore = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getOffsetMs(wallClockMs - candidate, timeZone) === candidate,
  );
  return new Date(wallClockMs - (offset ?? offsetBefore));
}

/** Reads a valid ISO 8601 date or date and time; one without Z or an offset is in `timeZone`. */
export function parseDateTime(text: string, timeZone: string): Date {
  if (/T.*[Z+-]/.test(text)) return new Date(text);
  return convertToInstant(Date.parse(text.includes('T') ? `${text}Z` : text), timeZone);
}

export function formatLocalDateTime(instant: Date, timeZone: string): string {
  return new Date(convertToWallClock(instant, timeZone))
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

/** Days since 1970-01-01 on the calendar of `timeZone`. */
export function getDayNumber(instant: Date, timeZone: string): number {
  return Math.floor(convertToWallClock(instant, timeZone) / millisecondsInDay);
}

export function getIsoWeekday(dayNumber: number): number {
  return new Date(dayNumber * millisecondsInDay).getUTCDay() || 7;
}
