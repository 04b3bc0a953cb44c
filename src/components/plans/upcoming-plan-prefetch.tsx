import type { ReactNode } from 'react';

import { useEventsPrefetch } from '@/hooks/calendar/use-events';
import { useUpcomingEvents, useUpcomingPlanPrefetch } from '@/hooks/plans/use-upcoming-plans';
import { useHub } from '@/hooks/teams/use-hub';

/** The Hub and the calendar lead to a plan, so they have to open offline as well. */
function TeamPrefetch({ teamId }: { teamId: string }): null {
  useHub(teamId);
  useEventsPrefetch(teamId);
  return null;
}

/** Mounted while a user is signed in, whichever screen is open. Renders nothing. */
export function UpcomingPlanPrefetch(): ReactNode {
  const events = useUpcomingEvents({ isFetchEnabled: true });
  useUpcomingPlanPrefetch(events);
  const teamIds = new Set(events.map(({ teamId }) => teamId));
  return [...teamIds].map((teamId) => <TeamPrefetch key={teamId} teamId={teamId} />);
}
