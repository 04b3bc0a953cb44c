import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Membership } from '@/contracts/api.gen';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

export function useMembers(teamId: string): UseQueryResult<Membership[]> {
  const { api } = useServices();
  const path = { id: teamId };
  return useQuery({
    queryKey: teamKeys.members(teamId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/teams/{id}/members', { params: { path, query }, signal })),
      ),
  });
}
