import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { TeamSummary } from '@/contracts/api.gen';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

/** Many screens read the list, and opening each of them should not refetch it. */
const STALE_TIME_MS = 10_000;

export function useTeams(): UseQueryResult<TeamSummary[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamKeys.list,
    queryFn: ({ signal }) =>
      fetchAllPages((query) => unwrap(api.GET('/teams', { params: { query }, signal }))),
    staleTime: STALE_TIME_MS,
  });
}
