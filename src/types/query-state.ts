import type { FetchStatus } from '@tanstack/react-query';

/** The part of a React Query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}
