import type { Plan } from '@/contracts/api.gen';
import { useItem } from '@/hooks/library/use-item';
import type { QueryState } from '@/types/query-state';

/** A plan with its drills and clips, including local edits. */
export function usePlan(planId: string): QueryState<Plan> {
  const query = useItem(planId);
  return { ...query, data: query.data?.itemType === 'plan' ? query.data : undefined };
}
