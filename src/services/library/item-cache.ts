import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Item, SourceClip } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';
import { mapPages } from '@/services/api/pages';
import { itemKeys, type ItemPages } from '@/services/library/item-queries';
import { teamKeys } from '@/services/teams/team-keys';

export function getCachedItem(queryClient: QueryClient, itemId: string): Item | undefined {
  return queryClient.getQueryData<Item>(itemKeys.detail(itemId));
}

export function isDrawingOrPlan({ itemType }: Pick<Item, 'itemType'>): boolean {
  return itemType === 'drawing' || itemType === 'plan';
}

/** Clips and playlists do not count: a downloaded playlist needs them offline for any time. */
export function isDrawingOrPlanQuery({
  queryKey,
  state,
}: {
  queryKey: QueryKey;
  state: { data: unknown };
}): boolean {
  return partialMatchKey(queryKey, itemKeys.details) && isDrawingOrPlan(state.data as Item);
}

/** Team queries are included because the Hub and the calendar embed item summaries. */
export function invalidateItems(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: itemKeys.all });
  void queryClient.invalidateQueries({ queryKey: teamKeys.all });
}

/** Shows a stored item in the cached lists at once, so that it stays visible until they refetch. */
export function cacheItem(queryClient: QueryClient, item: Item, isOwnItem: boolean): void {
  const summary = summarizeItem(item);
  // A response that is still in flight predates this version.
  void queryClient.cancelQueries({ queryKey: itemKeys.all });
  queryClient.setQueryData(itemKeys.detail(item.id), item);
  queryClient.setQueriesData<ItemPages>({ queryKey: itemKeys.lists }, (list) =>
    mapPages(list, (items) =>
      items.map((listedItem) => (listedItem.id === item.id ? summary : listedItem)),
    ),
  );
  if (isOwnItem) {
    queryClient.setQueryData<ItemPages>(itemKeys.list(undefined, {}), (list) =>
      mapPages(list, (items, pageIndex) => [
        ...(pageIndex === 0 ? [summary] : []),
        ...items.filter(({ id }) => id !== item.id),
      ]),
    );
  }
  if (isOwnItem && item.itemType === 'clip' && item.sourceVideoId) {
    queryClient.setQueryData<SourceClip[]>(
      itemKeys.sourceClips(item.sourceVideoId),
      (clips = []) => [item, ...clips.filter(({ id }) => id !== item.id)],
    );
  }
  invalidateItems(queryClient);
}

export function removeItemFromLists(queryClient: QueryClient, itemId: string): void {
  queryClient.setQueriesData<SourceClip[]>({ queryKey: itemKeys.sourceClipLists }, (clips) =>
    clips?.filter(({ id }) => id !== itemId),
  );
  queryClient.setQueriesData<ItemPages>({ queryKey: itemKeys.lists }, (list) =>
    mapPages(list, (items) => items.filter(({ id }) => id !== itemId)),
  );
}
