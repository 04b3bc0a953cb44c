import type {
  QueryClient,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';

import type { DiscoverItem, DiscoverPage, DiscoverSummary } from '@/contracts/api.gen';
import type { FeedFilters } from '@/domain/discover/feed-filters';
import type { Api } from '@/services/api/create-api';
import { CURSOR_PAGINATION, type Pages, mapPages } from '@/services/api/pages';
import { unwrap } from '@/services/api/unwrap';
import { itemKeys } from '@/services/library/item-queries';
import { LONG_LIST_QUERY, TRANSIENT_QUERY } from '@/services/storage/query-cache';

/** Returning from an item's screen within this time does not reorder the feed. */
const FEED_STALE_TIME_MS = 60_000;
/** A few screens of cards. Each entry carries the shapes of its picture. */
const FEED_PAGE_SIZE = 20;

type FeedPages = Pages<DiscoverSummary>;

/** Prefixed with `itemKeys.all`, so that publishing, saving and deleting refetch them. */
export const discoverKeys = {
  feeds: [...itemKeys.all, 'feed'],
  feed: (filters: FeedFilters) => [...itemKeys.all, 'feed', filters],
  detail: (itemId: string) => [...itemKeys.all, 'published', itemId],
};

export function createFeedQuery(
  api: Api,
  filters: FeedFilters,
): UseInfiniteQueryOptions<DiscoverPage, Error, FeedPages, QueryKey, string | null> {
  return {
    ...(filters.search ? TRANSIENT_QUERY : LONG_LIST_QUERY),
    queryKey: discoverKeys.feed(filters),
    staleTime: FEED_STALE_TIME_MS,
    ...CURSOR_PAGINATION,
    queryFn({ pageParam, signal }) {
      const query = { ...filters, limit: FEED_PAGE_SIZE, cursor: pageParam ?? undefined };
      return unwrap(api.GET('/discover', { params: { query }, signal }));
    },
  };
}

export function createPublishedItemQuery(api: Api, itemId: string): UseQueryOptions<DiscoverItem> {
  return {
    queryKey: discoverKeys.detail(itemId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/discover/{id}', { params: { path: { id: itemId } }, signal })),
  };
}

export function removeFromFeeds(
  queryClient: QueryClient,
  isRemoved: (item: DiscoverSummary) => boolean,
): void {
  queryClient.setQueriesData<FeedPages>({ queryKey: discoverKeys.feeds }, (feed) =>
    mapPages(feed, (items) => items.filter((item) => !isRemoved(item))),
  );
}

/** Marks the item as saved without waiting for the refetch, which updates the save count. */
export function cacheSavedItemId(
  queryClient: QueryClient,
  itemId: string,
  savedItemId: string,
): void {
  queryClient.setQueryData<DiscoverItem>(
    discoverKeys.detail(itemId),
    (item) => item && { ...item, publication: { ...item.publication, savedItemId } },
  );
}
