import { randomUUID } from 'node:crypto';

import type { CalendarEvent } from '@/contracts/api.gen';
import { toLocalTime } from '@/domain/calendar/wall-clock';

/** An event of a team in the device's time zone, unless `startsAt` is overridden. */
export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  const { localStartsAt = '2099-03-03T18:00', localEndsAt = '2099-03-03T19:30' } = overrides;
  return {
    id: randomUUID(),
    teamId: randomUUID(),
    seriesId: null,
    title: 'Practice',
    type: 'practice',
    startsAt: new Date(localStartsAt).toISOString(),
    endsAt: new Date(localEndsAt).toISOString(),
    localStartsAt,
    localEndsAt,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    location: null,
    notes: null,
    planId: null,
    planTitle: null,
    isCancelled: false,
    rsvpStatus: null,
    rsvpCounts: { yes: 0, no: 0, maybe: 0, unanswered: 0 },
    ...overrides,
  };
}

/** The fields of an event that the server derives from the times in a request. */
export function buildEventTimes(startsAt: string, endsAt: string) {
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  return {
    startsAt: start.toISOString(),
    endsAt: end.toISOString(),
    localStartsAt: toLocalTime(start),
    localEndsAt: toLocalTime(end),
  };
}
