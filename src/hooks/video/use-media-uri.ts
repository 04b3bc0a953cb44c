import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/services-context';

interface MediaUri {
  query: UseQueryResult<string>;
  /** Requests a new signed URL. Call it when the player reports an error, as it does on expiry. */
  renewUri(): void;
}

/** The URI to play or show for a storage key. It changes only on `renewUri`, never under a player. */
export function useMediaUri(key: string | null | undefined): MediaUri {
  const { mediaSources } = useServices();
  const query = useQuery({
    queryKey: ['media-uri', key],
    queryFn: key ? () => mediaSources.getUri(key) : skipToken,
    // A local file is available offline, and no URI outlives the screen that uses it.
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    meta: { isTransient: true },
  });
  const { refetch } = query;

  const renewUri = useCallback(() => {
    if (!key) return;
    mediaSources.invalidateUrl(key);
    void refetch();
  }, [key, mediaSources, refetch]);

  return { query, renewUri };
}
