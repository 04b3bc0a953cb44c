import { useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or RefreshControl. Background refetches do not show its spinner. */
export function usePullToRefresh(refreshData?: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch is paused, and its promise stays pending until the network returns.
  const isOnline = useIsOnline();
  return {
    refreshing: isRefreshing && isOnline,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshData?.().finally(() => setIsRefreshing(false));
    },
  };
}
