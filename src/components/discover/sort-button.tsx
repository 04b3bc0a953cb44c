import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { Chip } from '@/components/ui/chip';
import type { FeedSort } from '@/domain/discover/feed-filters';

const SORTS: readonly FeedSort[] = ['newest', 'most_saved'];
const SORT_LABELS: Record<FeedSort, string> = { newest: 'Newest', most_saved: 'Most saved' };

interface SortButtonProps {
  value: FeedSort;
  onChange: (sort: FeedSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={SORT_LABELS[value]}
        accessibilityLabel={`Sort: ${SORT_LABELS[value]}`}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        actions={SORTS.map((sort) => ({
          label: SORT_LABELS[sort],
          isSelected: sort === value,
          onPress: () => onChange(sort),
        }))}
      />
    </>
  );
}
