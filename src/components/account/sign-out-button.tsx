import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useSignOut } from '@/hooks/account/use-sign-out';

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { unsyncedCount, isPending, signOut } = useSignOut();
  const hasUnsyncedWork = unsyncedCount > 0;
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Your data is removed from this phone. Everything that has synced comes back when you sign in with your passkey."
        confirmLabel={hasUnsyncedWork ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasUnsyncedWork}
        isBusy={isPending}
        onConfirm={signOut}
      >
        {hasUnsyncedWork && (
          <Notice
            tone="warning"
            title={
              unsyncedCount === 1
                ? '1 change hasn’t synced'
                : `${unsyncedCount} changes haven’t synced`
            }
            message="Drafts, unsent messages and unfinished uploads are only on this phone. To keep them, save your drafts and go online first."
          />
        )}
      </ConfirmSheet>
    </>
  );
}
