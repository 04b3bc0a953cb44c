import { useState, type ReactElement } from 'react';

import { StaffInviteList } from '@/components/roster/staff-invite-list';
import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { Team } from '@/contracts/api.gen';
import { describePlayerInvite } from '@/domain/teams/describe-team';

const INVITEE_OPTIONS = [
  { value: 'player', label: 'Players' },
  { value: 'staff', label: 'Staff coach' },
] as const;

interface InviteSheetProps {
  team: Team;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ team, isOpen, onClose }: InviteSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Invite" subtitle={team.name}>
      <InviteOptions team={team} />
    </Sheet>
  );
}

function InviteOptions({ team }: { team: Team }): ReactElement {
  const [invitee, setInvitee] = useState<'player' | 'staff'>('player');
  return (
    <>
      {team.role === 'owner' && (
        <SegmentedControl
          label="Who to invite"
          options={INVITEE_OPTIONS}
          value={invitee}
          onChange={setInvitee}
        />
      )}
      {invitee === 'player' && team.inviteCode ? (
        <InviteCodeCard
          team={team}
          code={team.inviteCode}
          description={describePlayerInvite(team)}
        />
      ) : null}
      {invitee === 'staff' && <StaffInviteList team={team} />}
    </>
  );
}
