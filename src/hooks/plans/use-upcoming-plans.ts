import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { CalendarEvent, Item } from '@/contracts/api.gen';
import { getEmbeddedChildren } from '@/domain/library/item-body';
import { listUpcomingEvents } from '@/domain/plans/plan-events';
import { getCachedItem } from '@/services/library/item-cache';
import { createItemQuery, itemKeys } from '@/services/library/item-queries';
import { createPlannedEventsQuery } from '@/services/plans/planned-events';

/** The planned events of the 7 days after the last fetch, which returning to the app repeats. */
export function useUpcomingEvents({
  isFetchEnabled,
}: {
  isFetchEnabled: boolean;
}): CalendarEvent[] {
  const { api } = useServices();
  const query = useQuery({ ...createPlannedEventsQuery(api), enabled: isFetchEnabled });
  return listUpcomingEvents(query.data ?? [], query.dataUpdatedAt);
}

function listChildren(results: UseQueryResult<Item>[]): Item[] {
  return results.flatMap(({ data }) => getEmbeddedChildren(data));
}

/** Keeps the plans of `events`, and their drills, in the persisted cache. */
export function useUpcomingPlanPrefetch(events: CalendarEvent[]): void {
  const { api, queryClient } = useServices();
  const planIds = new Set(events.flatMap(({ planId }) => planId ?? []));
  const children = useQueries({
    queries: [...planIds].map((planId) => createItemQuery(api, planId)),
    combine: listChildren,
  });

  // A drill opened from its plan reads a query of its own.
  useEffect(() => {
    for (const child of children) {
      const cachedUpdatedAt = getCachedItem(queryClient, child.id)?.updatedAt ?? '';
      if (cachedUpdatedAt < child.updatedAt) {
        queryClient.setQueryData(itemKeys.detail(child.id), child);
      }
    }
  }, [children, queryClient]);
}

/** Undefined unless the plan belongs to an event of the next 7 days and has been fetched ahead. */
export function useOfflineLabel(planId: string): string | undefined {
  const { api } = useServices();
  const isUpcoming = useUpcomingEvents({ isFetchEnabled: false }).some(
    (event) => event.planId === planId,
  );
  const { data: item } = useQuery({ ...createItemQuery(api, planId), enabled: false });
  if (!isUpcoming || item?.itemType !== 'plan') return undefined;
  return item.clips.length > 0 ? 'Available offline, except\u00a0video' : 'Available offline';
}
