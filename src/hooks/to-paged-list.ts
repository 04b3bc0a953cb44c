import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { PagedList } from '@/types/query-state';

async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage || query.isFetchingNextPage) return;
  // A list reports its end only once, so the request waits for a running refetch. With
  // `cancelRefetch: false`, a call during a fetch only joins that fetch.
  if (query.isFetching) await query.fetchNextPage({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** Combines the state of `query` with the `rows` that a hook derived from its pages. */
export function toPagedList<Row>(
  query: UseInfiniteQueryResult,
  rows: Row[] | undefined,
): PagedList<Row> {
  return {
    data: rows,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void loadNextPage(query),
  };
}
