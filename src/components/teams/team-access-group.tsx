import { useState, type ReactElement } from 'react';

import { RemovedMemberList } from '@/components/roster/removed-member-list';
import { ListRow } from '@/components/ui/list-row';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Team } from '@/contracts/api.gen';
import { useReplaceInviteCode, useUpdateTeam } from '@/hooks/teams/use-team-mutations';
import { useShowError } from '@/hooks/use-show-error';

/** The owner's settings for who can join. */
export function TeamAccessGroup({ team }: { team: Team }): ReactElement {
  const updateTeam = useUpdateTeam(team);
  const replaceInviteCode = useReplaceInviteCode(team);
  const showError = useShowError();
  const [openSheet, setOpenSheet] = useState<'code' | 'removed' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const pendingValue = updateTeam.isPending ? updateTeam.variables.requiresApproval : undefined;

  return (
    <>
      <RowGroup title="Joining">
        <SwitchRow
          icon="shield-checkmark-outline"
          title="Approve new members"
          subtitle="A coach lets them in"
          value={pendingValue ?? team.requiresApproval}
          onChange={(requiresApproval) =>
            updateTeam.mutate({ requiresApproval }, { onError: showError })
          }
        />
        <ListRow
          icon="refresh"
          title="New invite code"
          subtitle={`Replaces ${team.inviteCode}`}
          onPress={() => setOpenSheet('code')}
        />
        <ListRow
          icon="person-remove-outline"
          title="Removed members"
          onPress={() => setOpenSheet('removed')}
        />
      </RowGroup>
      <MutationConfirmSheet
        isOpen={openSheet === 'code'}
        onClose={closeSheet}
        title="Replace the invite code?"
        message={`${team.inviteCode} stops working at once. Everyone who has already joined stays on the team.`}
        confirmLabel="Replace code"
        isDestructive={false}
        mutation={replaceInviteCode}
        variables={undefined}
      />
      <Sheet isOpen={openSheet === 'removed'} onClose={closeSheet} title="Removed members">
        <RemovedMemberList teamId={team.id} />
      </Sheet>
    </>
  );
}
