import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { StaffInvite } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useShowError } from '@/hooks/use-show-error';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

export function useStaffInvites(teamId: string): UseQueryResult<StaffInvite[]> {
  const { api } = useServices();
  const path = { id: teamId };
  return useQuery({
    queryKey: teamKeys.staffInvites(teamId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/teams/{id}/staff-invites', { params: { path, query }, signal })),
      ),
  });
}

export function useCreateStaffInvite(teamId: string): UseMutationResult<StaffInvite, Error, void> {
  const { api } = useServices();
  const { refreshTeams } = useTeamCache();
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/teams/{id}/staff-invites', { params: { path: { id: teamId } } })),
    onSuccess: refreshTeams,
  });
}

export function useRevokeStaffInvite(teamId: string): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (code: string) =>
      unwrap(
        api.DELETE('/teams/{id}/staff-invites/{code}', { params: { path: { id: teamId, code } } }),
      ),
    onSuccess(_, code) {
      showToast(`${code} no longer works`);
      return refreshTeams();
    },
    onError: useShowError(),
  });
}
