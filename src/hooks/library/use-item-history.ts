import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { Item, Revision } from '@/contracts/api.gen';
import { getChildIds } from '@/domain/library/item-body';
import { attachChildren, buildLocalItem } from '@/domain/library/local-item';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useItemChildren } from '@/hooks/library/use-item-children';
import { unwrap } from '@/services/api/unwrap';
import { cacheItem } from '@/services/library/item-cache';
import { itemKeys } from '@/services/library/item-queries';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';
import type { QueryState } from '@/types/query-state';

export function useRevisions(itemId: string): UseQueryResult<Revision[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: itemKeys.revisions(itemId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/{id}/revisions', { params: { path: { id: itemId } }, signal })),
    select: (page) => page.data,
  });
}

/** `item` as it was at `revision`, with today's version of the drills and clips it referred to. */
export function useRevisionItem(item: Item, revision: Revision): QueryState<Item> {
  const { api } = useServices();
  const user = useCurrentUser();
  const path = { id: item.id, revisionId: revision.id };
  const {
    data: body,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    ...TRANSIENT_QUERY,
    staleTime: Infinity,
    queryKey: itemKeys.revision(revision.id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/{id}/revisions/{revisionId}', { params: { path }, signal })),
  });
  const children = useItemChildren(item.id, body ? getChildIds(body) : []);
  const data = useMemo(() => {
    if (!body) return undefined;
    const edit = { id: item.id, body, baseUpdatedAt: null, editedAt: revision.editedAt };
    return attachChildren(buildLocalItem(edit, user, item), children);
  }, [body, children, item, revision, user]);
  return { data, error, fetchStatus, refetch };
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
      await drafts.discardLocalEdits(itemId);
    },
  });
}
