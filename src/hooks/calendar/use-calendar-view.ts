import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

type CalendarView = 'month' | 'agenda';

const VIEW_KEY = ['calendar-view'];

/** The view that the user chose last. The query cache stores it, so it survives a restart. */
export function useCalendarView(): [CalendarView, (view: CalendarView) => void] {
  const queryClient = useQueryClient();
  const { data = 'month' } = useQuery<CalendarView>({ queryKey: VIEW_KEY, queryFn: skipToken });
  return [data, (view) => void queryClient.setQueryData(VIEW_KEY, view)];
}
