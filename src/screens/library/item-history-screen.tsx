import { type ReactElement, useState } from 'react';

import { RevisionPreview } from '@/components/library/revision-preview';
import { RevisionRow, VersionRow } from '@/components/library/version-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useShowToast } from '@/context/toast-context';
import type { Revision } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { formatEditTime } from '@/domain/library/item-labels';
import { useItem } from '@/hooks/library/use-item';
import { useRestoreRevision, useRevisions } from '@/hooks/library/use-item-history';
import { getErrorMessage } from '@/services/api/error-messages';
import type { RootScreenProps } from '@/types/routes';

export function ItemHistoryScreen({
  route,
  navigation,
}: RootScreenProps<'ItemHistory'>): ReactElement {
  const { itemId } = route.params;
  const showToast = useShowToast();
  const itemQuery = useItem(itemId);
  const { data: item, localState } = itemQuery;
  const query = useRevisions(itemId);
  const restoreRevision = useRestoreRevision(itemId);
  const [selected, setSelected] = useState<Revision | null>(null);

  function closeSheet(): void {
    setSelected(null);
    restoreRevision.reset();
  }

  function restoreVersion({ id }: Revision): void {
    restoreRevision.mutate(id, {
      onSuccess() {
        showToast('Version restored');
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      title="Version history"
      subtitle={item?.title}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
    >
      {item && (
        <RowGroup>
          <VersionRow
            title={localState ? 'Your changes on this phone' : 'Current version'}
            version={item}
            details={formatEditTime(item.updatedAt)}
          />
        </RowGroup>
      )}
      <QueryView query={item ? query : { ...itemQuery, data: undefined }}>
        {(revisions) =>
          revisions.length === 0 ? (
            <EmptyView
              icon="time-outline"
              title="No earlier versions"
              message="When a save replaces a version, you can bring that version back here."
            />
          ) : (
            <RowGroup
              title="Earlier versions"
              footnote={`The last ${LIMITS.revisionMaxCount} versions are kept.`}
            >
              {item &&
                revisions.map((revision) => (
                  <RevisionRow
                    key={revision.id}
                    item={item}
                    revision={revision}
                    onPress={() => setSelected(revision)}
                  />
                ))}
            </RowGroup>
          )
        }
      </QueryView>
      <ConfirmSheet
        isOpen={selected !== null}
        onClose={closeSheet}
        title="Restore this version?"
        subtitle={selected ? formatEditTime(selected.editedAt) : undefined}
        message={`Everyone will see it in place of the current one, which stays in the history${localState ? ', but the unsynced changes on this phone are discarded' : ''}.`}
        confirmLabel="Restore"
        isDestructive={localState !== undefined}
        isBusy={restoreRevision.isPending}
        error={restoreRevision.error ? getErrorMessage(restoreRevision.error) : undefined}
        onConfirm={() => selected && restoreVersion(selected)}
      >
        {item && selected && <RevisionPreview item={item} revision={selected} />}
      </ConfirmSheet>
    </Screen>
  );
}
