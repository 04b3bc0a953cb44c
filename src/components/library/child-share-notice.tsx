import { type ReactElement, useState } from 'react';

import { ChildShareSheet } from '@/components/library/child-share-sheet';
import { Notice } from '@/components/ui/notice';
import type { Item } from '@/contracts/api.gen';
import { listTitles } from '@/domain/library/share-consequences';
import { useMissingShares } from '@/hooks/library/use-child-shares';

/** Stays on a colleague's item for as long as a team cannot see what the user added to it. */
export function ChildShareNotice({ parent }: { parent: Item }): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const [share] = useMissingShares(parent);
  return (
    <>
      {share && (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={`${share.teamName} can’t see ${listTitles(share.children)} yet.`}
          action={{ label: 'Share what you added', onPress: () => setIsSharing(true) }}
        />
      )}
      <ChildShareSheet parent={parent} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </>
  );
}
