import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Field } from '@/components/ui/field';
import { useFormSheetGuard } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { STAFF_ROLE_DESCRIPTION, TEAM_ROLE_LABELS } from '@/constants/teams';
import type { Membership } from '@/contracts/api.gen';
import { memberFormSchema } from '@/domain/roster/member-form';
import { useUpdateMember } from '@/hooks/roster/use-member-mutations';

const ROLE_OPTIONS = (['player', 'staff'] as const).map((role) => ({
  value: role,
  label: TEAM_ROLE_LABELS[role],
}));

function describeRole(member: Membership, selectedRole: 'staff' | 'player'): string {
  if (selectedRole === 'staff') return STAFF_ROLE_DESCRIPTION;
  return member.role === 'staff'
    ? 'The team keeps a copy of everything they shared with it.'
    : 'Players see what is shared with the whole team, and can chat.';
}

export function MemberForm({
  member,
  onSaved,
}: {
  member: Membership;
  onSaved: () => void;
}): ReactElement {
  const updateMember = useUpdateMember(member);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: {
      role: member.role === 'owner' ? undefined : member.role,
      jerseyNumber: member.jerseyNumber?.toString() ?? '',
    },
  });
  useFormSheetGuard(formState.isDirty);
  const { field: role } = useController({ control, name: 'role' });
  const submit = handleSubmit((changes) => updateMember.mutate(changes, { onSuccess: onSaved }));

  return (
    <>
      <FormTextField
        control={control}
        name="jerseyNumber"
        label="Jersey number"
        hint="Leave it empty for no number."
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      {member.accountRole === 'player' && (
        <Field
          label="Role"
          hint="To join the staff, they first switch to a coach account in their Profile."
        >
          <AppText>{TEAM_ROLE_LABELS.player}</AppText>
        </Field>
      )}
      {member.accountRole === 'coach' && role.value && (
        <Field label="Role" hint={describeRole(member, role.value)}>
          <SegmentedControl
            label="Role"
            options={ROLE_OPTIONS}
            value={role.value}
            onChange={role.onChange}
          />
        </Field>
      )}
      <SheetFooter>
        <ErrorNotice error={updateMember.error} />
        <Button label="Save" isBusy={updateMember.isPending} onPress={submit} />
      </SheetFooter>
    </>
  );
}
