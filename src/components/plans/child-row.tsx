import type { ReactNode } from 'react';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { ListRow } from '@/components/ui/list-row';
import type { Clip, Drawing } from '@/contracts/api.gen';
import { describeItem } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';
import { type BlockChild, describeChild } from '@/domain/plans/block-children';

interface ChildRowProps {
  child: BlockChild<Drawing | Clip>;
  noun: 'Drill' | 'Clip';
  onOpenItem: (itemId: string) => void;
}

/** A block's drill or clip, or the reason why it cannot be opened. */
export function ChildRow({ child, noun, onOpenItem }: ChildRowProps): ReactNode {
  if (!child) return null;
  const rowProps = { leading: <BlockThumbnail child={child} />, isPadded: false };
  if (typeof child === 'string')
    return <ListRow {...rowProps} title={describeChild(child, noun)} />;
  return (
    <ListRow
      {...rowProps}
      title={child.title}
      subtitle={describeItem(summarizeItem(child))}
      maxLineCount={2}
      onPress={() => onOpenItem(child.id)}
    />
  );
}
