import type { ReactElement } from 'react';

import { PasskeyButton } from '@/components/account/passkey-button';
import { PasskeyRow } from '@/components/account/passkey-row';
import { ListRow } from '@/components/ui/list-row';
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
        <PasskeyButton
          label="Add a passkey"
          error={addPasskey.error}
          isBusy={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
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
            <RowGroup title="How passkeys work">
              <ListRow
                icon="scan-outline"
                title="Nothing to remember"
                subtitle="Your face, fingerprint or screen lock unlocks it. Drillside never sees those."
              />
              <ListRow
                icon="phone-portrait-outline"
                title="Ready for your next phone"
                subtitle="A password manager that syncs takes it to your other devices."
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
