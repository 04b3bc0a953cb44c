import type { ReactElement, ReactNode } from 'react';

import { PersonActionRow } from '@/components/roster/person-action-row';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import type { JoinRequest } from '@/contracts/api.gen';
import { useDecideJoinRequest, useJoinRequests } from '@/hooks/roster/use-join-requests';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';

/** For the team's coaches; renders nothing without pending requests. */
export function JoinRequestList({ teamId }: { teamId: string }): ReactNode {
  const { data: requests = [], refetch } = useJoinRequests(teamId);
  useRefetchOnFocus(refetch);
  if (requests.length === 0) return null;
  return (
    <RowGroup title={`Asking to join · ${requests.length}`}>
      {requests.map((request) => (
        <JoinRequestRow key={request.userId} teamId={teamId} request={request} />
      ))}
    </RowGroup>
  );
}

function JoinRequestRow({
  teamId,
  request,
}: {
  teamId: string;
  request: JoinRequest;
}): ReactElement {
  const { mutate: decideRequest, isPending } = useDecideJoinRequest(teamId, request);
  const name = request.displayName;
  return (
    <PersonActionRow name={name}>
      <IconButton
        icon="close"
        label={`Decline ${name}`}
        isDisabled={isPending}
        onPress={() => decideRequest('decline')}
      />
      <IconButton
        icon="checkmark"
        variant="primary"
        label={`Approve ${name}`}
        isDisabled={isPending}
        onPress={() => decideRequest('approve')}
      />
    </PersonActionRow>
  );
}
