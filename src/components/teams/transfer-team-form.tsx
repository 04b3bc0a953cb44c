import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { SkeletonRows } from '@/components/ui/skeleton';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import type { Membership, Team } from '@/contracts/api.gen';
import { useMembers } from '@/hooks/teams/use-members';
import { useTransferTeam } from '@/hooks/teams/use-team-mutations';

/** The caller unmounts the form once the user no longer owns `team`. */
export function TransferTeamForm({ team }: { team: Team }): ReactElement {
  const membersQuery = useMembers(team.id);
  const transferTeam = useTransferTeam(team);
  const [newOwner, setNewOwner] = useState<Membership | null>(null);

  function renderCandidates(members: Membership[]): ReactElement {
    const candidates = members.filter(
      ({ role, accountRole }) => role !== 'owner' && accountRole === 'coach',
    );
    if (candidates.length === 0) {
      return (
        <EmptyView
          icon="people-outline"
          title="No other coach yet"
          message="Only a member with a coach account can own the team. Invite one from the Roster first."
        />
      );
    }
    return (
      <>
        <RowGroup footnote="You stay on as staff. Only the new owner can hand the team back.">
          {candidates.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={TEAM_ROLE_LABELS[member.role]}
              isSelected={member.userId === newOwner?.userId}
              onPress={() => setNewOwner(member)}
            />
          ))}
        </RowGroup>
        <SheetFooter>
          <ErrorNotice error={transferTeam.error} />
          <Button
            label={newOwner ? `Make ${newOwner.displayName} the owner` : 'Choose the new owner'}
            isDisabled={!newOwner}
            isBusy={transferTeam.isPending}
            onPress={() => newOwner && transferTeam.mutate(newOwner)}
          />
        </SheetFooter>
      </>
    );
  }

  return (
    <QueryView query={membersQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {renderCandidates}
    </QueryView>
  );
}
