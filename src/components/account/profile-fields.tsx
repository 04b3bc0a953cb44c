import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { ProfileForm } from '@/domain/account/account-forms';

const ROLE_FIELD_LABEL = 'I’m a';

interface ProfileFieldsProps {
  control: Control<ProfileForm>;
  onRolePicked?: () => void;
}

export function ProfileFields({ control, onRolePicked }: ProfileFieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'role' });

  function pickRole(role: ProfileForm['role']): void {
    field.onChange(role);
    onRolePicked?.();
  }

  return (
    <>
      <Field label={ROLE_FIELD_LABEL} error={fieldState.error?.message}>
        <View role="radiogroup" aria-label={ROLE_FIELD_LABEL}>
          <RowGroup>
            <ListRow
              icon="clipboard-outline"
              title="Coach"
              subtitle="Plan and run teams"
              isSelected={field.value === 'coach'}
              onPress={() => pickRole('coach')}
            />
            <ListRow
              icon="shirt-outline"
              title="Player"
              subtitle="Join with a team code"
              isSelected={field.value === 'player'}
              onPress={() => pickRole('player')}
            />
          </RowGroup>
        </View>
      </Field>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Your teams see this name. They never see your e-mail address."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
