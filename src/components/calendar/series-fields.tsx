import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/constants/theme';
import { formatShortDay } from '@/domain/calendar/describe-event';
import { listSeriesDays } from '@/domain/calendar/event-form';
import { listWeekdays } from '@/domain/calendar/months';
import { getDay, toLocalTime } from '@/domain/calendar/wall-clock';
import type { EventForm } from '@/hooks/calendar/use-event-form';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';

function describeSeries(days: string[]): string | undefined {
  const [firstDay, lastDay] = [days.at(0), days.at(-1)];
  if (!firstDay || !lastDay) return undefined;
  return days.length === 1
    ? `1 event, on ${formatShortDay(firstDay)}`
    : `${days.length} events, from ${formatShortDay(firstDay)} to ${formatShortDay(lastDay)}`;
}

export function SeriesFields({ form }: { form: EventForm }): ReactElement {
  const firstWeekday = useFirstWeekday();
  const [isWeekly, startsAt, weekdays, until] = useWatch({
    control: form.control,
    name: ['isWeekly', 'startsAt', 'weekdays', 'until'],
  });

  function toggleWeekday(weekday: number): void {
    const others = weekdays.filter((selected) => selected !== weekday);
    form.setFields({ weekdays: weekdays.includes(weekday) ? others : [...others, weekday] });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title="Repeat weekly"
          value={isWeekly}
          onChange={(value) => form.setFields({ isWeekly: value })}
        />
      </RowGroup>
      {isWeekly && (
        <>
          <Field label="Repeats on" error={form.errors.weekdays?.message}>
            <View style={styles.weekdays}>
              {listWeekdays(firstWeekday).map(({ weekday, name }) => (
                <Chip
                  key={name}
                  role="checkbox"
                  label={name.slice(0, 2)}
                  accessibilityLabel={name}
                  isSelected={weekdays.includes(weekday)}
                  onPress={() => toggleWeekday(weekday)}
                />
              ))}
            </View>
          </Field>
          <DateField
            label="Repeats until"
            mode="date"
            value={parseISO(until)}
            minimumDate={parseISO(getDay(startsAt))}
            onChange={(date) => form.setFields({ until: getDay(toLocalTime(date)) })}
            hint={describeSeries(listSeriesDays({ startsAt, weekdays, until }))}
            error={form.errors.until?.message}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
