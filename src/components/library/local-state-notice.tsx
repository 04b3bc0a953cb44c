import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { isUnsavedNewItem, type LocalState, needsNewItem } from '@/domain/library/local-edit';
import { useMoveToNewItem } from '@/hooks/library/use-move-to-new-item';
import { getCodeMessage } from '@/services/api/error-messages';

interface LocalStateNoticeProps {
  localState: LocalState;
  onMovedToNewItem: (itemId: string) => void;
}

/** Displays why the local item differs from the server's, with the actions that resolve it. */
export function LocalStateNotice({
  localState,
  onMovedToNewItem,
}: LocalStateNoticeProps): ReactElement {
  const moveToNewItem = useMoveToNewItem();
  const { status, write } = localState;

  if (write?.refusal) {
    const reason = getCodeMessage(write.refusal.code, write.refusal.status);
    const keepAction = {
      label: 'Keep as a new item',
      onPress: () =>
        void moveToNewItem.mutateAsync(write.id).then(onMovedToNewItem, () => undefined),
    };
    return (
      <Notice
        tone="error"
        title="Not saved"
        message={`${reason} Your changes are still on this phone.`}
        action={needsNewItem(write) ? keepAction : undefined}
      />
    );
  }
  if (status === 'queued') {
    return (
      <Notice
        icon="cloud-upload"
        title="Waiting to sync"
        message="Saved on this phone. It syncs by itself when it can."
      />
    );
  }
  const subject = isUnsavedNewItem(localState) ? 'This is' : 'Your latest changes are';
  return (
    <Notice
      tone="warning"
      icon="pencil"
      title="Draft"
      message={`${subject} only on this phone until you edit and save.`}
    />
  );
}
