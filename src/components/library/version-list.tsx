import { type ReactElement, useState } from 'react';

import { RevisionPreview } from '@/components/library/revision-preview';
import { RevisionRow, VersionRow } from '@/components/library/version-row';
import { EmptyView } from '@/components/ui/empty-view';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { getErrorMessage } from '@/services/api/error-messages';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { useShowToast } from '@/context/toast-context';
import type { Item, Revision } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { formatEditTime } from '@/domain/library/item-labels';
import { useRestoreRevision } from '@/hooks/library/use-item-history';
import type { QueryState } from '@/types/query-state';

interface VersionListProps {
  item: Item;
  hasLocalEdits: boolean;
  revisionsQuery: QueryState<Revision[]>;
  onRestored: () => void;
}

/** The current version of `item`, and the earlier ones that can be restored. */
export function VersionList({
  item,
  hasLocalEdits,
  revisionsQuery,
  onRestored,
}: VersionListProps): ReactElement {
  const showToast = useShowToast();
  const [selectedRevision, setSelectedRevision] = useState<Revision | null>(null);
  const restoreRevision = useRestoreRevision(item.id);

  function closeSheet(): void {
    setSelectedRevision(null);
    restoreRevision.reset();
  }

  function handleRestored(): void {
    showToast('Version restored');
    onRestored();
  }

  function renderRevisions(revisions: Revision[]): ReactElement {
    if (revisions.length === 0) {
      return (
        <EmptyView
          icon="time-outline"
          title="No earlier versions"
          message="When a save replaces a version, you can bring that version back here."
        />
      );
    }
    return (
      <RowGroup
        title="Earlier versions"
        footnote={`The last ${LIMITS.revisionMaxCount} versions are kept.`}
      >
        {revisions.map((revision) => (
          <RevisionRow
            key={revision.id}
            item={item}
            revision={revision}
            onPress={() => setSelectedRevision(revision)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <RowGroup>
        <VersionRow
          title={hasLocalEdits ? 'Your changes on this phone' : 'Current version'}
          version={item}
          details={formatEditTime(item.updatedAt)}
        />
      </RowGroup>
      <QueryView query={revisionsQuery}>{renderRevisions}</QueryView>
      <ConfirmSheet
        isOpen={selectedRevision !== null}
        onClose={closeSheet}
        title="Restore this version?"
        subtitle={selectedRevision ? formatEditTime(selectedRevision.editedAt) : undefined}
        message={
          hasLocalEdits
            ? 'It replaces the current version for everyone, and your changes on this phone are lost.'
            : 'It replaces the current version for everyone. That one stays in the history.'
        }
        confirmLabel="Restore"
        isDestructive={hasLocalEdits}
        isBusy={restoreRevision.isPending}
        error={restoreRevision.error ? getErrorMessage(restoreRevision.error) : undefined}
        onConfirm={() =>
          selectedRevision &&
          restoreRevision.mutate(selectedRevision.id, { onSuccess: handleRestored })
        }
      >
        {selectedRevision && <RevisionPreview item={item} revision={selectedRevision} />}
      </ConfirmSheet>
    </>
  );
}
