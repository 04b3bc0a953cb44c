import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { DiscoverItem } from '@/contracts/api.gen';
import { isUnavailableError } from '@/services/api/api-error';
import { createPublishedItemQuery, removeFromFeeds } from '@/services/discover/discover-queries';

export function usePublishedItem(itemId: string): UseQueryResult<DiscoverItem> {
  const { api, queryClient } = useServices();
  const query = useQuery(createPublishedItemQuery(api, itemId));
  const isUnavailable = isUnavailableError(query.error);

  useEffect(() => {
    if (isUnavailable) removeFromFeeds(queryClient, ({ id }) => id === itemId);
  }, [isUnavailable, queryClient, itemId]);

  return query;
}
