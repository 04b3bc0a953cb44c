import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import {
  ATTENDANCE_OPTIONS,
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '@/constants/calendar';
import type { CalendarEvent } from '@/contracts/api.gen';
import { describeNames, listPlayerRsvps } from '@/domain/calendar/attendance';
import { useRsvps } from '@/hooks/calendar/use-rsvps';

interface AttendanceNamesProps {
  event: CalendarEvent;
  onOpenList: (status?: AttendanceStatus) => void;
}

/** The rows come from the event's counts, so they show before the names have loaded. */
export function AttendanceNames({ event, onOpenList }: AttendanceNamesProps): ReactElement {
  const rsvps = useRsvps(event).data ?? [];
  return (
    <Section title="Attendance" action={{ label: 'See all', onPress: () => onOpenList() }}>
      <RowGroup>
        {ATTENDANCE_STATUSES.filter((status) => event.rsvpCounts[status] > 0).map((status) => {
          const { label, icon, tone } = ATTENDANCE_OPTIONS[status];
          return (
            <ListRow
              key={status}
              leading={<IconTile icon={icon} tone={tone} />}
              title={label}
              subtitle={describeNames(listPlayerRsvps(rsvps, status))}
              onPress={() => onOpenList(status)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
