import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CalendarEvent } from '@/contracts/api.gen';

/** The callback is stable, so that rows can be memoised. */
export function useOpenEvent(): (event: CalendarEvent) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ teamId, id }) => navigation.navigate('EventDetail', { teamId, eventId: id }),
    [navigation],
  );
}
