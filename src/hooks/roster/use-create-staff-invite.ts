import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { StaffInvite } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

export function useCreateStaffInvite(teamId: string): UseMutationResult<StaffInvite, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/teams/{id}/staff-invites', { params: { path: { id: teamId } } })),
  });
}
