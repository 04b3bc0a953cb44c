import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Item } from '@/contracts/api.gen';
import { isUnavailableError } from '@/services/api/api-error';
import { unwrap } from '@/services/api/unwrap';
import { cacheSavedItemId } from '@/services/discover/discover-queries';
import { cacheItem, invalidateItems } from '@/services/library/item-cache';

/** Takes a published item's id and resolves to the user's copy, which is created only once. */
export function useSaveCopy(): UseMutationResult<Item, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => unwrap(api.POST('/discover/{id}/save', { params: { path: { id } } })),
    onSuccess(copy, itemId) {
      cacheSavedItemId(queryClient, itemId, copy.id);
      cacheItem(queryClient, copy, true);
    },
    onError(error) {
      if (isUnavailableError(error)) invalidateItems(queryClient);
    },
  });
}
