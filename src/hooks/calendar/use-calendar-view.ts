import { usePreference, useSetPreference } from '@/hooks/use-preference';

type CalendarView = 'month' | 'agenda';

const VIEW_KEY = ['calendar-view'];

/** The view that the user chose last. */
export function useCalendarView(): [CalendarView, (view: CalendarView) => void] {
  return [usePreference<CalendarView>(VIEW_KEY) ?? 'month', useSetPreference(VIEW_KEY)];
}
