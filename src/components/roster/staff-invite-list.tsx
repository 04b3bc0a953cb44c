import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { InviteCodeCard } from '@/components/teams/invite-code-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { QueryView } from '@/components/ui/query-view';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { SkeletonRows } from '@/components/ui/skeleton';
import { STAFF_ROLE_DESCRIPTION } from '@/constants/teams';
import type { Team } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import {
  useCreateStaffInvite,
  useRevokeStaffInvite,
  useStaffInvites,
} from '@/hooks/roster/use-staff-invites';

/** The team's unredeemed staff codes, for the owner. Requires a Sheet ancestor. */
export function StaffInviteList({ team }: { team: Team }): ReactElement {
  const invitesQuery = useStaffInvites(team.id);
  const createInvite = useCreateStaffInvite(team.id);
  const revokeInvite = useRevokeStaffInvite(team.id);
  const hasInvites = Boolean(invitesQuery.data?.length);
  return (
    <>
      <AppText color="textSecondary">
        {STAFF_ROLE_DESCRIPTION} Each coach gets a code of their own, which works once and lasts{' '}
        {LIMITS.staffInviteLifetimeDays} days.
      </AppText>
      <QueryView query={invitesQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(invites) =>
          invites.map(({ code, expiresAt }) => (
            <InviteCodeCard
              key={code}
              team={team}
              code={code}
              description={`Unused · expires ${format(expiresAt, 'd MMM')}`}
              action={
                <Button
                  label="Revoke"
                  accessibilityLabel={`Revoke ${code}`}
                  variant="destructiveGhost"
                  size="compact"
                  isBusy={revokeInvite.isPending && revokeInvite.variables === code}
                  onPress={() => revokeInvite.mutate(code)}
                />
              }
            />
          ))
        }
      </QueryView>
      <SheetFooter>
        <ErrorNotice error={createInvite.error} />
        <Button
          label={hasInvites ? 'Create another code' : 'Create a staff code'}
          variant={hasInvites ? 'secondary' : 'primary'}
          isBusy={createInvite.isPending}
          onPress={() => createInvite.mutate()}
        />
      </SheetFooter>
    </>
  );
}
