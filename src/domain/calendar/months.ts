import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { WEEKDAY_NAMES } from '@/constants/calendar';
import { getWeekday, shiftDay } from '@/domain/calendar/wall-clock';

const DAYS_PER_WEEK = 7;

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

/** The ISO weekdays in the order of a week that starts on `firstWeekday`, with their names. */
export function listWeekdays(firstWeekday: number): { weekday: number; name: string }[] {
  const weekdays = WEEKDAY_NAMES.map((name, index) => ({ weekday: index + 1, name }));
  return [...weekdays.slice(firstWeekday - 1), ...weekdays.slice(0, firstWeekday - 1)];
}

/** Rows of 7 days from the ISO weekday `firstWeekday`. A cell outside `month` is null. */
export function listMonthWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const firstDay = `${month}-01`;
  const leadingCellCount = (getWeekday(firstDay) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + getDaysInMonth(parseISO(month))) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = shiftDay(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount);
      return getMonth(day) === month ? day : null;
    }),
  );
}
