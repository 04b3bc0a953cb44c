import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { ItemSummary } from '@/contracts/api.gen';
import { type ItemFilters, matchesFilters } from '@/domain/library/item-filters';
import { useItemPrefetch } from '@/hooks/library/use-item-prefetch';
import { useLocalSummaries } from '@/hooks/library/use-local-summaries';
import { toPagedList } from '@/hooks/to-paged-list';
import { flattenPages } from '@/services/api/pages';
import { createItemListQuery } from '@/services/library/item-queries';
import type { PagedList } from '@/types/query-state';

export interface ItemListOptions {
  /** The team whose library to list. Without one, the list is My Library. */
  teamId?: string;
  filters?: ItemFilters;
  /** Leaves out drafts that were never saved, to which nothing may refer yet. */
  isSavedOnly?: boolean;
}

const NO_FILTERS: ItemFilters = {};

/** Either list may hold more pages. `preferredItems` takes precedence for an item in both. */
function mergeSummaries(
  preferredItems: ItemSummary[] | undefined,
  otherItems: ItemSummary[] | undefined,
): ItemSummary[] | undefined {
  if (!preferredItems || !otherItems) return preferredItems ?? otherItems;
  const preferredIds = new Set(preferredItems.map(({ id }) => id));
  return [...preferredItems, ...otherItems.filter(({ id }) => !preferredIds.has(id))];
}

/** A library, newest first, with local edits replacing the server's entries. */
export function useItemList({
  teamId,
  filters = NO_FILTERS,
  isSavedOnly = false,
}: ItemListOptions = {}): PagedList<ItemSummary> {
  const { api, deletionQueue } = useServices();
  const deletions = useStore(deletionQueue.deletions);
  const { itemType, kind, sport, tag } = filters;
  const search = filters.search?.trim() || undefined;
  const activeFilters = useMemo(
    () => ({ itemType, kind, sport, tag, search }),
    [itemType, kind, sport, tag, search],
  );
  const query = useInfiniteQuery(createItemListQuery(api, teamId, activeFilters));
  const { data: unfilteredPages } = useInfiniteQuery({
    ...createItemListQuery(api, teamId, NO_FILTERS),
    enabled: false,
  });
  const localSummaries = useLocalSummaries(isSavedOnly);
  useItemPrefetch(unfilteredPages?.pages[0]?.data);
  const isPaused = query.fetchStatus === 'paused';
  const isAwaitingResponse = query.isPending && !isPaused;

  const data = useMemo(() => {
    const isMatch = (item: ItemSummary): boolean => matchesFilters(item, activeFilters);
    // Until the server answers a filter, and offline, the cached library is filtered here.
    const fetchedItems = flattenPages(query.data);
    const listedItems =
      fetchedItems && !isPaused
        ? fetchedItems
        : mergeSummaries(flattenPages(unfilteredPages)?.filter(isMatch), fetchedItems);

    const items = teamId
      ? listedItems?.map((item) => localSummaries.get(item.id) ?? item)
      : [
          ...[...localSummaries.values()].filter(isMatch),
          ...(listedItems ?? []).filter(({ id }) => !localSummaries.has(id) && !deletions[id]),
        ];
    // An empty list means "no results" only when it is known to be complete.
    return items?.length === 0 && (!listedItems || isAwaitingResponse) ? undefined : items;
  }, [
    query.data,
    unfilteredPages,
    localSummaries,
    deletions,
    activeFilters,
    teamId,
    isPaused,
    isAwaitingResponse,
  ]);

  return toPagedList(query, data);
}
