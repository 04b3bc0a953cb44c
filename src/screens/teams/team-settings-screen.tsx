import type { ReactElement } from 'react';

import { JoinRequestList } from '@/components/roster/join-request-list';
import { LeaveTeamRow } from '@/components/teams/leave-team-row';
import { TeamAccessGroup } from '@/components/teams/team-access-group';
import { TeamBanner } from '@/components/teams/team-banner';
import { TeamDetailsGroup } from '@/components/teams/team-details-group';
import { TeamOwnershipGroup } from '@/components/teams/team-ownership-group';
import { TeamPreferencesGroup } from '@/components/teams/team-preferences-group';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { isTeamCoach } from '@/domain/teams/roles';
import { useTeam } from '@/hooks/teams/use-team';
import { MissingTeamScreen } from '@/screens/teams/missing-team-screen';
import type { RootScreenProps } from '@/types/routes';

export function TeamSettingsScreen({
  navigation,
  route,
}: RootScreenProps<'TeamSettings'>): ReactElement {
  const teamQuery = useTeam(route.params.teamId);
  const team = teamQuery.data;
  if (!team) return <MissingTeamScreen query={teamQuery} onBack={navigation.popToTop} />;

  const isOwner = team.role === 'owner';
  return (
    <Screen title="Team settings" onBack={navigation.goBack}>
      <TeamBanner team={team} />
      <TeamDetailsGroup team={team} />
      {isOwner && <TeamAccessGroup team={team} />}
      {isTeamCoach(team) && <JoinRequestList teamId={team.id} />}
      <TeamPreferencesGroup team={team} />
      {isOwner ? (
        <TeamOwnershipGroup
          team={team}
          title="Ownership"
          footnote="To leave the team, transfer it to another coach first."
          onDeleted={navigation.popToTop}
        />
      ) : (
        <RowGroup>
          <LeaveTeamRow team={team} onLeft={navigation.popToTop} />
        </RowGroup>
      )}
    </Screen>
  );
}
