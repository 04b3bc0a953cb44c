import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { ItemSummary } from '@/contracts/api.gen';
import { getCachedItem, isDrawingOrPlan } from '@/services/library/item-cache';
import { createItemQuery } from '@/services/library/item-queries';

/** Caches the listed drawings and plans one at a time, so that they later open with no signal. */
export function useItemPrefetch(items: ItemSummary[] | undefined): void {
  const { api, queryClient } = useServices();

  useEffect(() => {
    let isCancelled = false;
    async function prefetchItems(): Promise<void> {
      for (const item of items ?? []) {
        if (isCancelled) return;
        if (
          isDrawingOrPlan(item) &&
          getCachedItem(queryClient, item.id)?.updatedAt !== item.updatedAt
        ) {
          await queryClient.prefetchQuery(createItemQuery(api, item.id));
        }
      }
    }
    void prefetchItems();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, items]);
}
