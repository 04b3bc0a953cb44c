import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Hub } from '@/contracts/api.gen';
import { teamKeys } from '@/hooks/teams/team-keys';
import { unwrap } from '@/services/api/unwrap';

export function useHub(teamId: string): UseQueryResult<Hub> {
  const { api } = useServices();
  return useQuery({
    queryKey: teamKeys.hub(teamId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/teams/{id}/hub', { params: { path: { id: teamId } }, signal })),
  });
}
