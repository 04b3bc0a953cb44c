import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { Passkey } from '@/contracts/api.gen';
import { formatClockTime, toLocalTime } from '@/domain/calendar/wall-clock';
import { useRemovePasskey } from '@/hooks/account/use-passkeys';

const DATE_FORMAT = 'd MMM yyyy';

export function PasskeyRow({
  passkey,
  canRemove,
}: {
  passkey: Passkey;
  canRemove: boolean;
}): ReactElement {
  const removePasskey = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  const creationTime = formatClockTime(toLocalTime(new Date(passkey.createdAt)));
  const creationLabel = `${format(passkey.createdAt, DATE_FORMAT)}, ${creationTime}`;
  const name = passkey.name ?? `Added ${creationLabel}`;
  return (
    <>
      <ListRow
        icon="key-outline"
        title={name}
        subtitle={`Last used ${format(passkey.lastUsedAt ?? passkey.createdAt, DATE_FORMAT)}`}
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
        message={`The passkey added on ${creationLabel} will no longer sign you in, on any device.`}
        confirmLabel="Remove passkey"
        mutation={removePasskey}
        variables={passkey}
      />
    </>
  );
}
