import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { PendingJoin } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useShowError } from '@/hooks/use-show-error';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { teamKeys } from '@/services/teams/team-keys';

const POLL_INTERVAL_MS = 15_000;

/** The user's unanswered requests to join. Polls while there is one, so an approved team appears. */
export function usePendingJoins(): PendingJoin[] {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { data = [] } = useQuery<PendingJoin[]>({
    queryKey: teamKeys.pendingJoins,
    async queryFn({ signal }) {
      const previousCount =
        queryClient.getQueryData<PendingJoin[]>(teamKeys.pendingJoins)?.length ?? 0;
      const requests = await fetchAllPages((query) =>
        unwrap(api.GET('/me/join-requests', { params: { query }, signal })),
      );
      if (requests.length < previousCount)
        await queryClient.invalidateQueries({ queryKey: teamKeys.list });
      return requests;
    },
    refetchInterval: ({ state }) => (state.data?.length ? POLL_INTERVAL_MS : false),
  });
  return data;
}

export function useWithdrawJoinRequest(): UseMutationResult<unknown, Error, PendingJoin> {
  const { api } = useServices();
  const { id: userId } = useCurrentUser();
  return useMutation({
    mutationFn: ({ teamId }: PendingJoin) =>
      unwrap(
        api.DELETE('/teams/{id}/join-requests/{userId}', {
          params: { path: { id: teamId, userId } },
        }),
      ),
    onError: useShowError(),
    onSettled: useTeamCache().refreshTeams,
  });
}
