import type { ReactElement } from 'react';

import { DrawingViewer } from '@/components/drawing/drawing-viewer';
import { ItemPicture } from '@/components/library/item-picture';
import { Card } from '@/components/ui/card';
import type { Item } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';

interface ItemViewerProps {
  item: Item;
  onOpenItem: (itemId: string) => void;
}

/** The read-only view of an item's content, chosen by its type. */
export function ItemViewer({ item }: ItemViewerProps): ReactElement {
  if (item.itemType === 'drawing') return <DrawingViewer drawing={item} />;
  return (
    <Card isPadded={false}>
      <ItemPicture item={summarizeItem(item)} />
    </Card>
  );
}
