import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { findPlanEvent } from '@/domain/plans/plan-events';
import { createPlannedEventsQuery } from '@/services/plans/planned-events';

/** The event `eventId`, or else the next event that has this plan or waits to be linked to it. */
export function usePlanEvent(planId: string, eventId?: string): CalendarEvent | undefined {
  const { api, planLinks } = useServices();
  const { data: events = [] } = useQuery(createPlannedEventsQuery(api));
  const pendingLink = useStore(planLinks.links, (links) => links[planId]);
  // Read once, so that a practice that overruns keeps its event.
  const [openedAtMs] = useState(Date.now);
  return pendingLink?.event ?? findPlanEvent(events, { planId, eventId }, openedAtMs);
}
