import { useState, type ReactElement } from 'react';

import { CreateActionList } from '@/components/library/create-action-list';
import { ItemCardGrid, ItemGridSkeleton } from '@/components/library/item-card-grid';
import { LibraryCountStrip } from '@/components/library/library-count-strip';
import { PendingJoinList } from '@/components/teams/pending-join-list';
import { TeamList } from '@/components/teams/team-list';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { getGreeting } from '@/domain/account/greeting';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useItemList } from '@/hooks/library/use-item-list';
import { useLibraryCounts } from '@/hooks/library/use-library-counts';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import { RunningTimerCard } from '@/screens/timer/running-timer-card';
import type { TabScreenProps } from '@/types/routes';

const RECENT_ITEM_COUNT = 4;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const user = useCurrentUser();
  const itemList = useItemList();
  const countsQuery = useLibraryCounts();
  const { refreshTeams } = useTeamCache();
  const { openItem, createActions } = useItemNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const createTeam = (): void => navigation.navigate('CreateTeam');
  const joinTeam = (): void => navigation.navigate('JoinTeam');
  const discoverAction: MenuAction = {
    label: 'Find a drill',
    subtitle: 'Ready-made, from Discover',
    icon: 'compass-outline',
    onPress: () => navigation.navigate('Discover'),
  };
  useRefetchOnFocus(refreshTeams);

  return (
    <Screen
      title={getGreeting(new Date())}
      subtitle={user.displayName}
      action={<IconButton icon="add" label="Add a team" onPress={() => setIsMenuOpen(true)} />}
      onRefresh={() => Promise.all([refreshTeams(), itemList.refetch(), countsQuery.refetch()])}
    >
      <RunningTimerCard />
      <PendingJoinList />
      <TeamList
        onOpenTeam={(teamId) => navigation.navigate('Team', { teamId })}
        onCreate={createTeam}
        onJoin={joinTeam}
      />
      <Section
        title="My Library"
        action={{ label: 'See all', onPress: () => navigation.navigate('Library', {}) }}
      >
        <LibraryCountStrip
          counts={countsQuery.data}
          onSelect={(category) => navigation.navigate('Library', { category })}
        />
        <QueryView query={itemList} skeleton={<ItemGridSkeleton cardCount={2} />}>
          {(items) =>
            items.length > 0 ? (
              <ItemCardGrid items={items.slice(0, RECENT_ITEM_COUNT)} onOpenItem={openItem} />
            ) : (
              <CreateActionList actions={[discoverAction, ...createActions]} />
            )
          }
        </QueryView>
      </Section>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Add a team"
        actions={[
          { label: 'Create a team', icon: 'add', onPress: createTeam },
          { label: 'Join with code', icon: 'keypad-outline', onPress: joinTeam },
        ]}
      />
    </Screen>
  );
}
