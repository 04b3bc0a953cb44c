import { type ReactElement, useState } from 'react';

import { ShareSheet } from '@/components/library/share-sheet';
import { Notice } from '@/components/ui/notice';
import { describeExcludedReaders } from '@/domain/library/excluded-readers';
import { useItemSharing } from '@/hooks/library/use-item-sharing';

interface ShareOfferProps {
  itemId: string;
  teamId: string;
}

/** A chat card or an event's link grants no access, so the coach is offered the share it needs. */
export function ShareOffer({ itemId, teamId }: ShareOfferProps): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const teamSharing = useItemSharing(itemId).data?.teams.find((team) => team.teamId === teamId);
  const warning = teamSharing && describeExcludedReaders(teamSharing);
  return (
    <>
      {warning ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={warning}
          action={{ label: 'Share with the team', onPress: () => setIsSharing(true) }}
        />
      ) : null}
      <ShareSheet
        itemId={itemId}
        teamId={teamId}
        audience="team"
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}
