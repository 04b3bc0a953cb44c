import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters, useServices } from '@/context/services-context';
import type { Team } from '@/contracts/api.gen';
import type { TeamForm } from '@/domain/teams/team-forms';
import { getDeviceTimeZone } from '@/domain/teams/time-zones';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';

export function useCreateTeam(): UseMutationResult<Team, Error, TeamForm> {
  const { api } = useServices();
  // One id for the life of the form, so that a retry after a timeout creates no duplicate.
  const [id] = useState(useAdapters().createUuid);
  return useMutation({
    mutationFn: (form: TeamForm) =>
      unwrap(api.POST('/teams', { body: { ...form, id, timeZone: getDeviceTimeZone() } })),
    onSuccess: useTeamCache().storeTeam,
  });
}
