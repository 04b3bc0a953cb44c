import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, Ref } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { MINUTE_STEP } from '@/components/plans/builder/block-card';
import { AppText } from '@/components/ui/app-text';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Stepper } from '@/components/ui/stepper';
import { SPACING } from '@/constants/theme';
import { LIMITS } from '@/contracts/limits.gen';
import type { ItemDetailsValues } from '@/domain/library/item-details';
import { getTargetError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

interface PlanFieldsProps {
  store: PlanStore;
  control: Control<ItemDetailsValues>;
  targetInputRef: Ref<TextInput>;
}

export function PlanFields({ store, control, targetInputRef }: PlanFieldsProps): ReactElement {
  const date = useStore(store, (state) => state.date);
  const targetMinutes = useStore(store, (state) => state.targetMinutes);
  const targetError = getTargetError(targetMinutes);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name this practice"
        returnKeyType="done"
      />
      <DateField
        label="Date"
        mode="date"
        value={date ? parseISO(date) : null}
        onChange={(value) => store.setState({ date: format(value, 'yyyy-MM-dd') })}
        onClear={() => store.setState({ date: null })}
      />
      <Field label="Target length" isLabelHidden error={targetError}>
        <View style={styles.target}>
          <AppText variant="smallStrong">Target length</AppText>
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
          />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
