import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Item } from '@/contracts/api.gen';
import { useLocalState } from '@/hooks/library/use-local-states';
import { hasStatus } from '@/services/api/api-error';
import { unwrap } from '@/services/api/unwrap';
import { cacheItem, invalidateItems, removeItemFromLists } from '@/services/library/item-cache';

export function useDuplicateItem(itemId: string): UseMutationResult<Item, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/items/{id}/duplicate', { params: { path: { id: itemId } } })),
    onSuccess: (copy) => cacheItem(queryClient, copy, true),
  });
}

/** Deletes the item and its local edits. An item that never synced needs no connection. */
export function useDeleteItem(itemId: string): UseMutationResult<void, Error, void> {
  const { api, drafts, queryClient } = useServices();
  const isLocalOnly = useLocalState(itemId)?.edit.baseUpdatedAt === null;

  async function deleteOnServer(): Promise<void> {
    try {
      await unwrap(api.DELETE('/items/{id}', { params: { path: { id: itemId } } }));
    } catch (error) {
      if (!hasStatus(error, 404, 410)) throw error;
    }
  }

  return useMutation({
    async mutationFn() {
      if (!isLocalOnly) await deleteOnServer();
      removeItemFromLists(queryClient, itemId);
      await drafts.discardAll(itemId);
      invalidateItems(queryClient);
    },
  });
}
