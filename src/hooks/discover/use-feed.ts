import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { DiscoverSummary } from '@/contracts/api.gen';
import type { FeedFilters } from '@/domain/discover/feed-filters';
import { toPagedList } from '@/hooks/to-paged-list';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { flattenPages } from '@/services/api/pages';
import { createFeedQuery, discoverKeys } from '@/services/discover/discover-queries';
import type { PagedList } from '@/types/query-state';

export function useFeed(filters: FeedFilters): PagedList<DiscoverSummary> {
  const { api } = useServices();
  const query = useInfiniteQuery(createFeedQuery(api, filters));
  const items = useMemo(() => flattenPages(query.data), [query.data]);

  return toPagedList(query, items);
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
