import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Team } from '@/contracts/api.gen';
import { teamKeys } from '@/services/teams/team-keys';
import { useTeams } from '@/hooks/teams/use-teams';

/** The team that the user opened last, or else their first. */
export function useCurrentTeam(): Team | undefined {
  const { data: teams } = useTeams();
  // Kept in the query cache, which is persisted for each user and cleared at sign-out.
  const { data: teamId } = useQuery<string>({ queryKey: teamKeys.currentId, queryFn: skipToken });
  return teams?.find(({ id }) => id === teamId) ?? teams?.[0];
}

export function useSetCurrentTeam(): (teamId: string) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (teamId) => void queryClient.setQueryData(teamKeys.currentId, teamId),
    [queryClient],
  );
}
