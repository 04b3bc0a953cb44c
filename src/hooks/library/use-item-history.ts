import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Item, Revision } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { unwrap } from '@/services/api/unwrap';
import { cacheItem } from '@/services/library/item-cache';
import { itemKeys } from '@/services/library/item-queries';

export function useRevisions(itemId: string): UseQueryResult<Revision[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: itemKeys.revisions(itemId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/{id}/revisions', { params: { path: { id: itemId } }, signal })),
    select: (page) => page.data,
  });
}

/** Takes a revision id. Local edits are discarded, since they would hide the restored version. */
export function useRestoreRevision(itemId: string): UseMutationResult<Item, Error, string> {
  const { api, drafts, queryClient } = useServices();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (revisionId) =>
      unwrap(
        api.POST('/items/{id}/revisions/{revisionId}/restore', {
          params: { path: { id: itemId, revisionId } },
        }),
      ),
    async onSuccess(item) {
      cacheItem(queryClient, item, item.ownerId === user.id);
      await drafts.discardAll(itemId);
    },
  });
}
