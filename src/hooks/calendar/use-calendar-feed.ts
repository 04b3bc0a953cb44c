import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { unwrap } from '@/services/api/unwrap';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';

/** The request is idempotent. The URL is a secret, so it stays out of the stored cache. */
export function useCalendarFeed(teamId: string): UseQueryResult<{ url: string }> {
  const { api } = useServices();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['calendar-feed', teamId],
    queryFn: ({ signal }) =>
      unwrap(api.POST('/teams/{id}/calendar-feed', { params: { path: { id: teamId } }, signal })),
  });
}
