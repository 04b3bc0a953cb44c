import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { Passkey } from '@/contracts/api.gen';
import { formatDate, formatDateTime } from '@/domain/format-time';
import { useRemovePasskey } from '@/hooks/account/use-passkeys';

export function PasskeyRow({
  passkey,
  canRemove,
}: {
  passkey: Passkey;
  canRemove: boolean;
}): ReactElement {
  const removePasskey = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const creationTime = formatDateTime(passkey.createdAt);
  const name = passkey.name ?? `Added ${creationTime}`;
  const description = passkey.name ? `“${passkey.name}”` : `added on ${creationTime}`;
  return (
    <>
      <ListRow
        icon="key-outline"
        title={name}
        subtitle={`Last used ${formatDate(passkey.lastUsedAt ?? passkey.createdAt)}`}
        trailing={
          canRemove && (
            <IconButton
              icon="trash-outline"
              color="error"
              variant="plain"
              label={`Remove passkey: ${name}`}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove this passkey?"
        message={`The passkey ${description} will no longer sign you in, on any device.`}
        confirmLabel="Remove passkey"
        mutation={removePasskey}
        variables={passkey}
      />
    </>
  );
}
