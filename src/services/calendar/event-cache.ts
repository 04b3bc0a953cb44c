import type { QueryClient } from '@tanstack/react-query';

import type { CalendarEvent, Hub, Rsvp, RsvpStatus } from '@/contracts/api.gen';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import { teamKeys } from '@/services/teams/team-keys';

type EventsUpdater = (events: CalendarEvent[]) => CalendarEvent[];

interface StoredRsvp {
  teamId: string;
  eventId: string;
  userId: string;
  isOwn: boolean;
  status: RsvpStatus;
}

/** The most recently fetched copy of the event in the Hub or a list. */
export function findCachedEvent(
  queryClient: QueryClient,
  teamId: string,
  eventId: string,
): CalendarEvent | undefined {
  const hubKey = teamKeys.hub(teamId);
  const getUpdatedAt = (key: readonly unknown[]): number =>
    queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
  return [
    ...queryClient.getQueriesData<CalendarEvent[]>({ queryKey: calendarKeys.lists(teamId) }),
    [hubKey, queryClient.getQueryData<Hub>(hubKey)?.upcomingEvents] as const,
  ]
    .sort(([keyA], [keyB]) => getUpdatedAt(keyB) - getUpdatedAt(keyA))
    .flatMap(([, events = []]) => events)
    .find(({ id }) => id === eventId);
}

/** Shows a stored change at once, then refetches whatever else the server changed with it. */
function updateEventLists(queryClient: QueryClient, teamId: string, update: EventsUpdater): void {
  queryClient.setQueriesData<CalendarEvent[]>(
    { queryKey: calendarKeys.lists(teamId) },
    (events) => events && update(events),
  );
  queryClient.setQueryData<Hub>(
    teamKeys.hub(teamId),
    (hub) =>
      hub && {
        ...hub,
        upcomingEvents: update(hub.upcomingEvents).filter(({ isCancelled }) => !isCancelled),
      },
  );
  void queryClient.invalidateQueries({ queryKey: teamKeys.all });
}

export function cacheEvent(queryClient: QueryClient, event: CalendarEvent): void {
  queryClient.setQueryData(calendarKeys.event(event.teamId, event.id), event);
  updateEventLists(queryClient, event.teamId, (events) =>
    [...events.filter(({ id }) => id !== event.id), event].sort(
      (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt),
    ),
  );
}

export function removeCachedEvent(queryClient: QueryClient, event: CalendarEvent): void {
  updateEventLists(queryClient, event.teamId, (events) =>
    events.filter(({ id }) => id !== event.id),
  );
}

export function cacheRsvp(queryClient: QueryClient, storedRsvp: StoredRsvp): void {
  const { teamId, eventId, userId, isOwn, status } = storedRsvp;
  const applyRsvp = (event: CalendarEvent): CalendarEvent =>
    isOwn && event.id === eventId ? { ...event, rsvpStatus: status } : event;
  queryClient.setQueryData<Rsvp[]>(calendarKeys.rsvps(teamId, eventId), (rsvps) =>
    rsvps?.map((rsvp) => (rsvp.userId === userId ? { ...rsvp, status } : rsvp)),
  );
  queryClient.setQueryData<CalendarEvent>(
    calendarKeys.event(teamId, eventId),
    (event) => event && applyRsvp(event),
  );
  updateEventLists(queryClient, teamId, (events) => events.map(applyRsvp));
}
