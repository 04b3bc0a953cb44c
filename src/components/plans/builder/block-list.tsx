import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BlockCard, type BlockSheet } from '@/components/plans/builder/block-card';
import { TimelineRow } from '@/components/plans/timeline-row';
import { ReorderHandle, ReorderList, type ReorderListProps } from '@/components/ui/reorder-list';
import type { CalendarEvent } from '@/contracts/api.gen';
import type { ItemChildren } from '@/domain/library/local-item';
import { getBlockChildren } from '@/domain/plans/block-children';
import { formatStartTime, getStartOffset } from '@/domain/plans/plan-timing';
import type { PlanStore } from '@/services/plans/plan-store';

interface SharedRowProps {
  store: PlanStore;
  planChildren: ItemChildren;
  event: CalendarEvent | undefined;
  onOpenSheet: (sheet: BlockSheet) => void;
}

function BlockRow({
  blockId,
  index,
  planChildren,
  ...cardProps
}: SharedRowProps & { blockId: string; index: number }): ReactNode {
  const { store, event } = cardProps;
  const block = useStore(store, ({ blocks }) => blocks.find(({ id }) => id === blockId));
  const startOffset = useStore(store, ({ blocks }) => getStartOffset(blocks, index));
  // The list unmounts a deleted block's row one render later.
  if (!block) return null;
  return (
    <TimelineRow
      time={formatStartTime(startOffset, event)}
      handle={<ReorderHandle noun="block" index={index} onMove={store.moveBlock} />}
    >
      <BlockCard
        {...cardProps}
        {...getBlockChildren(block, planChildren)}
        block={block}
        index={index}
      />
    </TimelineRow>
  );
}

type BlockListProps = SharedRowProps & Pick<ReorderListProps, 'scrollableRef'>;

/** The blocks on their timeline. */
export function BlockList({
  store,
  planChildren,
  event,
  onOpenSheet,
  scrollableRef,
}: BlockListProps): ReactElement {
  const blockIds = useStore(
    store,
    useShallow(({ blocks }) => blocks.map(({ id }) => id)),
  );
  const renderRow = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <BlockRow blockId={item} index={index} {...{ store, planChildren, event, onOpenSheet }} />
    ),
    [store, planChildren, event, onOpenSheet],
  );

  return (
    <ReorderList
      data={blockIds}
      renderItem={renderRow}
      scrollableRef={scrollableRef}
      onMove={store.moveBlock}
    />
  );
}
