import type { ReactElement } from 'react';

import { DrawingViewer } from '@/components/drawing/drawing-viewer';
import { ItemPicture } from '@/components/library/item-picture';
import { PlanViewer } from '@/components/plans/plan-viewer';
import { Card } from '@/components/ui/card';
import { ClipPlayer } from '@/components/video/player/clip-player';
import type { Item } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';

interface ItemViewerProps {
  item: Item;
  /** The event that a plan is opened from. */
  eventId?: string;
  onOpenItem: (itemId: string) => void;
  /** Offers a plan's timer. */
  onOpenTimer?: () => void;
  /** Opens a clip on a screen of its own. */
  onFullScreen?: () => void;
}

/** The read-only view of an item's content, chosen by its type. */
export function ItemViewer({
  item,
  eventId,
  onOpenItem,
  onOpenTimer,
  onFullScreen,
}: ItemViewerProps): ReactElement {
  if (item.itemType === 'drawing') return <DrawingViewer drawing={item} />;
  if (item.itemType === 'clip') return <ClipPlayer clip={item} onFullScreen={onFullScreen} />;
  if (item.itemType === 'plan')
    return (
      <PlanViewer plan={item} eventId={eventId} onOpenTimer={onOpenTimer} onOpenItem={onOpenItem} />
    );
  return (
    <Card isPadded={false}>
      <ItemPicture item={summarizeItem(item)} />
    </Card>
  );
}
