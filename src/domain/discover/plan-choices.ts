import { format } from 'date-fns/format';
import { daysInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarEvent, ItemSummary } from '@/contracts/api.gen';
import { formatShortDay } from '@/domain/calendar/format-day';
import { countDays, formatClockTime, getDay, getDayInZone } from '@/domain/calendar/wall-clock';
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

/** Fits a card on a small phone: "Today, 6:00 PM", "Tue, 6:00 PM", or "Tue 19 Jan" from a week ahead. */
export function formatEventStart(
  { localStartsAt, timeZone }: CalendarEvent,
  now = new Date(),
): string {
  const day = getDay(localStartsAt);
  const dayCount = countDays(getDayInZone(now, timeZone), day);
  if (dayCount >= daysInWeek) return formatShortDay(day);
  return `${dayCount === 0 ? 'Today' : format(parseISO(day), 'EEE')}, ${formatClockTime(localStartsAt)}`;
}
