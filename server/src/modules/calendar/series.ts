import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';
import type { Recurrence } from './schemas.js';
import { convertToInstant, convertToWallClock, getDayNumber, getIsoWeekday } from './wall-clock.js';

export interface EventTimes {
  startsAt: Date;
  endsAt: Date;
}

/** Returns the same wall-clock times, starting on the day `dayNumber`. */
function moveToDay(times: EventTimes, dayNumber: number, timeZone: string): EventTimes {
  const shiftMs = (dayNumber - getDayNumber(times.startsAt, timeZone)) * millisecondsInDay;
  const shiftInstant = (instant: Date): Date =>
    convertToInstant(convertToWallClock(instant, timeZone) + shiftMs, timeZone);

  const startsAt = shiftInstant(times.startsAt);
  const endsAt = shiftInstant(times.endsAt);
  if (endsAt > startsAt) return { startsAt, endsAt };
  // A clock change moved the start past the end, so the event keeps its duration instead.
  const durationMs = times.endsAt.getTime() - times.startsAt.getTime();
  return { startsAt, endsAt: new Date(startsAt.getTime() + durationMs) };
}

/** One occurrence for each of `weekdays`, from the day of `times.startsAt` through `until`. */
export function expandRecurrence(
  times: EventTimes,
  { weekdays, until }: Recurrence,
  timeZone: string,
): EventTimes[] {
  const lastDay = Date.parse(until) / millisecondsInDay;
  const occurrences: EventTimes[] = [];
  for (let day = getDayNumber(times.startsAt, timeZone); day <= lastDay; day += 1) {
    if (!weekdays.includes(getIsoWeekday(day))) continue;
    if (occurrences.length === LIMITS.eventSeriesMaxCount) {
      throw new ApiError(
        'event_series_too_long',
        `A series has at most ${LIMITS.eventSeriesMaxCount} events`,
      );
    }
    occurrences.push(moveToDay(times, day, timeZone));
  }

  if (occurrences.length === 0) {
    throw new ApiError(
      'event_series_empty',
      'No day from startsAt to recurrence.until is one of recurrence.weekdays',
    );
  }
  return occurrences;
}

/**
 * Returns the times of a later occurrence after the edited one moved from `previous` to `current`.
 * It takes the new time of day. It changes its day only if it was on the edited occurrence's
 * weekday, so moving Tuesdays to Wednesdays leaves the same series' Thursdays where they are.
 */
export function rescheduleOccurrence(
  occurrence: EventTimes,
  previous: EventTimes,
  current: EventTimes,
  timeZone: string,
): EventTimes {
  const day = getDayNumber(occurrence.startsAt, timeZone);
  const previousDay = getDayNumber(previous.startsAt, timeZone);
  const isSameWeekday = getIsoWeekday(day) === getIsoWeekday(previousDay);
  const dayShift = isSameWeekday ? getDayNumber(current.startsAt, timeZone) - previousDay : 0;
  return moveToDay(current, day + dayShift, timeZone);
}
