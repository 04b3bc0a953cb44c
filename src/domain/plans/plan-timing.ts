import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { minutesInHour } from 'date-fns/constants';

import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { formatClockTime, shiftLocalTime } from '@/domain/calendar/wall-clock';

const HOUR_AND_MINUTE_PATTERN = /\d+[:.]\d+/;

export function getTotalMinutes(blocks: readonly Pick<PlanBlock, 'minutes'>[]): number {
  return blocks.reduce((total, { minutes }) => total + minutes, 0);
}

/** The minutes from the start of the plan to the start of the block at `index`. */
export function getStartOffset(blocks: readonly PlanBlock[], index: number): number {
  return getTotalMinutes(blocks.slice(0, index));
}

export function formatPlanDate(date: string): string {
  return format(parseISO(date), 'EEEE d MMMM yyyy');
}

/** With an event, the time on the team's clock without AM or PM; otherwise elapsed `h:mm`. */
export function formatStartTime(offsetMinutes: number, event: CalendarEvent | undefined): string {
  if (event) {
    const clockTime = formatClockTime(shiftLocalTime(event.localStartsAt, offsetMinutes));
    return HOUR_AND_MINUTE_PATTERN.exec(clockTime)?.[0] ?? clockTime;
  }
  const minutes = String(offsetMinutes % minutesInHour).padStart(2, '0');
  return `${Math.floor(offsetMinutes / minutesInHour)}:${minutes}`;
}

export function describeTimeBalance(totalMinutes: number, targetMinutes: number): string {
  if (totalMinutes === targetMinutes) return 'Right on target';
  return totalMinutes > targetMinutes
    ? `${totalMinutes - targetMinutes} min over`
    : `${targetMinutes - totalMinutes} min to spare`;
}
