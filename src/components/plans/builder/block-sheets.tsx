import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BlockSheet } from '@/components/plans/builder/block-card';
import { BlockOptions } from '@/components/plans/builder/block-options';
import { ChildPicker } from '@/components/plans/builder/child-picker';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { ItemSummary, PlanBlock } from '@/contracts/api.gen';
import type { ItemChildren } from '@/domain/library/local-item';
import { getBlockChildren, getReadableChild } from '@/domain/plans/block-children';
import type { PlanStore } from '@/services/plans/plan-store';

interface BlockSheetsProps {
  store: PlanStore;
  planChildren: ItemChildren;
  teamId: string | undefined;
  sheet: BlockSheet | null;
  onChangeSheet: (sheet: BlockSheet | null) => void;
}

/** The sheets of whichever block `sheet` names. */
export function BlockSheets({
  store,
  planChildren,
  teamId,
  sheet,
  onChangeSheet,
}: BlockSheetsProps): ReactElement {
  const index = useStore(store, ({ blocks }) =>
    blocks.findIndex(({ id }) => id === sheet?.blockId),
  );
  const block = useStore(store, ({ blocks }) => blocks[index]);
  const closeSheet = (): void => onChangeSheet(null);

  function updateBlock(changes: Partial<PlanBlock>): void {
    if (block) store.updateBlock(block.id, changes);
  }

  /** A name that the coach did not type follows the drill. */
  function attachDrawing({ id, title }: ItemSummary): void {
    if (!block) return;
    const previousTitle = getReadableChild(getBlockChildren(block, planChildren).drawing)?.title;
    const hasOwnName = block.name.trim() !== '' && block.name !== previousTitle;
    updateBlock({ drawingId: id, name: hasOwnName ? block.name : title });
  }

  return (
    <>
      <Sheet
        isOpen={sheet?.type === 'options'}
        onClose={closeSheet}
        title={`Block ${index + 1}`}
        subtitle={block?.name.trim()}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {block && (
          <BlockOptions
            store={store}
            blockId={block.id}
            planChildren={planChildren}
            teamId={teamId}
            onChangeSheet={onChangeSheet}
          />
        )}
      </Sheet>
      <ChildPicker
        store={store}
        itemType="drawing"
        teamId={teamId}
        selectedId={block?.drawingId}
        isOpen={sheet?.type === 'drawing'}
        onClose={closeSheet}
        onPick={attachDrawing}
        onRemove={() => updateBlock({ drawingId: null })}
      />
      <ChildPicker
        store={store}
        itemType="clip"
        teamId={teamId}
        selectedId={block?.clipId}
        isOpen={sheet?.type === 'clip'}
        onClose={closeSheet}
        onPick={({ id }) => updateBlock({ clipId: id })}
        onRemove={() => updateBlock({ clipId: null })}
      />
    </>
  );
}
