import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { DiscoverSummary } from '@/contracts/api.gen';
import type { FeedFilters } from '@/domain/discover/feed-filters';
import type { ItemList } from '@/hooks/library/use-item-list';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { createFeedQuery, discoverKeys } from '@/services/discover/discover-queries';

export function useFeed(filters: FeedFilters): ItemList<DiscoverSummary> {
  const { api } = useServices();
  const query = useInfiniteQuery(createFeedQuery(api, filters));
  const pages = query.data?.pages;

  return {
    data: useMemo(() => pages?.flatMap((page) => page.data), [pages]),
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      // A refetch may be running. Dropping the request then would end the scroll at this page.
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}

/** Refetches a stale feed whenever the calling screen is shown again. */
export function useFeedRefresh(): void {
  const { queryClient } = useServices();
  useRefetchOnFocus(
    useCallback(
      () =>
        queryClient.refetchQueries({ queryKey: discoverKeys.feeds, type: 'active', stale: true }),
      [queryClient],
    ),
  );
}
