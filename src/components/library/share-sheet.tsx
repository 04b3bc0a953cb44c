import type { ReactElement } from 'react';

import { ShareForm } from '@/components/library/share-form';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { Item } from '@/contracts/api.gen';
import { isOnServer, type QueuedWrite } from '@/domain/library/local-edit';
import type { TeamAudience } from '@/domain/library/share-consequences';
import { useItem } from '@/hooks/library/use-item';
import { useItemSharing } from '@/hooks/library/use-item-sharing';
import { useIsOnline } from '@/hooks/use-is-online';

interface ShareSheetProps {
  itemId: string;
  /** The team to select first. Defaults to a team of the item's sport. */
  teamId?: string;
  /** The audience to select first. Defaults to the current one, or else to staff. */
  audience?: TeamAudience;
  isOpen: boolean;
  onClose: () => void;
  /** Runs in place of `onClose` when the user finishes the form. */
  onDone?: () => void;
}

type ContentProps = Omit<ShareSheetProps, 'isOpen'>;

/** Can open right after a save: it waits until the item has reached the server. */
export function ShareSheet({ isOpen, ...contentProps }: ShareSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose} title="Share">
      <ShareContent {...contentProps} />
    </Sheet>
  );
}

function ShareContent({ itemId, ...formProps }: ContentProps): ReactElement {
  const query = useItem(itemId);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title="You’re offline"
        message="Your work is safe on this phone. You can share it as soon as you’re back online."
      />
    );
  }
  if (!isOnServer(query.localState)) return <UnsyncedView write={query.localState?.write} />;
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(item) => <ShareOptions item={item} {...formProps} />}
    </QueryView>
  );
}

function UnsyncedView({ write }: { write: QueuedWrite | undefined }): ReactElement {
  return write && !write.refusal ? (
    <EmptyView
      icon="cloud-upload-outline"
      title="Saving…"
      message="You can share this as soon as it has synced."
    />
  ) : (
    <EmptyView
      icon="pencil-outline"
      title="Save it first"
      message="Only saved work can be shared."
    />
  );
}

function ShareOptions({
  item,
  teamId,
  audience,
  onClose,
  onDone = onClose,
}: Omit<ContentProps, 'itemId'> & { item: Item }): ReactElement {
  return (
    <QueryView query={useItemSharing(item.id)} skeleton={<SkeletonRows rowCount={3} />}>
      {(sharing) => (
        <ShareForm
          item={item}
          sharing={sharing}
          initialTeamId={teamId}
          initialAudience={audience}
          onDone={onDone}
        />
      )}
    </QueryView>
  );
}
