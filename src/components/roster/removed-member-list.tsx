import type { ReactElement } from 'react';

import { PersonActionRow } from '@/components/roster/person-action-row';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { SkeletonRows } from '@/components/ui/skeleton';
import { formatDate } from '@/domain/format-time';
import { useAllowRemovedMember, useRemovedMembers } from '@/hooks/roster/use-removed-members';

export function RemovedMemberList({ teamId }: { teamId: string }): ReactElement {
  const removedQuery = useRemovedMembers(teamId);
  const allowMember = useAllowRemovedMember(teamId);
  return (
    <QueryView query={removedQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {(members) =>
        members.length === 0 ? (
          <EmptyView
            icon="people-outline"
            title="No removed members"
            message="People you remove are listed here until you allow them back."
          />
        ) : (
          <RowGroup footnote="Someone you allow back still needs the invite code to join.">
            {members.map((member) => (
              <PersonActionRow
                key={member.userId}
                name={member.displayName}
                subtitle={`Removed ${formatDate(member.removedAt)}`}
              >
                <Button
                  label="Allow"
                  accessibilityLabel={`Allow ${member.displayName} back`}
                  variant="secondary"
                  size="compact"
                  isBusy={allowMember.isPending && allowMember.variables.userId === member.userId}
                  onPress={() => allowMember.mutate(member)}
                />
              </PersonActionRow>
            ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}
