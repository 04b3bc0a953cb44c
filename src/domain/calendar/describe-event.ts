import { EVENT_TYPE_LABELS } from '@/constants/calendar';
import type { CalendarEvent } from '@/contracts/api.gen';
import { getFirstDay, getLastDay, hasEnded, isMultiDay } from '@/domain/calendar/event-days';
import { formatDayAndTime, formatShortDay, getRelativeDayName } from '@/domain/calendar/format-day';
import {
  countDays,
  formatClockTime,
  getDayInZone,
  toLocalTime,
} from '@/domain/calendar/wall-clock';
import { getTimeZoneCity } from '@/domain/teams/time-zones';

export function formatZoneName(timeZone: string): string {
  return timeZone === 'UTC' ? timeZone : `${getTimeZoneCity(timeZone)} time`;
}

/** Undefined when the device's clock reads the same as the team's at the event's start. */
export function getDeviceStartTime(event: CalendarEvent): string | undefined {
  const deviceTime = toLocalTime(new Date(event.startsAt));
  return deviceTime === event.localStartsAt ? undefined : deviceTime;
}

function appendZoneName(text: string, event: CalendarEvent): string {
  return getDeviceStartTime(event) ? `${text} ${formatZoneName(event.timeZone)}` : text;
}

/** For example "6:00 PM – 7:15 PM". A multi-day event also names its days. */
export function describeTimeRange(event: CalendarEvent, separator = ' – '): string {
  const formatTime = isMultiDay(event) ? formatDayAndTime : formatClockTime;
  const range = `${formatTime(event.localStartsAt)}${separator}${formatTime(event.localEndsAt)}`;
  return appendZoneName(range, event);
}

/** The part of `event` that falls on `day`. */
export function describeTimeOnDay(event: CalendarEvent, day: string): string {
  if (!isMultiDay(event)) return describeTimeRange(event);
  const firstDay = getFirstDay(event);
  const lastDay = getLastDay(event);
  const position = `Day ${countDays(firstDay, day) + 1} of ${countDays(firstDay, lastDay) + 1}`;
  if (day === firstDay) {
    return appendZoneName(`${position} · from ${formatClockTime(event.localStartsAt)}`, event);
  }
  return day === lastDay
    ? appendZoneName(`${position} · until ${formatClockTime(event.localEndsAt)}`, event)
    : `${position} · all day`;
}

/** For example "Tomorrow, 6:00 PM". */
export function describeStart(event: CalendarEvent, now: Date): string {
  const day = getFirstDay(event);
  const dayName = getRelativeDayName(day, getDayInZone(now, event.timeZone)) ?? formatShortDay(day);
  return appendZoneName(`${dayName}, ${formatClockTime(event.localStartsAt)}`, event);
}

/** For example "In 3 days". */
export function describeCountdown(event: CalendarEvent, now: Date): string {
  if (hasEnded(event, now)) return 'Ended';
  if (new Date(event.startsAt) <= now) return 'Happening now';
  const today = getDayInZone(now, event.timeZone);
  const day = getFirstDay(event);
  return getRelativeDayName(day, today) ?? `In ${countDays(today, day)} days`;
}

/** For example "Game · In 3 days". The type is omitted when it would add nothing to the title. */
export function describeStatus(event: CalendarEvent, now: Date): string {
  const status = event.isCancelled ? 'Cancelled' : describeCountdown(event, now);
  const typeLabel = EVENT_TYPE_LABELS[event.type];
  return event.type === 'other' || event.title === typeLabel ? status : `${typeLabel} · ${status}`;
}

/** Undefined when `days` is empty. */
export function describeSeries(days: string[]): string | undefined {
  const [firstDay, lastDay] = [days.at(0), days.at(-1)];
  if (!firstDay || !lastDay) return undefined;
  return days.length === 1
    ? `1 event, on ${formatShortDay(firstDay)}`
    : `${days.length} events, from ${formatShortDay(firstDay)} to ${formatShortDay(lastDay)}`;
}
