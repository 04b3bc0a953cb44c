import type { CalendarEvent, ItemSummary } from '@/contracts/api.gen';
import { formatDayAndTime } from '@/domain/calendar/describe-event';
import { findPlanEvent } from '@/domain/plans/plan-events';

export type PlanChoice = ItemSummary & { nextEvent: CalendarEvent | undefined };

function getStartMs({ nextEvent }: PlanChoice): number {
  return nextEvent ? Date.parse(nextEvent.startsAt) : Number.MAX_SAFE_INTEGER;
}

/** The distinct editable plans: those of upcoming events by start, then the others as given. */
export function listPlanChoices(
  plans: readonly ItemSummary[],
  events: readonly CalendarEvent[],
  nowMs: number,
): PlanChoice[] {
  return [...new Map(plans.map((plan) => [plan.id, plan])).values()]
    .filter(({ canEdit }) => canEdit)
    .map((plan) => ({ ...plan, nextEvent: findPlanEvent(events, { planId: plan.id }, nowMs) }))
    .sort((first, second) => getStartMs(first) - getStartMs(second));
}

/** For example "Tue 12 Jan, 6:00 PM", in the team's zone. */
export function formatEventStart({ localStartsAt }: CalendarEvent): string {
  return formatDayAndTime(localStartsAt);
}
