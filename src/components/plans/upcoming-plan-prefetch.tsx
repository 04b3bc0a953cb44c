import { useUpcomingPlanPrefetch } from '@/hooks/plans/use-upcoming-plans';

/** Mounted while a user is signed in, whichever screen is open. */
export function UpcomingPlanPrefetch(): null {
  useUpcomingPlanPrefetch();
  return null;
}
