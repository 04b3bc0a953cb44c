import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { countDays, formatClockTime, getDay } from '@/domain/calendar/wall-clock';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatShortDay(day: string): string {
  return format(parseISO(day), 'EEE d MMM');
}

/** Includes the year when it is not that of `today`. */
export function formatLongDay(day: string, today: string): string {
  const date = parseISO(day);
  return format(date, isSameYear(date, parseISO(today)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function getRelativeDayName(day: string, today: string): string | undefined {
  return RELATIVE_DAY_NAMES[countDays(today, day)];
}

export function formatDayAndTime(localTime: string): string {
  return `${formatShortDay(getDay(localTime))}, ${formatClockTime(localTime)}`;
}
