import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { isOnServer } from '@/domain/library/local-edit';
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

/**
 * Deletes the item and its local edits. An item that never synced needs no connection.
 * `onDeleted` runs even when the deletion has unmounted the caller.
 */
export function useDeleteItem(
  itemId: string,
  onDeleted?: () => void,
): UseMutationResult<void, Error, void> {
  const { api, deletionQueue, drafts, queryClient } = useServices();
  const localState = useLocalState(itemId);

  async function deleteItemOnServer(): Promise<void> {
    try {
      await unwrap(api.DELETE('/items/{id}', { params: { path: { id: itemId } } }));
    } catch (error) {
      if (!hasStatus(error, 404, 410)) throw error;
    }
  }

  return useMutation({
    async mutationFn() {
      if (isOnServer(localState)) await deleteItemOnServer();
      removeItemFromLists(queryClient, itemId);
      await drafts.discardLocalEdits(itemId);
      if (!isOnServer(localState) && localState?.write) deletionQueue.enqueueDeletion(itemId);
      invalidateItems(queryClient);
    },
    onSuccess: onDeleted,
  });
}
