import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PasskeyButton } from '@/components/account/passkey-button';
import { SignInHero } from '@/components/account/sign-in-hero';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { emailFormSchema } from '@/domain/account/account-forms';
import { useSession } from '@/hooks/account/use-session';
import type { SignIn } from '@/hooks/account/use-sign-in';

interface EmailScreenProps {
  signIn: SignIn;
  /** Rendered under the field. */
  children: ReactNode;
}

/** The first step of signing in or signing up. */
export function EmailScreen({ signIn, children }: EmailScreenProps): ReactElement {
  const session = useSession();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: signIn.email || (expiredEmail ?? '') },
  });
  // On a small phone, a notice above the keyboard would cover the field.
  const canShowNotice = useKeyboardState(({ isVisible }) => !isVisible);
  const submitForm = handleSubmit(({ email }) => {
    Keyboard.dismiss();
    signIn.submitEmail(email);
  });

  return (
    <Screen
      hasOfflineNotice={false}
      footer={
        <>
          {canShowNotice && expiredEmail !== null && !signIn.error && (
            <Notice
              title="Your session has ended"
              message="Sign in again to carry on. Your unsynced work is still on this phone."
            />
          )}
          <PasskeyButton
            label="Continue with a passkey"
            error={canShowNotice ? signIn.error : null}
            isBusy={signIn.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.content}>
        <SignInHero />
        <FormTextField
          control={control}
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          hint="A passkey signs you in with your face, fingerprint or screen lock, so there’s no password to remember."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
