import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { Sport } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { useItemPrefetch } from '@/hooks/library/use-item-prefetch';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useIsOnline } from '@/hooks/use-is-online';
import { createItemListQuery } from '@/services/library/item-queries';
import { PERSISTED_PAGE_COUNT } from '@/services/storage/query-cache';

const PREFETCH_STALE_TIME_MS = 3_600_000;

function DrillListPrefetch({ teamId, sport }: { teamId?: string; sport: Sport }): null {
  const { api, queryClient } = useServices();
  const isOnline = useIsOnline();
  // Disabled, since an active query would refetch all of its pages after every save.
  const { data } = useInfiniteQuery({
    ...createItemListQuery(api, teamId, { itemType: 'drawing', sport }),
    enabled: false,
  });
  useItemPrefetch(data?.pages[0]?.data);

  useEffect(() => {
    if (!isOnline) return;
    void queryClient.prefetchInfiniteQuery({
      ...createItemListQuery(api, teamId, { itemType: 'drawing', sport }),
      pages: PERSISTED_PAGE_COUNT,
      staleTime: PREFETCH_STALE_TIME_MS,
    });
  }, [api, queryClient, teamId, sport, isOnline]);
  return null;
}

/** Fetches the drill picker's lists ahead, so that a coach can plan offline. Renders nothing. */
export function DrillPrefetch(): ReactNode {
  const team = useCurrentTeam();
  if (!team || !isTeamCoach(team)) return null;
  return (
    <>
      <DrillListPrefetch sport={team.sport} />
      <DrillListPrefetch sport={team.sport} teamId={team.id} />
    </>
  );
}
