import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { WEEKDAY_NAMES } from '@/constants/calendar';
import { getWeekday, shiftDay } from '@/domain/calendar/wall-clock';

export const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** A month is written `2027-03`. */
export function getMonth(day: string): string {
  return day.slice(0, 'YYYY-MM'.length);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

export function formatShortMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

/** The ISO weekdays in the order of a week that starts on `firstWeekday`, with their names. */
export function listWeekdays(firstWeekday: number): { weekday: number; name: string }[] {
  const weekdays = WEEKDAY_NAMES.map((name, index) => ({ weekday: index + 1, name }));
  return [...weekdays.slice(firstWeekday - 1), ...weekdays.slice(0, firstWeekday - 1)];
}

/** The week that starts on the ISO weekday `firstWeekday` and contains `day`. */
export function listDaysOfWeek(day: string, firstWeekday: number): string[] {
  const dayIndex = (getWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_day, index) => shiftDay(day, index - dayIndex));
}

/** Rows of 7 days from the ISO weekday `firstWeekday`. A cell outside `month` is null. */
export function listMonthWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const weeks = Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    listDaysOfWeek(shiftDay(`${month}-01`, weekIndex * DAYS_PER_WEEK), firstWeekday),
  );
  return weeks
    .map((days) => days.map((day) => (getMonth(day) === month ? day : null)))
    .filter((days) => days.some(Boolean));
}
