import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import type { Item } from '@/contracts/api.gen';
import type { LocalState } from '@/domain/library/local-edit';

interface DiscardEditsSheetProps {
  item: Item;
  localState: LocalState | undefined;
  isOpen: boolean;
  onClose: () => void;
}

/** Discards a draft, which keeps an earlier queued write, or else all local edits. */
export function DiscardEditsSheet({
  item,
  localState,
  isOpen,
  onClose,
}: DiscardEditsSheetProps): ReactElement {
  const { drafts } = useServices();
  const discardEdits =
    localState?.status === 'draft' ? drafts.discardDraft : drafts.discardLocalEdits;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Discard your changes?"
      message={`“${item.title}” goes back to how it was before. This can’t be undone.`}
      confirmLabel="Discard changes"
      onConfirm={() => {
        onClose();
        void discardEdits(item.id);
      }}
    />
  );
}
