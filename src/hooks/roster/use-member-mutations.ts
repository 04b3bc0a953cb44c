import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Membership, UpdateMemberBodyInput } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

const MEMBER_PATH = '/teams/{id}/members/{userId}';

export function useUpdateMember({
  teamId,
  userId,
}: Membership): UseMutationResult<Membership, Error, UpdateMemberBodyInput> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (body: UpdateMemberBodyInput) =>
      unwrap(api.PATCH(MEMBER_PATH, { params: { path: { id: teamId, userId } }, body })),
    onSuccess(updatedMember) {
      queryClient.setQueryData<Membership[]>(teamKeys.members(teamId), (members) =>
        members?.map((member) => (member.userId === userId ? updatedMember : member)),
      );
      void refreshTeams();
      showToast(`${updatedMember.displayName} updated`);
    },
  });
}

export function useRemoveMember(): UseMutationResult<unknown, Error, Membership> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ teamId, userId }: Membership) =>
      unwrap(api.DELETE(MEMBER_PATH, { params: { path: { id: teamId, userId } } })),
    onSuccess(_, { teamId, userId, displayName }) {
      queryClient.setQueryData<Membership[]>(teamKeys.members(teamId), (members) =>
        members?.filter((member) => member.userId !== userId),
      );
      void refreshTeams();
      showToast(`${displayName} removed`);
    },
  });
}
