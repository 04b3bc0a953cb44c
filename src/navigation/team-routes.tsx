import { useEffect, type ReactElement } from 'react';

import { useCurrentTeam, useSetCurrentTeam } from '@/hooks/teams/use-current-team';
import { useTeam } from '@/hooks/teams/use-team';
import { useTeamLossNotice } from '@/hooks/teams/use-team-loss-notice';
import { TeamTabs } from '@/navigation/team-tabs';
import { MissingTeamScreen } from '@/screens/teams/missing-team-screen';
import type { RootScreenProps } from '@/types/routes';

export function CoachTeamRoute({ route, navigation }: RootScreenProps<'Team'>): ReactElement {
  const { teamId } = route.params;
  const teamQuery = useTeam(teamId);
  const setCurrentTeam = useSetCurrentTeam();

  useEffect(() => setCurrentTeam(teamId), [setCurrentTeam, teamId]);

  if (!teamQuery.data) return <MissingTeamScreen query={teamQuery} onBack={navigation.goBack} />;
  return <TeamTabs team={teamQuery.data} />;
}

export function PlayerMainRoute(): ReactElement {
  const team = useCurrentTeam();
  useTeamLossNotice(team);
  return <TeamTabs team={team} />;
}

/** A player's team is their main screen, so opening one selects it and returns there. */
export function PlayerTeamRoute({ route, navigation }: RootScreenProps<'Team'>): null {
  const setCurrentTeam = useSetCurrentTeam();

  useEffect(() => {
    const { teamId, screen = 'Hub' } = route.params;
    setCurrentTeam(teamId);
    navigation.popTo('Main', { screen });
  }, [navigation, route.params, setCurrentTeam]);

  return null;
}
