import { type ReactElement, useEffect, useState } from 'react';

import { ChildShareSheet } from '@/components/library/child-share-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Item } from '@/contracts/api.gen';
import { needsNewItem, type QueuedWrite } from '@/domain/library/local-edit';
import { useMoveToNewItem } from '@/hooks/library/use-move-to-new-item';
import { getCodeMessage, getErrorMessage } from '@/services/api/error-messages';
import type { SyncNotice } from '@/services/library/draft-service';

function describeOverwrite({ item, edit }: Extract<SyncNotice, { type: 'overwrote' }>): string {
  return `Your save replaced ${edit.editorName ?? 'another coach'}’s edit of “${item.title}”. They can restore it from Version history.`;
}

function describeRefusal({ body, refusal }: Required<QueuedWrite>): string {
  return `“${body.title}” wasn’t saved. ${getCodeMessage(refusal.code, refusal.status)}`;
}

/** Reports the outcome of a save that synced in the background. */
export function SyncNotices(): ReactElement {
  const { drafts, planLinks, rsvpQueue } = useServices();
  const showToast = useShowToast();
  const moveToNewItem = useMoveToNewItem();
  const [refusedSave, setRefusedSave] = useState<{ write: QueuedWrite; message: string } | null>(
    null,
  );
  const [parent, setParent] = useState<{ item: Item; isAsking: boolean } | null>(null);

  useEffect(
    () =>
      drafts.notice.subscribe((notice) => {
        if (!notice) {
          setRefusedSave(null);
          setParent(null);
        } else if (notice.type === 'addedOwnChildren') {
          setParent({ item: notice.item, isAsking: true });
        } else if (notice.type === 'overwrote') {
          showToast(describeOverwrite(notice), { tone: 'info' });
        } else if (needsNewItem(notice.write)) {
          setRefusedSave({ write: notice.write, message: describeRefusal(notice.write) });
        } else {
          showToast(describeRefusal(notice.write), { tone: 'error' });
        }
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
    <>
      {parent && (
        <ChildShareSheet
          parent={parent.item}
          isOpen={parent.isAsking}
          onClose={() => setParent({ ...parent, isAsking: false })}
        />
      )}
      <ConfirmSheet
        isOpen={refusedSave !== null}
        onClose={() => setRefusedSave(null)}
        title="Keep your changes?"
        message={`${refusedSave?.message} You can keep your version as a new item in My Library.`}
        confirmLabel="Keep as a new item"
        cancelLabel="Decide later"
        isDestructive={false}
        onConfirm={() => {
          if (refusedSave) moveToNewItem.mutate(refusedSave.write.id);
          setRefusedSave(null);
        }}
      />
    </>
  );
}
