import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AddBlockRow } from '@/components/plans/builder/add-block-row';
import type { BlockSheet } from '@/components/plans/builder/block-card';
import { BlockList } from '@/components/plans/builder/block-list';
import { BlockSheets } from '@/components/plans/builder/block-sheets';
import { OutlineOffer } from '@/components/plans/builder/outline-offer';
import { getBlockChildIds } from '@/domain/library/item-body';
import { useItemChildren } from '@/hooks/library/use-item-children';

interface PlanBlocksProps extends Pick<
  ComponentProps<typeof BlockList>,
  'store' | 'event' | 'scrollableRef'
> {
  planId: string;
  /** The team whose library and coaches are offered. */
  teamId: string | undefined;
}

export function PlanBlocks({
  planId,
  teamId,
  store,
  event,
  scrollableRef,
}: PlanBlocksProps): ReactElement {
  const [sheet, setSheet] = useState<BlockSheet | null>(null);
  const childIds = useStore(
    store,
    useShallow(({ blocks }) => blocks.flatMap(getBlockChildIds)),
  );
  const planChildren = useItemChildren(planId, childIds);

  return (
    <>
      <View>
        <BlockList {...{ store, planChildren, event, scrollableRef }} onOpenSheet={setSheet} />
        <AddBlockRow store={store} event={event} teamId={teamId} />
        <BlockSheets {...{ store, planChildren, teamId, sheet }} onChangeSheet={setSheet} />
      </View>
      <OutlineOffer store={store} />
    </>
  );
}
