import { useState, type ReactElement } from 'react';

import { InviteSheet } from '@/components/roster/invite-sheet';
import { JoinRequestList } from '@/components/roster/join-request-list';
import { MemberSheet } from '@/components/roster/member-sheet';
import { RosterList } from '@/components/roster/roster-list';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { useOpenTeam } from '@/context/open-team-context';
import type { Membership } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { TeamTabScreen } from '@/screens/teams/team-tab-screen';

export function RosterScreen(): ReactElement {
  const team = useOpenTeam();
  const [openSheet, setOpenSheet] = useState<'invite' | 'member' | null>(null);
  const [selectedMember, setSelectedMember] = useState<Membership | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openInviteSheet = (): void => setOpenSheet('invite');
  const canInvite = isTeamCoach(team);

  function selectMember(member: Membership): void {
    setSelectedMember(member);
    setOpenSheet('member');
  }

  return (
    <TeamTabScreen
      title="Roster"
      layout="fixed"
      action={canInvite && <Button label="Invite" size="compact" onPress={openInviteSheet} />}
    >
      <RosterList
        team={team}
        header={canInvite ? <JoinRequestList teamId={team.id} /> : undefined}
        noPlayersView={
          <EmptyView
            icon="people-outline"
            title="No players yet"
            message="Share the team’s code and they appear here as they join."
            action={{ label: 'Invite players', onPress: openInviteSheet }}
          />
        }
        onSelectMember={team.role === 'owner' ? selectMember : undefined}
      />
      <InviteSheet team={team} isOpen={openSheet === 'invite'} onClose={closeSheet} />
      {selectedMember && (
        <MemberSheet member={selectedMember} isOpen={openSheet === 'member'} onClose={closeSheet} />
      )}
    </TeamTabScreen>
  );
}
