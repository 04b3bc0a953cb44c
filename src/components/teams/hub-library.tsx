import type { ReactElement } from 'react';

import { CreateActionList } from '@/components/library/create-action-list';
import { ItemCardGrid } from '@/components/library/item-card-grid';
import type { MenuAction } from '@/components/ui/action-menu';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { ItemSummary } from '@/contracts/api.gen';

const VISIBLE_ITEM_COUNT = 4;

interface HubLibraryProps {
  items: readonly ItemSummary[];
  /** Offered while nothing is shared. Empty for a player. */
  createActions: readonly MenuAction[];
  onOpenItem: (item: ItemSummary) => void;
  onOpenLibrary: () => void;
}

export function HubLibrary({
  items,
  createActions,
  onOpenItem,
  onOpenLibrary,
}: HubLibraryProps): ReactElement {
  if (items.length === 0) {
    return (
      <Section title="New in the library">
        <RowGroup>
          <ListRow
            icon="albums-outline"
            title="Nothing shared yet"
            subtitle="Drills, plans and video that coaches share appear here."
            onPress={onOpenLibrary}
          />
        </RowGroup>
        {createActions.length > 0 && <CreateActionList actions={createActions} />}
      </Section>
    );
  }
  return (
    <Section title="New in the library" action={{ label: 'See all', onPress: onOpenLibrary }}>
      <ItemCardGrid items={items.slice(0, VISIBLE_ITEM_COUNT)} onOpenItem={onOpenItem} />
    </Section>
  );
}
