import type { ReactElement } from 'react';

import { ItemCardList } from '@/components/library/item-card-list';
import { ItemFilterBar } from '@/components/library/item-filter-bar';
import { NoResultsView } from '@/components/library/no-results-view';
import type { ItemSummary } from '@/contracts/api.gen';
import { type FixedFilters, hasFilters, listCategories } from '@/domain/library/item-filters';
import { type FilterSelection, useItemFilters } from '@/hooks/library/use-item-filters';
import { type ItemListOptions, useItemList } from '@/hooks/library/use-item-list';
import { useLibraryTags } from '@/hooks/library/use-library-tags';

interface ItemBrowserProps extends Omit<ItemListOptions, 'filters'> {
  fixedFilters?: FixedFilters;
  /** Applied whenever its identity changes, as that of route params does. */
  requestedSelection?: Partial<FilterSelection>;
  /** Shown when the library is empty without any filter of the user's. */
  emptyView: ReactElement;
  selectedIds?: readonly string[];
  onPressItem: (item: ItemSummary) => void;
}

/** Search, filter chips and the cards of My Library or of one team's library. */
export function ItemBrowser({
  teamId,
  isSavedOnly,
  fixedFilters = {},
  requestedSelection,
  emptyView,
  ...listProps
}: ItemBrowserProps): ReactElement {
  const filterState = useItemFilters(requestedSelection);
  const { itemType = fixedFilters.itemType, sport = fixedFilters.sport } = filterState.filters;
  const list = useItemList({
    teamId,
    isSavedOnly,
    filters: { ...filterState.filters, itemType, sport },
  });
  const tags = useLibraryTags(teamId);
  const isFiltered = hasFilters(filterState.filters);
  const isLibraryEmpty = list.data?.length === 0 && !hasFilters(filterState.selection);

  return (
    <>
      {!isLibraryEmpty && (
        <ItemFilterBar
          state={filterState}
          searchLabel={teamId ? 'Search the team library' : 'Search My Library'}
          categories={listCategories(fixedFilters)}
          hasSportFilter={!teamId && !fixedFilters.sport}
          tags={tags}
        />
      )}
      <ItemCardList
        // Remounting resets the scroll offset for each set of results.
        key={JSON.stringify(filterState.filters)}
        {...listProps}
        list={list}
        emptyView={isFiltered ? <NoResultsView onClear={filterState.clearFilters} /> : emptyView}
      />
    </>
  );
}
