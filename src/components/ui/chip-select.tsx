import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Field, type FieldProps } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { SPACING, type Accent } from '@/constants/theme';

interface ChipSelectProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: IconName; accent?: Accent }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Stretches the chips to fill their rows, with at most this many in each. */
  columnCount?: number;
}

/** A form field that selects one of a few options, as wrapping chips. */
export function ChipSelect<Value extends string | number>({
  options,
  value,
  onChange,
  columnCount,
  ...fieldProps
}: ChipSelectProps<Value>): ReactElement {
  const cellStyle: ViewStyle = columnCount
    ? { flexGrow: 1, minWidth: `${100 / (columnCount + 1)}%` }
    : {};
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map(({ value: optionValue, ...chipProps }) => (
          <View key={optionValue} style={cellStyle}>
            <Chip
              {...chipProps}
              role="radio"
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
