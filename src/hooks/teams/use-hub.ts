import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Hub } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { isUnavailableError } from '@/services/api/api-error';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

/** Also keeps the list of teams current, from which every tab reads the team and the user's role. */
export function useHub(teamId: string): UseQueryResult<Hub> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { updateListedTeam } = useTeamCache();
  return useQuery({
    queryKey: teamKeys.hub(teamId),
    async queryFn({ signal }) {
      try {
        const hub = await unwrap(
          api.GET('/teams/{id}/hub', { params: { path: { id: teamId } }, signal }),
        );
        updateListedTeam(hub.team);
        return hub;
      } catch (error) {
        if (isUnavailableError(error))
          void queryClient.invalidateQueries({ queryKey: teamKeys.list });
        throw error;
      }
    },
  });
}
