import { type ReactElement, useMemo, useState } from 'react';

import { ADDING_BADGE, type CardBadge } from '@/components/library/item-card';
import { ItemCardList } from '@/components/library/item-card-list';
import { ItemFilterBar } from '@/components/library/item-filter-bar';
import { LibraryIllustration } from '@/components/library/library-illustration';
import { MenuChip } from '@/components/library/menu-chip';
import { NoResultsView } from '@/components/library/no-results-view';
import { EmptyView } from '@/components/ui/empty-view';
import { LEVEL_OPTIONS, SPORT_LABELS } from '@/constants/teams';
import type { DiscoverSummary, Level, Sport } from '@/contracts/api.gen';
import type { FeedSort } from '@/domain/discover/feed-filters';
import { formatCount } from '@/domain/format-count';
import { type FixedFilters, hasFilters, listCategories } from '@/domain/library/item-filters';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useFeed } from '@/hooks/discover/use-feed';
import { useItemFilters } from '@/hooks/library/use-item-filters';

interface FeedBrowserProps {
  sort: FeedSort;
  /** The sport filter starts with this, and follows it when it changes. */
  defaultSport?: Sport;
  fixedFilters?: FixedFilters;
  /** The item whose copy is being made. */
  savingItemId?: string;
  onPressItem: (item: DiscoverSummary) => void;
}

function getSaveBadge(item: DiscoverSummary, userId: string): CardBadge | undefined {
  const { saveCount, savedItemId } = item.publication;
  if (savedItemId && item.ownerId !== userId) {
    return { label: `Saved · ${saveCount}`, icon: 'bookmark', tone: 'success' };
  }
  if (saveCount === 0) return undefined;
  return { label: formatCount(saveCount, 'save'), icon: 'bookmark-outline', tone: 'overlay' };
}

/** Search, filter chips and the cards of published items. */
export function FeedBrowser({
  sort,
  defaultSport,
  fixedFilters = {},
  savingItemId,
  onPressItem,
}: FeedBrowserProps): ReactElement {
  const userId = useCurrentUser().id;
  const filterState = useItemFilters(useMemo(() => ({ sport: defaultSport }), [defaultSport]));
  const [level, setLevel] = useState<Level>();
  const { itemType = fixedFilters.itemType, sport = fixedFilters.sport } = filterState.filters;
  const filters = { ...filterState.filters, itemType, sport, level, sort };
  const feed = useFeed(filters);
  const isFiltered =
    level !== undefined || hasFilters({ ...filterState.filters, sport: undefined });

  function clearFilters(): void {
    filterState.clearFilters();
    filterState.selectFilters({ sport: defaultSport });
    setLevel(undefined);
  }

  const emptyFeedView = (
    <EmptyView
      illustration={<LibraryIllustration sport={sport ?? 'soccer'} />}
      title={sport ? `Nothing for ${SPORT_LABELS[sport].toLowerCase()} yet` : 'Nothing here yet'}
      message="Be the first: open something in your library, tap Share and publish it."
      action={
        filterState.selection.sport && {
          label: 'Show all sports',
          onPress: () => filterState.selectFilters({ sport: undefined }),
        }
      }
    />
  );

  return (
    <>
      <ItemFilterBar
        state={filterState}
        searchLabel="Search Discover"
        categories={listCategories(fixedFilters)}
        hasSportFilter={!fixedFilters.sport}
      >
        <MenuChip
          label="Level"
          allLabel="All levels"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={setLevel}
        />
      </ItemFilterBar>
      <ItemCardList
        // Each set of results starts at its top.
        key={JSON.stringify(filters)}
        list={feed}
        onPressItem={onPressItem}
        getFootnote={({ ownerId, ownerName }) => `By ${ownerId === userId ? 'you' : ownerName}`}
        getBadge={(item) => (item.id === savingItemId ? ADDING_BADGE : getSaveBadge(item, userId))}
        emptyView={isFiltered ? <NoResultsView onClear={clearFilters} /> : emptyFeedView}
      />
    </>
  );
}
