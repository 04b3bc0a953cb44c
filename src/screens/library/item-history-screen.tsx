import type { ReactElement } from 'react';

import { VersionList } from '@/components/library/version-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useItem } from '@/hooks/library/use-item';
import { useRevisions } from '@/hooks/library/use-item-history';
import type { RootScreenProps } from '@/types/routes';

export function ItemHistoryScreen({
  route,
  navigation,
}: RootScreenProps<'ItemHistory'>): ReactElement {
  const { itemId } = route.params;
  const itemQuery = useItem(itemId);
  const revisionsQuery = useRevisions(itemId);

  return (
    <Screen
      title="Version history"
      subtitle={itemQuery.data?.title}
      onBack={navigation.goBack}
      onRefresh={revisionsQuery.refetch}
    >
      <QueryView query={itemQuery}>
        {(item) => (
          <VersionList
            item={item}
            hasLocalEdits={itemQuery.localState !== undefined}
            revisionsQuery={revisionsQuery}
            onRestored={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
