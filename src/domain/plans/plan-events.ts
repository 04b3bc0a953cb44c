import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarEvent } from '@/contracts/api.gen';
import { describeTimeRange } from '@/domain/calendar/describe-event';
import { getFirstDay, hasEnded } from '@/domain/calendar/event-days';
import { formatShortDay } from '@/domain/calendar/format-day';

const OFFLINE_WINDOW_MS = 7 * millisecondsInDay;

/** The event `eventId` if it has this plan, else the plan's next one. `events` is in start order. */
export function findPlanEvent(
  events: readonly CalendarEvent[],
  { planId, eventId }: { planId: string; eventId?: string },
  nowMs: number,
): CalendarEvent | undefined {
  const linkedEvents = events.filter((event) => event.planId === planId);
  return (
    linkedEvents.find(({ id }) => id === eventId) ??
    linkedEvents.find((event) => !hasEnded(event, new Date(nowMs)))
  );
}

/** The team's last practice before `event`. `events` is in start order. */
export function findPreviousPractice(
  events: readonly CalendarEvent[],
  event: Pick<CalendarEvent, 'teamId' | 'startsAt'>,
): CalendarEvent | undefined {
  return events
    .filter(({ teamId, type }) => teamId === event.teamId && type === 'practice')
    .filter(({ startsAt }) => Date.parse(startsAt) < Date.parse(event.startsAt))
    .at(-1);
}

/** The events that run at any time in the next 7 days. */
export function listUpcomingEvents(
  events: readonly CalendarEvent[],
  nowMs: number,
): CalendarEvent[] {
  return events
    .filter((event) => !hasEnded(event, new Date(nowMs)))
    .filter(({ startsAt }) => Date.parse(startsAt) <= nowMs + OFFLINE_WINDOW_MS);
}

/** For example "Tue 12 Jan · 6:00 PM – 7:15 PM", in the team's zone. */
export function describeEventTime(event: CalendarEvent): string {
  return `${formatShortDay(getFirstDay(event))} · ${describeTimeRange(event)}`;
}
