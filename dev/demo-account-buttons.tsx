import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useSignIn } from '@/hooks/account/use-sign-in';

import { DEMO_ACCOUNTS } from './demo-accounts';

const BUTTONS = [
  { label: 'Coach', email: DEMO_ACCOUNTS.coach.email },
  { label: 'Staff', email: DEMO_ACCOUNTS.staff.email },
  { label: 'Player', email: DEMO_ACCOUNTS.player.email },
];

const MISSING_ACCOUNT_MESSAGE = 'This account was deleted. Restore it with npm run dev -- --reset.';

export function DemoAccountButtons(): ReactElement {
  const signIn = useSignIn();
  const isAccountMissing = signIn.step === 'confirm' && !signIn.isPending && !signIn.error;

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary" align="center">
        Or try a demo account
      </AppText>
      <View style={styles.row}>
        {BUTTONS.map(({ label, email }) => (
          <Button
            key={email}
            label={label}
            accessibilityLabel={`Demo ${label.toLowerCase()}`}
            variant="secondary"
            size="compact"
            isBusy={signIn.isPending && signIn.email === email}
            isDisabled={signIn.isPending}
            onPress={() => signIn.submitEmail(email)}
            style={styles.button}
          />
        ))}
      </View>
      <ErrorNotice error={signIn.error} />
      {isAccountMissing && <Notice tone="error" message={MISSING_ACCOUNT_MESSAGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
