import { type ReactElement, useState } from 'react';

import { DiscardEditsSheet } from '@/components/library/discard-edits-sheet';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { useShowToast } from '@/context/toast-context';
import type { Item } from '@/contracts/api.gen';
import { canDiscardEdits, isOnServer, type LocalState } from '@/domain/library/local-edit';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useDeleteItem, useDuplicateItem } from '@/hooks/library/use-item-mutations';
import { useShowError } from '@/hooks/use-show-error';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';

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
  const deleteItem = useDeleteItem(item.id, () => {
    showToast(`Deleted “${item.title}”`);
    onRemoved();
  });
  const [openSheet, setOpenSheet] = useState<'menu' | 'discard' | 'report' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function createCopy(): void {
    duplicateItem.mutate(undefined, {
      onSuccess(copy) {
        showToast('Copy added to My Library');
        onOpenItem(copy.id);
      },
      onError: showError,
    });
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
          isOnServer(localState) && {
            label: 'Version history',
            icon: 'time-outline',
            onPress: onOpenHistory,
          },
          canDiscardEdits(localState) && {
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
      <DiscardEditsSheet
        item={item}
        localState={localState}
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
      />
      <MutationConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${item.title}”?`}
        message={
          isOnServer(localState)
            ? `Nobody you shared it with will see it any more. ${DELETE_CONSEQUENCES[item.itemType]} This can’t be undone.`
            : 'It exists only on this phone. This can’t be undone.'
        }
        confirmLabel="Delete"
        mutation={deleteItem}
        variables={undefined}
      />
    </>
  );
}
