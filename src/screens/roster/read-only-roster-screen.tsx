import type { ReactElement } from 'react';

import { RosterList } from '@/components/roster/roster-list';
import { Screen } from '@/components/ui/screen';
import { useTeam } from '@/hooks/teams/use-team';
import { MissingTeamScreen } from '@/screens/teams/missing-team-screen';
import type { RootScreenProps } from '@/types/routes';

/** For a player account, whose tabs have no Roster. */
export function ReadOnlyRosterScreen({
  navigation,
  route,
}: RootScreenProps<'ReadOnlyRoster'>): ReactElement {
  const teamQuery = useTeam(route.params.teamId);
  const team = teamQuery.data;
  if (!team) return <MissingTeamScreen query={teamQuery} onBack={navigation.goBack} />;
  return (
    <Screen title="Roster" subtitle={team.name} layout="fixed" onBack={navigation.goBack}>
      <RosterList team={team} />
    </Screen>
  );
}
