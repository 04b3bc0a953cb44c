import type { ReactNode } from 'react';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { Plan } from '@/contracts/api.gen';
import { getBlockChildren, getReadableChild } from '@/domain/plans/block-children';
import type { TimerBlock } from '@/domain/timer/practice-timer';
import { formatCountdown } from '@/domain/timer/timer-labels';

const VISIBLE_BLOCK_COUNT = 3;

/** The next few blocks, so that their drills can be set up in time. */
export function UpcomingBlocks({ plan, blocks }: { plan: Plan; blocks: TimerBlock[] }): ReactNode {
  if (blocks.length === 0) return null;
  return (
    <RowGroup title="Coming up">
      {blocks.slice(0, VISIBLE_BLOCK_COUNT).map(({ id, title, durationMs }) => {
        const block = plan.blocks.find((candidate) => candidate.id === id);
        const drawing = block && getReadableChild(getBlockChildren(block, plan).drawing);
        const leaderName = block?.leaderName?.trim();
        return (
          <ListRow
            key={id}
            title={title}
            subtitle={[formatCountdown(durationMs), leaderName].filter(Boolean).join(' · ')}
            trailing={drawing ? <BlockThumbnail child={drawing} /> : null}
          />
        );
      })}
    </RowGroup>
  );
}
