import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Sport } from '@/contracts/api.gen';
import { type ItemFilters, toCategoryFilters } from '@/domain/library/item-filters';
import type { ItemCategory } from '@/domain/library/item-labels';

const SEARCH_DEBOUNCE_MS = 250;

export interface FilterSelection {
  search: string;
  category?: ItemCategory;
  sport?: Sport;
  tag?: string;
}

export interface ItemFilterState {
  selection: FilterSelection;
  /** The selection as list filters. The search text follows once typing pauses. */
  filters: ItemFilters;
  selectFilters: (change: Partial<FilterSelection>) => void;
  clearFilters: () => void;
}

/** `requestedSelection` is the initial selection, and replaces it whenever its identity changes. */
export function useItemFilters(requestedSelection?: Partial<FilterSelection>): ItemFilterState {
  const [selection, setSelection] = useState<FilterSelection>({
    search: '',
    ...requestedSelection,
  });
  const [appliedRequest, setAppliedRequest] = useState(requestedSelection);
  if (requestedSelection !== appliedRequest) {
    setAppliedRequest(requestedSelection);
    if (requestedSelection) setSelection({ search: '', ...requestedSelection });
  }
  const [debouncedSearch] = useDebounce(selection.search.trim(), SEARCH_DEBOUNCE_MS);
  const { category, sport, tag } = selection;
  const search = (selection.search && debouncedSearch) || undefined;

  return {
    selection,
    filters: { ...toCategoryFilters(category), sport, tag, search },
    selectFilters: (change) => setSelection((current) => ({ ...current, ...change })),
    clearFilters: () => setSelection({ search: '' }),
  };
}
