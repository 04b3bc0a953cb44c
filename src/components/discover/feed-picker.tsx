import type { ReactElement } from 'react';

import { FeedBrowser } from '@/components/discover/feed-browser';
import type { ItemSummary } from '@/contracts/api.gen';
import type { FixedFilters } from '@/domain/library/item-filters';
import { summarizeItem } from '@/domain/library/item-summary';
import { useSaveCopy } from '@/hooks/discover/use-save-copy';
import { useShowError } from '@/hooks/use-show-error';

interface FeedPickerProps {
  filters: FixedFilters | undefined;
  /** Receives the user's copy of the item that they tapped. */
  onPick: (copy: ItemSummary) => void;
}

export function FeedPicker({ filters, onPick }: FeedPickerProps): ReactElement {
  const saveCopy = useSaveCopy();
  const showError = useShowError();

  function pickItem({ id }: ItemSummary): void {
    if (saveCopy.isPending) return;
    saveCopy.mutate(id, { onSuccess: (copy) => onPick(summarizeItem(copy)), onError: showError });
  }

  return (
    <FeedBrowser
      sort="most_saved"
      fixedFilters={filters}
      savingItemId={saveCopy.isPending ? saveCopy.variables : undefined}
      onPressItem={pickItem}
    />
  );
}
