import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { needsNewItem, type QueuedWrite } from '@/domain/library/local-edit';
import { useKeepAsNewItem } from '@/hooks/library/use-keep-as-new-item';
import { getCodeMessage, getErrorMessage } from '@/services/api/error-messages';
import type { SyncNotice } from '@/services/library/draft-service';

function describeNotice(notice: SyncNotice): string {
  switch (notice.type) {
    case 'overwrote':
      return `Your save replaced ${notice.edit.editorName ?? 'another coach'}’s edit of “${notice.item.title}”. Their version is in its history.`;
    case 'sharedChildren':
      return `What you added to “${notice.item.title}” is now shared with ${notice.teamNames.join(', ')}.`;
    case 'refused':
      return `“${notice.write.body.title}” wasn’t saved. ${getCodeMessage(notice.write.refusal.code, notice.write.refusal.status)}`;
  }
}

/** Tells the user what happened to a save that synced in the background. */
export function SyncNotices(): ReactElement {
  const { drafts, planLinks, rsvpQueue } = useServices();
  const showToast = useShowToast();
  const keepAsNewItem = useKeepAsNewItem();
  const [refused, setRefused] = useState<{ write: QueuedWrite; message: string } | null>(null);

  useEffect(
    () =>
      drafts.notice.subscribe((notice) => {
        if (!notice) return setRefused(null);
        const message = describeNotice(notice);
        if (notice.type !== 'refused') showToast(message, { tone: 'info' });
        else if (needsNewItem(notice.write)) setRefused({ write: notice.write, message });
        else showToast(message, { tone: 'error' });
      }),
    [drafts, showToast],
  );

  useEffect(
    () =>
      planLinks.refusal.subscribe((refusal) => {
        if (!refusal) return;
        const reason = getErrorMessage(refusal.error);
        showToast(`Your plan is saved, but not linked to “${refusal.event.title}”. ${reason}`, {
          tone: 'error',
        });
      }),
    [planLinks, showToast],
  );

  useEffect(
    () =>
      rsvpQueue.refusal.subscribe((refusal) => {
        if (!refusal) return;
        const reason = getErrorMessage(refusal.error);
        showToast(`The answer for “${refusal.rsvp.eventTitle}” wasn’t saved. ${reason}`, {
          tone: 'error',
        });
      }),
    [rsvpQueue, showToast],
  );

  return (
    <ConfirmSheet
      isOpen={refused !== null}
      onClose={() => setRefused(null)}
      title="Keep your changes?"
      message={`${refused?.message} You can keep your version as a new item in My Library.`}
      confirmLabel="Keep as a new item"
      cancelLabel="Decide later"
      isDestructive={false}
      onConfirm={() => {
        if (refused) keepAsNewItem.mutate(refused.write.id);
        setRefused(null);
      }}
    />
  );
}
