import type { ReactElement, ReactNode } from 'react';

import { PolicyLinks } from '@/components/moderation/policy-links';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignIn } from '@/hooks/account/use-sign-in';
import { EmailScreen } from '@/screens/account/email-screen';
import { NewProfileScreen } from '@/screens/account/new-profile-screen';
import type { RootScreenProps } from '@/types/routes';

interface SignInScreenProps extends Pick<RootScreenProps<'SignIn'>, 'navigation'> {
  footer?: ReactNode;
}

export function SignInScreen({ navigation, footer }: SignInScreenProps): ReactElement {
  const signIn = useSignIn();
  if (signIn.step === 'profile') return <NewProfileScreen signIn={signIn} />;
  return (
    <>
      <EmailScreen signIn={signIn}>
        {footer}
        <PolicyLinks
          onOpenPolicy={(policyId) => navigation.navigate('Policy', { policyId })}
          onOpenSupport={() => navigation.navigate('Support')}
        />
      </EmailScreen>
      <ConfirmSheet
        isOpen={signIn.step === 'confirm'}
        onClose={signIn.goBack}
        title="New to Drillside?"
        message="No account uses this address yet. Check the spelling: you’ll type it each time you sign in."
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
        <AppText variant="small" color="textSecondary">
          By creating an account you agree to the community rules.
        </AppText>
      </ConfirmSheet>
    </>
  );
}
