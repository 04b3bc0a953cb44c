import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ProfileFields } from '@/components/account/profile-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useFormSheetGuard } from '@/components/ui/form-sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { profileFormSchema } from '@/domain/account/account-forms';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useUpdateProfile } from '@/hooks/account/use-profile-mutations';

export function EditProfileForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { displayName, role } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, role },
  });
  useFormSheetGuard(formState.isDirty);
  return (
    <>
      <ProfileFields control={control} />
      <SheetFooter>
        <ErrorNotice error={updateProfile.error} />
        <Button
          label="Save"
          isBusy={updateProfile.isPending}
          onPress={handleSubmit((form) => updateProfile.mutate(form, { onSuccess: onSaved }))}
        />
      </SheetFooter>
    </>
  );
}
