import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useServices } from '@/context/services-context';
import type { Sport } from '@/contracts/api.gen';
import { listPlanChoices, type PlanChoice } from '@/domain/discover/plan-choices';
import { useItemList } from '@/hooks/library/use-item-list';
import { createPlannedEventsQuery } from '@/services/plans/planned-events';
import type { PagedList } from '@/types/query-state';

/** The plans of `sport` in My Library and in the library of `teamId` that the user may edit. */
export function usePlanChoices(sport: Sport, teamId: string | undefined): PagedList<PlanChoice> {
  const { api } = useServices();
  const filters = { itemType: 'plan', sport } as const;
  const ownList = useItemList({ filters });
  const teamList = useItemList({ teamId, filters });
  const { data: events, isLoading: areEventsLoading } = useQuery(createPlannedEventsQuery(api));
  const [openedAtMs] = useState(Date.now);
  // One tap edits a plan, so the cards must not move under the finger as the responses arrive.
  const isOrderPending =
    areEventsLoading || (!teamList.data && teamList.fetchStatus === 'fetching');

  const data = useMemo(
    () =>
      ownList.data && !isOrderPending
        ? listPlanChoices([...ownList.data, ...(teamList.data ?? [])], events ?? [], openedAtMs)
        : undefined,
    [ownList.data, teamList.data, events, openedAtMs, isOrderPending],
  );

  return {
    ...ownList,
    data,
    refetch: () => Promise.all([ownList.refetch(), teamList.refetch()]),
    loadMore() {
      ownList.loadMore();
      if (teamId) teamList.loadMore();
    },
  };
}
