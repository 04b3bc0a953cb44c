import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { SPACING, type Accent } from '@/constants/theme';

interface ChipSelectProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName; accent?: Accent }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A form field that selects one of a few options, as wrapping chips. */
export function ChipSelect<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipSelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <Chip
            key={optionValue}
            {...chipProps}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
