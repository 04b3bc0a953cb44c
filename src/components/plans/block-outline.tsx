import type { ReactNode } from 'react';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Plan } from '@/contracts/api.gen';
import { getBlockChildren, getReadableChild } from '@/domain/plans/block-children';
import type { TimerBlock } from '@/domain/timer/practice-timer';
import { formatBlockLength } from '@/domain/timer/timer-labels';

interface BlockOutlineProps {
  title?: string;
  /** Supplies the drills and the leaders. */
  plan: Plan | undefined;
  blocks: readonly TimerBlock[];
}

/** Blocks as one short row each. */
export function BlockOutline({ title, plan, blocks }: BlockOutlineProps): ReactNode {
  if (blocks.length === 0) return null;
  return (
    <RowGroup title={title}>
      {blocks.map((timedBlock) => {
        const block = plan?.blocks.find(({ id }) => id === timedBlock.id);
        const drawing = plan && block && getReadableChild(getBlockChildren(block, plan).drawing);
        const details = [formatBlockLength(timedBlock), block?.leaderName?.trim()];
        return (
          <ListRow
            key={timedBlock.id}
            title={timedBlock.title}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={drawing ? <BlockThumbnail child={drawing} /> : null}
          />
        );
      })}
    </RowGroup>
  );
}
