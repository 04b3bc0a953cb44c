import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import { findCachedEvent } from '@/services/calendar/event-cache';
import { unwrap } from '@/services/api/unwrap';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';

/** Starts from the cached lists, so it keeps no copy of its own that could be older than theirs. */
export function useEvent(teamId: string, eventId: string): UseQueryResult<CalendarEvent> {
  const { api, queryClient } = useServices();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: calendarKeys.event(teamId, eventId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/events/{id}', { params: { path: { id: eventId } }, signal })),
    initialData: () => findCachedEvent(queryClient, teamId, eventId),
  });
}
