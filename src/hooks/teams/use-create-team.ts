import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Team } from '@/contracts/api.gen';
import type { TeamForm } from '@/domain/teams/team-forms';
import { getDeviceTimeZone } from '@/domain/teams/time-zones';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';

export function useCreateTeam(): UseMutationResult<Team, Error, TeamForm> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (form: TeamForm) =>
      unwrap(api.POST('/teams', { body: { ...form, timeZone: getDeviceTimeZone() } })),
    onSuccess: useTeamCache().storeTeam,
  });
}
