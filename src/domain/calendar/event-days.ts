import type { CalendarEvent } from '@/contracts/api.gen';
import { countDays, getDay, shiftDay, shiftLocalTime } from '@/domain/calendar/wall-clock';

/** Bounds the agenda rows of one event, whose end may be years after its start. */
const MAX_AGENDA_DAYS_PER_EVENT = 14;

export interface AgendaDay {
  day: string;
  events: CalendarEvent[];
}

export function getFirstDay(event: CalendarEvent): string {
  return getDay(event.localStartsAt);
}

/** An event that ends at midnight does not occupy the day that begins then. */
export function getLastDay(event: CalendarEvent): string {
  return getDay(shiftLocalTime(event.localEndsAt, -1));
}

export function isMultiDay(event: CalendarEvent): boolean {
  return getLastDay(event) > getFirstDay(event);
}

export function hasEnded(event: CalendarEvent, now: Date): boolean {
  return new Date(event.endsAt) <= now;
}

/** The events that occupy any day from `firstDay` through `lastDay`. */
export function filterEventsByDays(
  events: readonly CalendarEvent[],
  firstDay: string,
  lastDay = firstDay,
): CalendarEvent[] {
  return events.filter((event) => getFirstDay(event) <= lastDay && getLastDay(event) >= firstDay);
}

/** The days from `fromDay` on that have events, in order. `events` must be sorted by start. */
export function groupEventsByDay(events: readonly CalendarEvent[], fromDay: string): AgendaDay[] {
  const eventsByDay = new Map<string, CalendarEvent[]>();
  for (const event of events) {
    const firstDay = getFirstDay(event) > fromDay ? getFirstDay(event) : fromDay;
    const dayCount = Math.min(
      countDays(firstDay, getLastDay(event)) + 1,
      MAX_AGENDA_DAYS_PER_EVENT,
    );
    for (let offset = 0; offset < dayCount; offset += 1) {
      const day = shiftDay(firstDay, offset);
      eventsByDay.set(day, [...(eventsByDay.get(day) ?? []), event]);
    }
  }
  return [...eventsByDay]
    .map(([day, dayEvents]) => ({ day, events: dayEvents }))
    .sort((first, second) => countDays(second.day, first.day));
}
