import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/empty-view';

export function NoResultsView({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyView
      icon="search-outline"
      title="No results"
      message="Try other words or fewer filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
