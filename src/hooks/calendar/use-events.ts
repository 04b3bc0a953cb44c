import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { DAYS_PER_WEEK, getMonth, shiftMonth } from '@/domain/calendar/months';
import { shiftDay, toLocalTime } from '@/domain/calendar/wall-clock';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import type { Api } from '@/services/api/create-api';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

const RECENT_MONTH_COUNT = 3;
const PREFETCH_STALE_TIME_MS = 5 * 60_000;

/**
 * One cached list holds the last few months and everything to come, so that the season opens
 * offline and a change of month sends no request. An earlier `month` is a query of its own.
 */
function createEventsQuery(
  api: Api,
  teamId: string,
  month?: string,
): UseQueryOptions<CalendarEvent[]> {
  const firstRecentMonth = shiftMonth(getMonth(toLocalTime(new Date())), -RECENT_MONTH_COUNT);
  const isRecent = month === undefined || month >= firstRecentMonth;
  // The first and last week of a month include days of its neighbours.
  const range = {
    from: shiftDay(`${isRecent ? firstRecentMonth : month}-01`, -DAYS_PER_WEEK),
    to: isRecent ? undefined : shiftDay(`${shiftMonth(month, 1)}-01`, DAYS_PER_WEEK),
  };
  return {
    queryKey: isRecent ? calendarKeys.recent(teamId) : calendarKeys.month(teamId, month),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => {
        const params = { path: { id: teamId }, query: { ...page, ...range } };
        return unwrap(api.GET('/teams/{id}/events', { params, signal }));
      }),
  };
}

/** Events in order of start, including at least those of `month`, or else those to come. */
export function useEvents(teamId: string, month?: string): UseQueryResult<CalendarEvent[]> {
  return useQuery(createEventsQuery(useServices().api, teamId, month));
}

/** Stores the calendar for offline use before its tab is first opened. */
export function useEventsPrefetch(teamId: string): void {
  const { api, queryClient } = useServices();
  useEffect(() => {
    const query = createEventsQuery(api, teamId);
    void queryClient.prefetchQuery({ ...query, staleTime: PREFETCH_STALE_TIME_MS });
  }, [api, queryClient, teamId]);
}
