import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { STAFF_ROLE_DESCRIPTION } from '@/constants/teams';
import type { Team } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { describePlayerInvite } from '@/domain/teams/describe-team';
import { useCreateStaffInvite } from '@/hooks/roster/use-create-staff-invite';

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
  const createStaffInvite = useCreateStaffInvite(team.id);
  const staffInvite = createStaffInvite.data;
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
      {invitee === 'staff' && staffInvite && (
        <InviteCodeCard
          team={team}
          code={staffInvite.code}
          description={`For one coach, until ${format(staffInvite.expiresAt, 'd MMMM')}. Copy or share it now: it isn’t shown again.`}
        />
      )}
      {invitee === 'staff' && !staffInvite && (
        <>
          <AppText color="textSecondary">
            {STAFF_ROLE_DESCRIPTION} Each coach gets a code of their own, which works once and lasts{' '}
            {LIMITS.staffInviteLifetimeDays} days.
          </AppText>
          <SheetFooter>
            <ErrorNotice error={createStaffInvite.error} />
            <Button
              label="Create a staff code"
              isBusy={createStaffInvite.isPending}
              onPress={() => createStaffInvite.mutate()}
            />
          </SheetFooter>
        </>
      )}
    </>
  );
}
