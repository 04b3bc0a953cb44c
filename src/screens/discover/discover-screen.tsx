import { type ReactElement, useCallback, useState } from 'react';

import { FeedBrowser } from '@/components/discover/feed-browser';
import { SortButton } from '@/components/discover/sort-button';
import { Screen } from '@/components/ui/screen';
import type { DiscoverSummary } from '@/contracts/api.gen';
import type { FeedSort } from '@/domain/discover/feed-filters';
import { useFeedRefresh } from '@/hooks/discover/use-feed';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import type { TabScreenProps } from '@/types/routes';

export function DiscoverScreen({ navigation }: TabScreenProps<'Discover'>): ReactElement {
  const sport = useCurrentTeam()?.sport;
  const [sort, setSort] = useState<FeedSort>('newest');
  const openItem = useCallback(
    ({ id }: DiscoverSummary) => navigation.navigate('PublishedItem', { itemId: id }),
    [navigation],
  );
  useFeedRefresh();

  return (
    <Screen
      title="Discover"
      subtitle="From other coaches"
      layout="fixed"
      action={<SortButton value={sort} onChange={setSort} />}
    >
      <FeedBrowser sort={sort} defaultSport={sport} onPressItem={openItem} />
    </Screen>
  );
}
