import type { UseQueryOptions } from '@tanstack/react-query';

import type { CalendarEvent } from '@/contracts/api.gen';
import type { Api } from '@/services/api/create-api';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

/** Starts with 'teams', so it is refetched whenever an event or an item changes. */
export const PLANNED_EVENTS_KEY = ['teams', 'planned-events'];

/** The recent and coming events of all the user's teams that have a plan the user may read. */
export function createPlannedEventsQuery(api: Api): UseQueryOptions<CalendarEvent[]> {
  return {
    queryKey: PLANNED_EVENTS_KEY,
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/me/planned-events', { params: { query }, signal })),
      ),
  };
}
