import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { emailFormSchema } from '@/domain/account/account-forms';

interface EmailFormProps {
  initialEmail: string;
  isPending: boolean;
  errorMessage: string | null;
  onSubmit: (email: string) => void;
}

export function EmailForm({
  initialEmail,
  isPending,
  errorMessage,
  onSubmit,
}: EmailFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => onSubmit(email));
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label="Continue with a passkey"
        icon="finger-print"
        isBusy={isPending}
        onPress={submit}
      />
      <AppText variant="small" color="textSecondary" align="center">
        A passkey signs you in with your face, fingerprint or screen lock, so there’s no password to
        remember.
      </AppText>
    </>
  );
}
