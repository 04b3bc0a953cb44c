import type { QueryClient } from '@tanstack/react-query';

import type { CalendarEvent, Hub, Rsvp, RsvpsChangedFrame, RsvpStatus } from '@/contracts/api.gen';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import { PLANNED_EVENTS_KEY } from '@/services/plans/planned-events';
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
}

/** Merges `changes` into the event's own query, the lists, the Hub and the planned events. */
function patchEvent(
  queryClient: QueryClient,
  teamId: string,
  eventId: string,
  changes: Partial<CalendarEvent>,
): void {
  queryClient.setQueryData<CalendarEvent>(
    calendarKeys.event(teamId, eventId),
    (event) => event && { ...event, ...changes },
  );
  const applyChanges: EventsUpdater = (events) =>
    events.map((event) => (event.id === eventId ? { ...event, ...changes } : event));
  updateEventLists(queryClient, teamId, applyChanges);
  queryClient.setQueryData<CalendarEvent[]>(
    PLANNED_EVENTS_KEY,
    (events) => events && applyChanges(events),
  );
}

/** A write can also change other events of a series, counts and the team cards. */
function invalidateTeams(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: teamKeys.all });
}

export function cacheEvent(queryClient: QueryClient, event: CalendarEvent): void {
  queryClient.setQueryData(calendarKeys.event(event.teamId, event.id), event);
  updateEventLists(queryClient, event.teamId, (events) =>
    [...events.filter(({ id }) => id !== event.id), event].sort(
      (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
    ),
  );
  invalidateTeams(queryClient);
}

export function removeCachedEvent(queryClient: QueryClient, event: CalendarEvent): void {
  updateEventLists(queryClient, event.teamId, (events) =>
    events.filter(({ id }) => id !== event.id),
  );
  invalidateTeams(queryClient);
}

export function cacheRsvp(queryClient: QueryClient, storedRsvp: StoredRsvp): void {
  const { teamId, eventId, userId, isOwn, status } = storedRsvp;
  queryClient.setQueryData<Rsvp[]>(calendarKeys.rsvps(teamId, eventId), (rsvps) =>
    rsvps?.map((rsvp) => (rsvp.userId === userId ? { ...rsvp, status } : rsvp)),
  );
  if (isOwn) patchEvent(queryClient, teamId, eventId, { rsvpStatus: status });
  invalidateTeams(queryClient);
}

/** Sends a request only where a coach has the event's names on screen. */
export function cacheRsvpCounts(
  queryClient: QueryClient,
  teamId: string,
  { eventId, rsvpCounts }: RsvpsChangedFrame,
): void {
  patchEvent(queryClient, teamId, eventId, { rsvpCounts });
  void queryClient.invalidateQueries({ queryKey: calendarKeys.rsvps(teamId, eventId) });
}
