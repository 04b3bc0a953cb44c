import { type ReactElement, type ReactNode, useState } from 'react';

import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Item } from '@/contracts/api.gen';
import type { LocalState } from '@/domain/library/local-edit';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useDeleteItem, useDuplicateItem } from '@/hooks/library/use-item-mutations';
import { useShowError } from '@/hooks/use-show-error';
import { getErrorMessage } from '@/services/api/error-messages';

const DELETE_CONSEQUENCES: Record<Item['itemType'], string> = {
  drawing: 'Plans that use it will show “Drill removed”.',
  plan: 'Its drills stay in your library.',
  clip: 'It also leaves every playlist and plan.',
  playlist: 'Its clips stay in your library.',
};

interface ItemMenuProps {
  item: Item;
  localState: LocalState | undefined;
  onOpenItem: (itemId: string) => void;
  onOpenHistory: () => void;
  /** Called after the item is deleted or reported. */
  onRemoved: () => void;
}

/** The "more" button of an item that the user may edit, with its menu and confirmations. */
export function ItemMenu({
  item,
  localState,
  onOpenItem,
  onOpenHistory,
  onRemoved,
}: ItemMenuProps): ReactElement {
  const showToast = useShowToast();
  const showError = useShowError();
  const isOwner = useCurrentUser().id === item.ownerId;
  const duplicateItem = useDuplicateItem(item.id);
  const deleteItem = useDeleteItem(item.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | 'report' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isOnServer = localState?.edit.baseUpdatedAt !== null;
  const canDiscard =
    localState?.status === 'draft'
      ? isOnServer || localState.write !== undefined
      : localState !== undefined && isOnServer;

  function createCopy(): void {
    duplicateItem.mutate(undefined, {
      onSuccess(copy) {
        showToast('Copy added to My Library');
        onOpenItem(copy.id);
      },
      onError: showError,
    });
  }

  async function confirmDelete(): Promise<void> {
    // `mutate` would skip its callbacks: deleting the item unmounts this menu.
    await deleteItem.mutateAsync();
    showToast(`Deleted “${item.title}”`);
    onRemoved();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        isDisabled={duplicateItem.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={item.title}
        actions={[
          !localState && { label: 'Duplicate', icon: 'copy-outline', onPress: createCopy },
          isOnServer && { label: 'Version history', icon: 'time-outline', onPress: onOpenHistory },
          canDiscard && {
            label: 'Discard changes',
            icon: 'arrow-undo-outline',
            onPress: () => setOpenSheet('discard'),
          },
          !isOwner && {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => setOpenSheet('report'),
          },
          isOwner && {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ReportSheet
        targetType="item"
        targetId={item.id}
        subject={item.title}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        onReported={onRemoved}
      />
      <DiscardLocalEditsSheet
        item={item}
        localState={localState}
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${item.title}”?`}
        message={
          isOnServer
            ? `Nobody you shared it with will see it any more. ${DELETE_CONSEQUENCES[item.itemType]} This can’t be undone.`
            : 'It exists only on this phone. This can’t be undone.'
        }
        confirmLabel="Delete"
        isBusy={deleteItem.isPending}
        error={deleteItem.error ? getErrorMessage(deleteItem.error) : undefined}
        onConfirm={() => void confirmDelete().catch(() => undefined)}
      />
    </>
  );
}

type DiscardLocalEditsSheetProps = Pick<ItemMenuProps, 'item' | 'localState'> & {
  isOpen: boolean;
  onClose: () => void;
};

function DiscardLocalEditsSheet({
  item,
  localState,
  isOpen,
  onClose,
}: DiscardLocalEditsSheetProps): ReactNode {
  const { drafts } = useServices();
  const discard = localState?.status === 'draft' ? drafts.discardDraft : drafts.discardAll;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Discard your changes?"
      message={`“${item.title}” goes back to how it was before. This can’t be undone.`}
      confirmLabel="Discard changes"
      onConfirm={() => {
        onClose();
        void discard(item.id);
      }}
    />
  );
}
