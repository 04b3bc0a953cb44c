import type { ReactElement } from 'react';

import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import { type BlockTarget, useBlockUser } from '@/hooks/moderation/use-blocks';

interface BlockSheetProps {
  user: BlockTarget;
  isOpen: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockSheet({ user, onBlocked, ...sheetProps }: BlockSheetProps): ReactElement {
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={`Block ${user.displayName}?`}
      message="You won’t see their messages or anything they publish. They aren’t told, and you can unblock them in Profile."
      confirmLabel="Block"
      mutation={useBlockUser(onBlocked)}
      variables={user}
    />
  );
}
