import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { JoinRequest } from '@/contracts/api.gen';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useShowError } from '@/hooks/use-show-error';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

export function useJoinRequests(teamId: string): UseQueryResult<JoinRequest[]> {
  const { api } = useServices();
  const path = { id: teamId };
  return useQuery({
    queryKey: teamKeys.joinRequests(teamId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/teams/{id}/join-requests', { params: { path, query }, signal })),
      ),
  });
}

type JoinDecision = 'approve' | 'decline';

export function useDecideJoinRequest(
  teamId: string,
  request: JoinRequest,
): UseMutationResult<void, Error, JoinDecision> {
  const { api } = useServices();
  const showToast = useShowToast();
  const params = { path: { id: teamId, userId: request.userId } };
  return useMutation({
    async mutationFn(decision: JoinDecision) {
      if (decision === 'approve')
        await unwrap(api.POST('/teams/{id}/join-requests/{userId}/approve', { params }));
      else await unwrap(api.DELETE('/teams/{id}/join-requests/{userId}', { params }));
    },
    onSuccess: (_, decision) =>
      showToast(
        decision === 'approve' ? `${request.displayName} joined the team` : 'Request declined',
      ),
    onError: useShowError(),
    // Also after an error: another coach may have answered first.
    onSettled: useTeamCache().refreshTeams,
  });
}
