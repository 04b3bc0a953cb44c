import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailForm } from '@/components/account/email-form';
import { SignInHero } from '@/components/account/sign-in-hero';
import { PolicyLinks } from '@/components/moderation/policy-links';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/account/use-session';
import { useSignIn } from '@/hooks/account/use-sign-in';
import { NewProfileScreen } from '@/screens/account/new-profile-screen';
import type { RootScreenProps } from '@/types/routes';

interface SignInScreenProps extends Pick<RootScreenProps<'SignIn'>, 'navigation'> {
  footer?: ReactNode;
}

export function SignInScreen({ navigation, footer }: SignInScreenProps): ReactElement {
  const signIn = useSignIn();
  const session = useSession();
  const expiredEmail = session.status === 'signedOut' ? session.expiredEmail : null;

  if (signIn.step === 'profile') return <NewProfileScreen signIn={signIn} />;
  return (
    <Screen hasOfflineNotice={false}>
      <View style={styles.content}>
        <SignInHero />
        {expiredEmail ? (
          <Notice
            title="Your session has ended"
            message="Sign in again to carry on. Your unsynced work is still on this phone."
          />
        ) : null}
        <EmailForm
          initialEmail={signIn.email || (expiredEmail ?? '')}
          isPending={signIn.isPending}
          errorMessage={signIn.errorMessage}
          onSubmit={signIn.submitEmail}
        />
        {footer}
        <PolicyLinks
          onOpenPolicy={(policyId) => navigation.navigate('Policy', { policyId })}
          onOpenSupport={() => navigation.navigate('Support')}
        />
      </View>
      <ConfirmSheet
        isOpen={signIn.step === 'confirm'}
        onClose={signIn.goBack}
        title="New to Drillside?"
        message="No account uses this address yet. Check the spelling: you’ll type it each time you sign in. By creating an account you agree to the community rules."
        confirmLabel="Create an account"
        cancelLabel="Change the address"
        isDestructive={false}
        onConfirm={signIn.confirmEmail}
      >
        <Card>
          <AppText variant="heading" align="center">
            {signIn.email}
          </AppText>
        </Card>
      </ConfirmSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
