import { type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * A value stored in the query cache, which is persisted for each user and cleared at sign-out.
 * `queryKey` must be a constant.
 */
export function usePreference<Value>(queryKey: QueryKey): Value | undefined {
  return useQuery<Value>({ queryKey, queryFn: skipToken }).data;
}

export function useSetPreference<Value>(queryKey: QueryKey): (value: Value) => void {
  const queryClient = useQueryClient();
  return useCallback(
    (value) => void queryClient.setQueryData(queryKey, value),
    [queryClient, queryKey],
  );
}
