import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { useShowToast } from '@/context/toast-context';
import type { Item } from '@/contracts/api.gen';
import { describeMissingShare } from '@/domain/library/child-shares';
import { useMissingShares, useShareChildren } from '@/hooks/library/use-child-shares';
import { getErrorMessage } from '@/services/api/error-messages';

interface ChildShareSheetProps {
  parent: Item;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks before the user's drills and clips get the shares of the colleague's item that uses them. */
export function ChildShareSheet({ parent, isOpen, onClose }: ChildShareSheetProps): ReactElement {
  const showToast = useShowToast();
  const missingShares = useMissingShares(parent);
  const shareChildren = useShareChildren();

  function handleShared(): void {
    showToast(`Shared with ${missingShares.map(({ teamName }) => teamName).join(', ')}`);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen && missingShares.length > 0}
      onClose={onClose}
      title="Share what you added?"
      message={`“${parent.title}” belongs to ${parent.ownerName}, so what you add from your own library stays hidden until you share it.`}
      confirmLabel="Share"
      cancelLabel="Not now"
      isDestructive={false}
      isBusy={shareChildren.isPending}
      error={shareChildren.error ? getErrorMessage(shareChildren.error) : undefined}
      onConfirm={() => shareChildren.mutate(missingShares, { onSuccess: handleShared })}
    >
      {missingShares.map((share) => (
        <Notice key={share.teamId} icon="eye" message={describeMissingShare(share)} />
      ))}
    </ConfirmSheet>
  );
}
