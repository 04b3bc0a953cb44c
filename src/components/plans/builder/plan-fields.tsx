import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, Ref } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineField } from '@/components/plans/builder/inline-field';
import { FactList } from '@/components/plans/fact-list';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { getFirstDay } from '@/domain/calendar/event-days';
import { formatShortDay } from '@/domain/calendar/format-day';
import type { ItemDetailsValues } from '@/domain/library/item-details';
import { MINUTE_STEP } from '@/domain/plans/plan-body';
import { listAttendanceFacts } from '@/domain/plans/plan-facts';
import { getTargetError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

interface PlanFieldsProps {
  store: PlanStore;
  control: Control<ItemDetailsValues>;
  event: CalendarEvent | undefined;
  targetInputRef: Ref<TextInput>;
  onEditDate: () => void;
}

function TitleField({ control }: Pick<PlanFieldsProps, 'control'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  return (
    <InlineField
      ref={ref}
      label="Title"
      variant="heading"
      placeholder="Name this practice"
      autoFocus={value === ''}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

function Attendance({ store, event }: { store: PlanStore; event: CalendarEvent }): ReactElement {
  const blocks = useStore(store, (state) => state.blocks);
  return <FactList facts={listAttendanceFacts(blocks, event)} />;
}

/** The title, the date or the event, and the target length, above the blocks. */
export function PlanFields({
  store,
  control,
  event,
  targetInputRef,
  onEditDate,
}: PlanFieldsProps): ReactElement {
  const date = useStore(store, (state) => state.date);
  const targetMinutes = useStore(store, (state) => state.targetMinutes);
  const dateText = date ? format(parseISO(date), 'd MMM') : undefined;
  const targetError = getTargetError(targetMinutes);

  return (
    <View style={styles.fields}>
      <TitleField control={control} />
      <Field label="Target length" isLabelHidden error={targetError}>
        <View style={styles.row}>
          {event ? (
            <View style={styles.event}>
              <AppText variant="smallStrong">{formatShortDay(getFirstDay(event))}</AppText>
              <AppText variant="small" color="textSecondary" numberOfLines={1}>
                {event.title}
              </AppText>
            </View>
          ) : (
            <Chip
              icon="calendar-outline"
              label={dateText ?? 'Date'}
              accessibilityLabel={dateText ? `Change date, ${dateText}` : 'Add date'}
              onPress={onEditDate}
            />
          )}
          <View style={styles.row}>
            <AppText variant="small" color="textSecondary">
              Target
            </AppText>
            <Stepper
              ref={targetInputRef}
              label="Target length"
              value={targetMinutes}
              onChange={(minutes) => store.setState({ targetMinutes: minutes })}
              min={1}
              max={LIMITS.planTargetMaxMinutes}
              step={MINUTE_STEP}
              unit="min"
              isInvalid={targetError !== undefined}
              isCompact
            />
          </View>
        </View>
      </Field>
      {event && <Attendance store={store} event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  event: { flexShrink: 1 },
});
