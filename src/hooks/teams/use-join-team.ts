import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { PendingJoin, Team } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';

export function useJoinTeam(): UseMutationResult<Team | PendingJoin, Error, string> {
  const { api } = useServices();
  const { storeTeam, refreshTeams } = useTeamCache();
  return useMutation({
    mutationFn: (code: string) => unwrap(api.POST('/teams/join', { body: { code } })),
    onSuccess(result) {
      if ('id' in result) storeTeam(result);
      else void refreshTeams();
    },
  });
}
