import type { ReactElement } from 'react';

import { AttendanceList } from '@/components/calendar/attendance-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { getFirstDay } from '@/domain/calendar/event-days';
import { formatShortDay } from '@/domain/calendar/format-day';
import { useEvent } from '@/hooks/calendar/use-event';
import type { RootScreenProps } from '@/types/routes';

export function AttendanceScreen({
  navigation,
  route,
}: RootScreenProps<'Attendance'>): ReactElement {
  const { teamId, eventId, status } = route.params;
  const query = useEvent(teamId, eventId);
  return (
    <Screen
      title="Attendance"
      subtitle={query.data && `${formatShortDay(getFirstDay(query.data))} · ${query.data.title}`}
      onBack={navigation.goBack}
      layout="fixed"
    >
      <QueryView query={query} unavailableMessage="This event was deleted.">
        {(event) => <AttendanceList event={event} initialStatus={status} />}
      </QueryView>
    </Screen>
  );
}
