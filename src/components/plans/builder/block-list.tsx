import { type ReactElement, type ReactNode, useCallback } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { BlockCard, type BlockSheet } from '@/components/plans/builder/block-card';
import { TimelineRow } from '@/components/plans/timeline-row';
import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import type { ItemChildren } from '@/domain/library/local-item';
import { getBlockChildren } from '@/domain/plans/block-children';
import { formatStartTime, getStartOffset } from '@/domain/plans/plan-timing';
import type { PlanStore } from '@/services/plans/plan-store';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SharedRowProps {
  store: PlanStore;
  planChildren: ItemChildren;
  event: CalendarEvent | undefined;
  onOpenSheet: (sheet: BlockSheet) => void;
}

function DragHandle({ store, index }: { store: PlanStore; index: number }): ReactElement {
  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
    const { blocks } = store.getState();
    if (!blocks[toIndex]) return;
    store.moveBlock(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now block ${toIndex + 1} of ${blocks.length}`);
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="img"
        aria-label={`Reorder block ${index + 1}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color="textSecondary" />
      </View>
    </Sortable.Handle>
  );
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
      handle={<DragHandle store={store} index={index} />}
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

type BlockListProps = SharedRowProps & Pick<SortableGridProps<string>, 'scrollableRef'>;

/** The blocks on their timeline. All of them stay mounted, because a drag can pass any. */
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
    <Sortable.Grid
      columns={1}
      data={blockIds}
      renderItem={renderRow}
      scrollableRef={scrollableRef}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      enableActiveItemSnap={false}
      overDrag="vertical"
      hapticsEnabled
      onDragEnd={({ fromIndex, toIndex }) => store.moveBlock(fromIndex, toIndex)}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
