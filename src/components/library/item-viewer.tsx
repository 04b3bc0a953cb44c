import type { ReactElement } from 'react';

import { DrawingViewer } from '@/components/drawing/drawing-viewer';
import { PlanViewer } from '@/components/plans/plan-viewer';
import { type PlaylistActions, PlaylistOverview } from '@/components/playlists/playlist-overview';
import { ClipFacts } from '@/components/video/clip-facts';
import { ClipPlayer } from '@/components/video/player/clip-player';
import type { Item } from '@/contracts/api.gen';

interface ItemViewerProps {
  item: Item;
  /** The event that a plan is opened from. */
  eventId?: string;
  onOpenItem: (itemId: string) => void;
  /** Offers a plan's timer. */
  onOpenTimer?: () => void;
  /** Opens a clip on a screen of its own. */
  onFullScreen?: () => void;
  onPlayPlaylist: PlaylistActions['onPlay'];
  onOpenWatched?: PlaylistActions['onOpenWatched'];
}

/** The read-only view of an item's content, chosen by its type. */
export function ItemViewer({
  item,
  eventId,
  onOpenItem,
  onOpenTimer,
  onFullScreen,
  onPlayPlaylist,
  onOpenWatched,
}: ItemViewerProps): ReactElement {
  if (item.itemType === 'drawing') return <DrawingViewer drawing={item} />;
  if (item.itemType === 'clip')
    return (
      <>
        <ClipPlayer clip={item} onFullScreen={onFullScreen} />
        <ClipFacts clip={item} />
      </>
    );
  if (item.itemType === 'plan')
    return (
      <PlanViewer plan={item} eventId={eventId} onOpenTimer={onOpenTimer} onOpenItem={onOpenItem} />
    );
  return <PlaylistOverview playlist={item} onPlay={onPlayPlaylist} onOpenWatched={onOpenWatched} />;
}
