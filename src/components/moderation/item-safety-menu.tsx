import { type ReactElement, useState } from 'react';

import { BlockSheet } from '@/components/moderation/block-sheet';
import { ReportSheet } from '@/components/moderation/report-sheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import type { Item } from '@/contracts/api.gen';

interface ItemSafetyMenuProps {
  item: Item;
  /** Called after a report or a block. */
  onHidden: () => void;
}

/** The Report and Block button of someone else's item. */
export function ItemSafetyMenu({ item, onHidden }: ItemSafetyMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon="flag-outline"
        label="Report or block"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={item.title}
        actions={[
          { label: 'Report', icon: 'flag-outline', onPress: () => setOpenSheet('report') },
          {
            label: `Block ${item.ownerName}`,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <ReportSheet
        targetType="item"
        targetId={item.id}
        subject={item.title}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        onReported={onHidden}
      />
      <BlockSheet
        user={{ userId: item.ownerId, displayName: item.ownerName }}
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        onBlocked={onHidden}
      />
    </>
  );
}
