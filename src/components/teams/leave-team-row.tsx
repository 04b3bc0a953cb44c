import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { Team } from '@/contracts/api.gen';
import { isTeamCoach } from '@/domain/teams/roles';
import { useLeaveTeam } from '@/hooks/teams/use-team-mutations';

export function LeaveTeamRow({ team, onLeft }: { team: Team; onLeft: () => void }): ReactElement {
  const leaveTeam = useLeaveTeam(team, onLeft);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharedItemsNote = isTeamCoach(team)
    ? ' You keep your own items, and the team keeps a copy of those you shared.'
    : '';
  return (
    <>
      <ListRow
        icon="exit-outline"
        title="Leave team"
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <MutationConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Leave ${team.name}?`}
        message={`You’ll need a code to get its calendar, chat and library back.${sharedItemsNote}`}
        confirmLabel="Leave team"
        mutation={leaveTeam}
        variables={undefined}
      />
    </>
  );
}
