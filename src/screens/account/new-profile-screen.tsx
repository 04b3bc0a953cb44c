import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PasskeyButton } from '@/components/account/passkey-button';
import { ProfileFields } from '@/components/account/profile-fields';
import { Screen } from '@/components/ui/screen';
import { profileFormSchema } from '@/domain/account/account-forms';
import type { SignIn } from '@/hooks/account/use-sign-in';
import { useBackButton } from '@/hooks/use-back-button';

/** The last step of signing up. */
export function NewProfileScreen({ signIn }: { signIn: SignIn }): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: '' },
  });
  useBackButton(true, signIn.goBack);
  return (
    <Screen
      title="About you"
      subtitle={signIn.email}
      onBack={signIn.goBack}
      hasOfflineNotice={false}
      footer={
        <PasskeyButton
          label="Create my passkey"
          error={signIn.error}
          isBusy={signIn.isPending}
          onPress={handleSubmit(signIn.submitProfile)}
        />
      }
    >
      <ProfileFields control={control} onRolePicked={() => setFocus('displayName')} />
    </Screen>
  );
}
