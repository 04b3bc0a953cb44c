import { getToneAccent } from '@/components/ui/tone';
import type { Accent } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { CalendarEvent } from '@/contracts/api.gen';

/** The colour of the event's type, or grey once it is cancelled. */
export function useEventAccent({ type, isCancelled }: CalendarEvent): Accent {
  const theme = useTheme();
  return isCancelled ? getToneAccent(theme, 'neutral') : theme.eventAccents[type];
}
