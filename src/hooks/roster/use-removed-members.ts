import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { RemovedMember } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useShowError } from '@/hooks/use-show-error';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

export function useRemovedMembers(teamId: string): UseQueryResult<RemovedMember[]> {
  const { api } = useServices();
  const path = { id: teamId };
  return useQuery({
    queryKey: teamKeys.removedMembers(teamId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/teams/{id}/removed-members', { params: { path, query }, signal })),
      ),
  });
}

export function useAllowRemovedMember(
  teamId: string,
): UseMutationResult<unknown, Error, RemovedMember> {
  const { api } = useServices();
  const { refreshTeams } = useTeamCache();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ userId }: RemovedMember) =>
      unwrap(
        api.DELETE('/teams/{id}/removed-members/{userId}', {
          params: { path: { id: teamId, userId } },
        }),
      ),
    onSuccess(_, { displayName }) {
      showToast(`${displayName} can join again with a code`);
      return refreshTeams();
    },
    onError: useShowError(),
  });
}
