import type { FetchStatus } from '@tanstack/react-query';

/** The part of a React Query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

/** A list that loads page by page. */
export interface PagedList<Row> extends QueryState<Row[]> {
  refetch: () => Promise<unknown>;
  loadMore: () => void;
  isLoadingMore: boolean;
}
