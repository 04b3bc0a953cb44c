import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface DiscardSheetProps {
  isOpen: boolean;
  title?: string;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({
  title = 'Discard your changes?',
  onDiscard,
  ...sheetProps
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      title={title}
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
    />
  );
}
