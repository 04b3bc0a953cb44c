import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import {
  describeTimeRange,
  formatDayAndTime,
  formatLongDay,
  getDeviceStartTime,
} from '@/domain/calendar/describe-event';
import { getFirstDay, getLastDay, isMultiDay } from '@/domain/calendar/event-days';
import { countDays, getDayInZone } from '@/domain/calendar/wall-clock';

/** The event's time and location. */
export function EventFacts({ event, now }: { event: CalendarEvent; now: Date }): ReactElement {
  const { externalApps } = useAdapters();
  const showToast = useShowToast();
  const { location } = event;
  const firstDay = getFirstDay(event);
  const deviceStartTime = getDeviceStartTime(event);
  const timeLines = [
    describeTimeRange(event),
    deviceStartTime && `Starts ${formatDayAndTime(deviceStartTime)} where you are`,
    event.seriesId && 'Repeats weekly',
  ];

  function openMap(query: string): void {
    externalApps
      .openMap(query)
      .catch(() => showToast('This phone has no map app.', { tone: 'error' }));
  }

  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title={
          isMultiDay(event)
            ? `${countDays(firstDay, getLastDay(event)) + 1} days`
            : formatLongDay(firstDay, getDayInZone(now, event.timeZone))
        }
        subtitle={timeLines.filter(Boolean).join('\n')}
      />
      {location ? (
        <ListRow
          icon="location-outline"
          title={location}
          subtitle="Open in maps"
          trailing={<Icon name="navigate-outline" size={18} color="textSecondary" />}
          onPress={() => openMap(location)}
        />
      ) : null}
    </RowGroup>
  );
}
