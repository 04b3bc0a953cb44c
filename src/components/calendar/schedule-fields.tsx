import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { WeekdaySelect } from '@/components/calendar/weekday-select';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { describeSeries, formatZoneName } from '@/domain/calendar/describe-event';
import { listSeriesDays } from '@/domain/calendar/event-form';
import { getDay, matchesDeviceClock, toLocalTime } from '@/domain/calendar/wall-clock';
import type { EventForm } from '@/hooks/calendar/use-event-form';

interface ScheduleFieldsProps {
  form: EventForm;
  timeZone: string;
  canRepeat: boolean;
}

/** An event's start, end and weekly recurrence. */
export function ScheduleFields({ form, timeZone, canRepeat }: ScheduleFieldsProps): ReactElement {
  const { control, errors, setFields } = form;
  const [startsAt, endsAt, isWeekly, weekdays, until] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'isWeekly', 'weekdays', 'until'],
  });
  const zoneNote = matchesDeviceClock(parseISO(startsAt), timeZone)
    ? undefined
    : `Times are in ${formatZoneName(timeZone)}, where the team is.`;

  return (
    <RowGroup footnote={zoneNote}>
      <DateField
        isRow
        label="Starts"
        mode="datetime"
        value={parseISO(startsAt)}
        onChange={(date) => form.setStart(toLocalTime(date))}
        error={errors.startsAt?.message}
      />
      <DateField
        isRow
        label="Ends"
        mode="datetime"
        value={parseISO(endsAt)}
        onChange={(date) => setFields({ endsAt: toLocalTime(date) })}
        error={errors.endsAt?.message}
      />
      {canRepeat && (
        <SwitchRow
          title="Repeat weekly"
          value={isWeekly}
          onChange={(value) => setFields({ isWeekly: value })}
        />
      )}
      {isWeekly && (
        <WeekdaySelect
          value={weekdays}
          onChange={(value) => setFields({ weekdays: value })}
          error={errors.weekdays?.message}
        />
      )}
      {isWeekly && (
        <DateField
          isRow
          label="Repeats until"
          mode="date"
          value={parseISO(until)}
          minimumDate={parseISO(getDay(startsAt))}
          onChange={(date) => setFields({ until: getDay(toLocalTime(date)) })}
          hint={describeSeries(listSeriesDays({ startsAt, weekdays, until }))}
          error={errors.until?.message}
        />
      )}
    </RowGroup>
  );
}
