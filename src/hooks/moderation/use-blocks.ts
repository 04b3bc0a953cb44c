import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { BlockedUser } from '@/contracts/api.gen';
import { useVisibilityRefresh } from '@/hooks/moderation/use-visibility-refresh';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { removeFromFeeds } from '@/services/discover/discover-queries';

const BLOCKS_KEY = ['blocks'];

export type BlockTarget = Pick<BlockedUser, 'userId' | 'displayName'>;

export function useBlockedUsers(): UseQueryResult<BlockedUser[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: ({ signal }) =>
      fetchAllPages((query) => unwrap(api.GET('/me/blocks', { params: { query }, signal }))),
  });
}

/** `onBlocked` runs before the user's content is removed from the cache. */
export function useBlockUser(
  onBlocked?: () => void,
): UseMutationResult<unknown, Error, BlockTarget> {
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const refreshVisibility = useVisibilityRefresh();
  return useMutation({
    mutationFn: ({ userId: id }) =>
      unwrap(api.PUT('/me/blocks/{id}', { params: { path: { id } } })),
    onSuccess(_result, { userId, displayName }) {
      onBlocked?.();
      removeFromFeeds(queryClient, ({ ownerId }) => ownerId === userId);
      void queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
      refreshVisibility();
      showToast(`Blocked ${displayName}`);
    },
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, BlockTarget> {
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const refreshVisibility = useVisibilityRefresh();
  return useMutation({
    mutationFn: ({ userId: id }) =>
      unwrap(api.DELETE('/me/blocks/{id}', { params: { path: { id } } })),
    onSuccess(_result, { userId, displayName }) {
      queryClient.setQueryData<BlockedUser[]>(BLOCKS_KEY, (users) =>
        users?.filter((user) => user.userId !== userId),
      );
      refreshVisibility();
      showToast(`Unblocked ${displayName}`);
    },
  });
}
