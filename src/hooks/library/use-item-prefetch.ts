import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { ItemSummary } from '@/contracts/api.gen';
import { getCachedItem } from '@/services/library/item-cache';
import { createItemQuery } from '@/services/library/item-queries';

/** Caches the listed drawings and plans one at a time, so that they later open with no signal. */
export function useItemPrefetch(items: ItemSummary[] | undefined): void {
  const { api, queryClient } = useServices();

  useEffect(() => {
    let isCancelled = false;
    async function prefetchItems(): Promise<void> {
      for (const { id, itemType, updatedAt } of items ?? []) {
        if (isCancelled) return;
        const isUsableOffline = itemType === 'drawing' || itemType === 'plan';
        if (isUsableOffline && getCachedItem(queryClient, id)?.updatedAt !== updatedAt) {
          await queryClient.prefetchQuery(createItemQuery(api, id));
        }
      }
    }
    void prefetchItems();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, items]);
}
