import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useShowToast } from '@/context/toast-context';
import { usePolicies } from '@/hooks/moderation/use-policies';
import { useCopyText } from '@/hooks/use-copy-text';
import type { RootScreenProps } from '@/types/routes';

/** An address has no spaces to wrap at. */
const MAX_ADDRESS_FONT_SCALE = 1.3;

function SupportAddressCard({ email }: { email: string }): ReactElement {
  const showToast = useShowToast();
  const copyText = useCopyText();

  function composeEmail(): void {
    openURL(`mailto:${email}`).catch(() =>
      showToast('No mail app is set up. Copy the address instead.', { tone: 'error' }),
    );
  }

  return (
    <Card>
      <AppText color="textSecondary">
        Write to us about your account, your child’s account or anything that worries you.
      </AppText>
      <AppText variant="heading" selectable maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}>
        {email}
      </AppText>
      <Button label="Write an e-mail" icon="mail-outline" onPress={composeEmail} />
      <Button
        label="Copy address"
        icon="copy-outline"
        variant="secondary"
        onPress={() => void copyText(email, 'Address copied')}
      />
    </Card>
  );
}

export function SupportScreen({ navigation }: RootScreenProps<'Support'>): ReactElement {
  return (
    <Screen title="Support" onBack={navigation.goBack}>
      <Notice
        tone="warning"
        message="If someone is in danger now, call your local emergency number first."
      />
      <QueryView query={usePolicies()} skeleton={<SkeletonRows rowCount={4} />}>
        {({ supportEmail, policies }) => (
          <>
            {supportEmail ? (
              <SupportAddressCard email={supportEmail} />
            ) : (
              <Notice message="There is no support address yet. Ask your coach or club for help." />
            )}
            <RowGroup title="Read more">
              {policies.map(({ id, title }) => (
                <ListRow
                  key={id}
                  title={title}
                  onPress={() => navigation.push('Policy', { policyId: id })}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
