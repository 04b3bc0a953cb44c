import { useState, type ReactElement } from 'react';

import { TransferTeamForm } from '@/components/teams/transfer-team-form';
import { ListRow } from '@/components/ui/list-row';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { Team } from '@/contracts/api.gen';
import { describeMemberCount } from '@/domain/teams/describe-team';
import { useDeleteTeam } from '@/hooks/teams/use-team-mutations';

interface TeamOwnershipGroupProps {
  team: Team;
  title: string;
  footnote?: string;
  onDeleted?: () => void;
}

export function TeamOwnershipGroup({
  team,
  title,
  footnote,
  onDeleted,
}: TeamOwnershipGroupProps): ReactElement {
  const deleteTeam = useDeleteTeam(team, onDeleted);
  const [openSheet, setOpenSheet] = useState<'transfer' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <RowGroup title={title} footnote={footnote}>
        <ListRow
          icon="swap-horizontal"
          title="Transfer ownership"
          onPress={() => setOpenSheet('transfer')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete team"
          isDestructive
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <Sheet
        isOpen={openSheet === 'transfer'}
        onClose={closeSheet}
        title="Transfer ownership"
        subtitle={team.name}
      >
        <TransferTeamForm team={team} />
      </Sheet>
      <MutationConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete ${team.name}?`}
        message={`Its calendar, chat and roster of ${describeMemberCount(team.memberCount)} are deleted for everyone. Coaches keep their own drills, plans and video. This can’t be undone.`}
        confirmLabel="Delete team"
        mutation={deleteTeam}
        variables={undefined}
      />
    </>
  );
}
