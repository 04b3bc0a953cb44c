import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Membership, Team, UpdateTeamBodyInput } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';

export function useUpdateTeam({ id }: Team): UseMutationResult<Team, Error, UpdateTeamBodyInput> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: UpdateTeamBodyInput) =>
      unwrap(api.PATCH('/teams/{id}', { params: { path: { id } }, body })),
    onSuccess: useTeamCache().storeTeam,
  });
}

export function useReplaceInviteCode({ id }: Team): UseMutationResult<Team, Error, void> {
  const { api } = useServices();
  const { storeTeam } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/teams/{id}/invite-code', { params: { path: { id } } })),
    onSuccess(team) {
      storeTeam(team);
      showToast(`The new code is ${team.inviteCode}`);
    },
  });
}

export function useTransferTeam({ id }: Team): UseMutationResult<Team, Error, Membership> {
  const { api } = useServices();
  const { storeTeam } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ userId }: Membership) =>
      unwrap(api.POST('/teams/{id}/transfer', { params: { path: { id } }, body: { userId } })),
    onSuccess(team, newOwner) {
      storeTeam(team);
      showToast(`${newOwner.displayName} now owns ${team.name}`);
    },
  });
}

export function useLeaveTeam(
  { id, name }: Team,
  onLeft: () => void,
): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  const { id: userId } = useCurrentUser();
  const { removeTeam } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () =>
      unwrap(api.DELETE('/teams/{id}/members/{userId}', { params: { path: { id, userId } } })),
    onSuccess() {
      onLeft();
      removeTeam(id);
      showToast(`You left ${name}`);
    },
  });
}

export function useDeleteTeam(
  { id, name }: Team,
  onDeleted?: () => void,
): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  const { removeTeam } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/teams/{id}', { params: { path: { id } } })),
    onSuccess() {
      onDeleted?.();
      removeTeam(id);
      showToast(`${name} deleted`);
    },
  });
}
