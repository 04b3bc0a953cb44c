import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { findPreviousPractice } from '@/domain/plans/plan-events';
import { useLocalStates } from '@/hooks/library/use-local-states';
import { createItemQuery } from '@/services/library/item-queries';
import { createPlannedEventsQuery } from '@/services/plans/planned-events';
import { listRecords } from '@/services/storage/record-store';

interface EventPlanning {
  /** A plan made for the event on this phone, which the server has not linked yet. */
  pendingPlan: { id: string; title: string | undefined; isDraft: boolean } | undefined;
  /** The plan of the team's last practice before the event. */
  previousPlan: { id: string; title: string } | undefined;
}

export function useEventPlanning(event: CalendarEvent): EventPlanning {
  const { api, planLinks } = useServices();
  const localStates = useLocalStates();
  const { data: events = [] } = useQuery(createPlannedEventsQuery(api));
  const link = listRecords(useStore(planLinks.links)).find(
    ({ id, event: { id: eventId }, isPlanStored }) =>
      eventId === event.id && (isPlanStored || localStates.has(id)),
  );
  const localState = link && localStates.get(link.id);
  const { planId, planTitle } = findPreviousPractice(events, event) ?? {};
  // Fetched ahead, so that starting from it also works after the signal is lost.
  useQuery({ ...createItemQuery(api, planId ?? ''), enabled: Boolean(planId) && !event.planId });

  return {
    pendingPlan: link && {
      id: link.id,
      title: localState?.edit.body.title,
      isDraft: localState?.status === 'draft',
    },
    previousPlan: planId && planTitle ? { id: planId, title: planTitle } : undefined,
  };
}
