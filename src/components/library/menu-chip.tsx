import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { Chip } from '@/components/ui/chip';
import type { Accent } from '@/constants/theme';

interface MenuChipProps<Value> {
  label: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  accent?: Accent;
}

/** A filter chip that opens a menu of values and shows the chosen one. */
export function MenuChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
  accent,
}: MenuChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        accessibilityLabel={`${label}: ${valueLabel ?? allLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        accent={accent}
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        actions={[{ value: undefined, label: allLabel }, ...options].map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
