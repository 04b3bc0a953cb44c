import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { usePendingJoins, useWithdrawJoinRequest } from '@/hooks/teams/use-pending-joins';

export function PendingJoinList(): ReactNode {
  const requests = usePendingJoins();
  const withdrawRequest = useWithdrawJoinRequest();
  if (requests.length === 0) return null;
  return (
    <RowGroup>
      {requests.map((request) => (
        <ListRow
          key={request.teamId}
          icon="hourglass-outline"
          title={request.teamName}
          subtitle="Waiting for a coach"
          trailing={
            <IconButton
              icon="close"
              label={`Withdraw request to join ${request.teamName}`}
              isDisabled={withdrawRequest.isPending}
              onPress={() => withdrawRequest.mutate(request)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
