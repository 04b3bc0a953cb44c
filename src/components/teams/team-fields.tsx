import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ChipSelect } from '@/components/ui/chip-select';
import { FormTextField } from '@/components/ui/form-text-field';
import { LEVEL_OPTIONS } from '@/constants/teams';
import type { TeamForm } from '@/domain/teams/team-forms';

interface TeamFieldsProps {
  /** Focuses the name field on mount. */
  hasAutoFocus?: boolean;
  control: Control<TeamForm>;
  /** Rendered between the name and the level. */
  children?: ReactNode;
}

export function TeamFields({ control, hasAutoFocus, children }: TeamFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'level' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Team name"
        autoFocus={hasAutoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {children}
      <ChipSelect
        label="Level"
        options={LEVEL_OPTIONS}
        columnCount={3}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
