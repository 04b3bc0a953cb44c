import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { NoTeamView } from '@/components/teams/no-team-view';
import { PendingJoinList } from '@/components/teams/pending-join-list';
import { TeamCard } from '@/components/teams/team-card';
import { ActionMenu } from '@/components/ui/action-menu';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import { getGreeting } from '@/domain/account/greeting';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useTeams } from '@/hooks/teams/use-teams';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { TabScreenProps } from '@/types/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const teamsQuery = useTeams();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  useRefetchOnFocus(teamsQuery.refetch);

  const createTeam = (): void => navigation.navigate('CreateTeam');
  const joinAction = {
    label: 'Join with code',
    icon: 'keypad-outline',
    onPress: () => navigation.navigate('JoinTeam'),
  } as const;

  return (
    <Screen
      title={getGreeting(new Date())}
      subtitle={user.displayName}
      action={<IconButton icon="add" label="Add a team" onPress={() => setIsMenuOpen(true)} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <PendingJoinList />
      <QueryView query={teamsQuery} skeleton={<Skeleton height={148} radius={RADIUS.card} />}>
        {(teams) =>
          teams.length === 0 ? (
            <Card isPadded={false}>
              <NoTeamView
                title="Bring your team together"
                message="One place for your calendar, chat, drills, plans and video."
                action={{ label: 'Create your first team', onPress: createTeam }}
                secondaryAction={joinAction}
              />
            </Card>
          ) : (
            teams.map((team) => (
              <TeamCard
                key={team.id}
                team={team}
                onPress={() => navigation.navigate('Team', { teamId: team.id })}
              />
            ))
          )
        }
      </QueryView>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Add a team"
        actions={[{ label: 'Create a team', icon: 'add', onPress: createTeam }, joinAction]}
      />
    </Screen>
  );
}
