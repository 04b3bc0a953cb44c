import type { ReactElement } from 'react';

import { PasskeyRow } from '@/components/account/passkey-row';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAddPasskey, usePasskeys } from '@/hooks/account/use-passkeys';
import type { RootScreenProps } from '@/types/routes';

export function PasskeysScreen({ navigation }: RootScreenProps<'Passkeys'>): ReactElement {
  const passkeysQuery = usePasskeys();
  const addPasskey = useAddPasskey();
  return (
    <Screen
      title="Passkeys"
      subtitle="How you sign in"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={addPasskey.error} />
          <Button
            label="Add a passkey"
            icon="finger-print"
            isBusy={addPasskey.isPending}
            onPress={() => addPasskey.mutate()}
          />
        </>
      }
    >
      <QueryView query={passkeysQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(passkeys) => (
          <>
            <RowGroup>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} canRemove={passkeys.length > 1} />
              ))}
            </RowGroup>
            {passkeys.length === 1 && (
              <Notice
                title="This is your only way in"
                message="It can’t be removed. Add a second passkey, on another device or in a password manager, so that a lost phone doesn’t lock you out."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
