import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { BlockSheet } from '@/components/plans/builder/block-card';
import { LeaderField } from '@/components/plans/builder/leader-field';
import { Field } from '@/components/ui/field';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { PlanBlock } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import type { ItemChildren } from '@/domain/library/local-item';
import { describeChild, getBlockChildren } from '@/domain/plans/block-children';
import { getBlockError } from '@/domain/plans/plan-validation';
import type { PlanStore } from '@/services/plans/plan-store';

interface BlockOptionsProps {
  store: PlanStore;
  blockId: string;
  planChildren: ItemChildren;
  teamId: string | undefined;
  onChangeSheet: (sheet: BlockSheet | null) => void;
}

export function BlockOptions({
  store,
  blockId,
  planChildren,
  teamId,
  onChangeSheet,
}: BlockOptionsProps): ReactNode {
  const { createUuid } = useAdapters();
  const showToast = useShowToast();
  const blocks = useStore(store, (state) => state.blocks);
  const index = blocks.findIndex(({ id }) => id === blockId);
  const block = blocks[index];
  if (!block) return null;
  const { drawing, clip } = getBlockChildren(block, planChildren);
  const playerCountError = getBlockError(block, 'playerCount');

  function deleteBlock(deletedBlock: PlanBlock): void {
    store.removeBlock(blockId);
    const action = { label: 'Undo', onPress: () => store.insertBlock(deletedBlock, index) };
    showToast('Block deleted', { tone: 'info', action });
  }

  function renderAction(title: string, icon: IconName, runAction: () => void): ReactNode {
    return (
      <ListRow
        title={title}
        icon={icon}
        trailing={null}
        isDestructive={icon === 'trash-outline'}
        onPress={() => {
          onChangeSheet(null);
          runAction();
        }}
      />
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Drill"
          icon="brush-outline"
          subtitle={drawing ? describeChild(drawing, 'Drill') : 'None'}
          onPress={() => onChangeSheet({ type: 'drawing', blockId })}
        />
        <ListRow
          title="Clip"
          icon="film-outline"
          subtitle={clip ? describeChild(clip, 'Clip') : 'None'}
          onPress={() => onChangeSheet({ type: 'clip', blockId })}
        />
      </RowGroup>
      <LeaderField
        teamId={teamId}
        value={block.leaderName ?? ''}
        onChange={(name) => store.updateBlock(blockId, { leaderName: name || null })}
        error={getBlockError(block, 'leaderName')}
      />
      <Field
        label="Players needed"
        hint="You’ll see a warning if fewer are going. Leave it at 0 for any number."
        error={playerCountError}
      >
        <Stepper
          label="Players needed"
          value={block.playerCount ?? 0}
          onChange={(newPlayerCount) =>
            store.updateBlock(blockId, { playerCount: newPlayerCount || null })
          }
          min={0}
          max={LIMITS.teamMemberMaxCount}
          isInvalid={playerCountError !== undefined}
        />
      </Field>
      <RowGroup>
        {index > 0 && renderAction('Move up', 'arrow-up', () => store.moveBlock(index, index - 1))}
        {index < blocks.length - 1 &&
          renderAction('Move down', 'arrow-down', () => store.moveBlock(index, index + 1))}
        {blocks.length < LIMITS.planBlockMaxCount &&
          renderAction('Duplicate', 'copy-outline', () =>
            store.insertBlock({ ...block, id: createUuid() }, index + 1),
          )}
        {blocks.length > LIMITS.planBlockMinCount &&
          renderAction('Delete block', 'trash-outline', () => deleteBlock(block))}
      </RowGroup>
    </>
  );
}
