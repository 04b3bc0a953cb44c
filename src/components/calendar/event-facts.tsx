import type { ReactElement } from 'react';

import { useEventAccent } from '@/components/calendar/use-event-accent';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { describeTimeRange, getDeviceStartTime } from '@/domain/calendar/describe-event';
import { getFirstDay, getLastDay, isMultiDay } from '@/domain/calendar/event-days';
import { formatDayAndTime, formatLongDay } from '@/domain/calendar/format-day';
import { countDays, getDayInZone } from '@/domain/calendar/wall-clock';

/** The event's time and location. */
export function EventFacts({ event, now }: { event: CalendarEvent; now: Date }): ReactElement {
  const { externalApps } = useAdapters();
  const showToast = useShowToast();
  const accent = useEventAccent(event);
  const { location } = event;
  const firstDay = getFirstDay(event);
  const deviceStartTime = getDeviceStartTime(event);
  const timeLines = [
    describeTimeRange(event, isMultiDay(event) ? '\nto ' : undefined),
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
        leading={<IconTile icon="time-outline" accent={accent} />}
        title={
          isMultiDay(event)
            ? `${countDays(firstDay, getLastDay(event)) + 1} days`
            : formatLongDay(firstDay, getDayInZone(now, event.timeZone))
        }
        subtitle={timeLines.filter(Boolean).join('\n')}
      />
      {location ? (
        <ListRow
          leading={<IconTile icon="location-outline" accent={accent} />}
          title={location}
          subtitle="Open in maps"
          trailing={<Icon name="navigate" size={18} tintColor={accent.color} />}
          onPress={() => openMap(location)}
        />
      ) : null}
    </RowGroup>
  );
}
