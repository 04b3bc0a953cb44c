import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { ItemPicture } from '@/components/library/item-picture';
import { BlockOutline } from '@/components/plans/block-outline';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import type { Item, Revision } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';
import { createTimerBlocks } from '@/domain/timer/practice-timer';
import { useRevisionItem } from '@/hooks/library/use-item-history';

/** Leaves the Restore button in view. */
const STAGE_HEIGHT_RATIO = 0.3;

/** What restoring `revision` would bring back. */
export function RevisionPreview({
  item,
  revision,
}: {
  item: Item;
  revision: Revision;
}): ReactElement {
  const stageHeight = Math.round(useWindowDimensions().height * STAGE_HEIGHT_RATIO);
  return (
    <QueryView
      query={useRevisionItem(item, revision)}
      skeleton={<Skeleton height={stageHeight} radius={RADIUS.card} />}
    >
      {(version) =>
        version.itemType === 'plan' ? (
          <BlockOutline plan={version} blocks={createTimerBlocks(version)} />
        ) : (
          <Card isPadded={false}>
            {version.itemType === 'drawing' ? (
              <DrawingPlayer drawing={version} stageHeight={stageHeight} />
            ) : (
              <ItemPicture item={summarizeItem(version)} />
            )}
          </Card>
        )
      }
    </QueryView>
  );
}
