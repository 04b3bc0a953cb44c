import type { ReactElement } from 'react';

import { NoTeamView } from '@/components/teams/no-team-view';
import { PendingJoinList } from '@/components/teams/pending-join-list';
import type { ButtonAction } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { getGreeting } from '@/domain/account/greeting';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { usePendingJoins } from '@/hooks/teams/use-pending-joins';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { useTeams } from '@/hooks/teams/use-teams';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import type { TabScreenProps } from '@/types/routes';

/** What a player sees until they belong to a team. */
export function PlayerHomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const user = useCurrentUser();
  const teamsQuery = useTeams();
  const hasPendingJoin = usePendingJoins().length > 0;
  const { refreshTeams } = useTeamCache();
  const joinAction: ButtonAction = {
    label: 'Join with code',
    icon: 'keypad-outline',
    onPress: () => navigation.navigate('JoinTeam'),
  };
  useRefetchOnFocus(refreshTeams);

  return (
    <Screen title={getGreeting(new Date())} subtitle={user.displayName} onRefresh={refreshTeams}>
      <PendingJoinList />
      <QueryView query={teamsQuery}>
        {() =>
          hasPendingJoin ? (
            <NoTeamView
              title="Almost there"
              message="Your team opens here as soon as a coach approves you."
              secondaryAction={{ ...joinAction, label: 'Enter another code' }}
            />
          ) : (
            <NoTeamView
              title="Find your team"
              message="Ask your coach for the team’s code to see its calendar, chat, drills and video."
              action={joinAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
