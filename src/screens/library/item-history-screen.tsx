import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyView } from '@/components/ui/empty-view';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useShowToast } from '@/context/toast-context';
import type { Revision } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { useItem } from '@/hooks/library/use-item';
import { useRestoreRevision, useRevisions } from '@/hooks/library/use-item-history';
import { getErrorMessage } from '@/services/api/error-messages';
import type { RootScreenProps } from '@/types/routes';

function formatEditTime({ editedAt }: Revision): string {
  return format(editedAt, 'PP, p');
}

export function ItemHistoryScreen({
  route,
  navigation,
}: RootScreenProps<'ItemHistory'>): ReactElement {
  const { itemId } = route.params;
  const showToast = useShowToast();
  const { data: item, localState } = useItem(itemId);
  const query = useRevisions(itemId);
  const restoreRevision = useRestoreRevision(itemId);
  const [selected, setSelected] = useState<Revision | null>(null);

  function closeSheet(): void {
    setSelected(null);
    restoreRevision.reset();
  }

  function restore({ id }: Revision): void {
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
      <QueryView query={query}>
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
              {revisions.map((revision) => (
                <ListRow
                  key={revision.id}
                  icon="time-outline"
                  title={formatEditTime(revision)}
                  subtitle={`${revision.title} · ${revision.editorName ?? 'Deleted user'}`}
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
        message={`Everyone will see the version of ${selected && formatEditTime(selected)}. The current one stays in the history${localState ? ', but the unsynced changes on this phone are discarded' : ''}.`}
        confirmLabel="Restore"
        isDestructive={localState !== undefined}
        isBusy={restoreRevision.isPending}
        error={restoreRevision.error ? getErrorMessage(restoreRevision.error) : undefined}
        onConfirm={() => selected && restore(selected)}
      />
    </Screen>
  );
}
