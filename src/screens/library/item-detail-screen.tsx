import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemAbout } from '@/components/library/item-about';
import { ItemMenu } from '@/components/library/item-menu';
import { ItemViewer } from '@/components/library/item-viewer';
import { LocalStateNotice } from '@/components/library/local-state-notice';
import { ShareSheet } from '@/components/library/share-sheet';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { SPORT_LABELS } from '@/constants/teams';
import { RADIUS, SPACING } from '@/constants/theme';
import { CATEGORY_LABELS, getCategory } from '@/domain/library/item-labels';
import { useItem } from '@/hooks/library/use-item';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import type { RootScreenProps } from '@/types/routes';

/** The top bar has one line. A longer title is shown in full above the content instead. */
const MAX_BAR_TITLE_LENGTH = 22;

export function ItemDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const { itemId, eventId } = route.params;
  const query = useItem(itemId);
  const { data: item, localState } = query;
  const { editItem } = useItemNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const openItem = (id: string): void => navigation.push('ItemDetail', { itemId: id });

  const categoryLabel = item ? CATEGORY_LABELS[getCategory(item)].singular : 'Library';
  const isTitleInBar = item !== undefined && item.title.length <= MAX_BAR_TITLE_LENGTH;
  const subtitleParts = [isTitleInBar && categoryLabel, item && SPORT_LABELS[item.sport]];

  return (
    <Screen
      title={isTitleInBar ? item.title : categoryLabel}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      action={
        item?.canEdit && (
          <ItemMenu
            item={item}
            localState={localState}
            onOpenItem={openItem}
            onOpenHistory={() => navigation.navigate('ItemHistory', { itemId })}
            onDeleted={navigation.goBack}
          />
        )
      }
      footer={
        item?.canEdit && (
          <View style={styles.actions}>
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              onPress={() => setIsSharing(true)}
              style={styles.action}
            />
            <Button
              label="Edit"
              icon="create-outline"
              onPress={() => editItem(item)}
              style={styles.action}
            />
          </View>
        )
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(loadedItem) => (
          <>
            {!isTitleInBar && (
              <AppText role="heading" variant="heading">
                {loadedItem.title}
              </AppText>
            )}
            {localState && (
              <LocalStateNotice
                localState={localState}
                onKeptAsNewItem={(id) => navigation.replace('ItemDetail', { itemId: id })}
              />
            )}
            <ItemViewer
              item={loadedItem}
              eventId={eventId}
              onOpenTimer={
                loadedItem.canEdit ? () => navigation.navigate('PracticeTimer') : undefined
              }
              onOpenItem={openItem}
              onFullScreen={() => navigation.navigate('ClipViewer', { itemId })}
            />
            <ItemAbout item={loadedItem} />
          </>
        )}
      </QueryView>
      <ShareSheet itemId={itemId} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}

function DetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={320} radius={RADIUS.card} />
      <Skeleton height={96} radius={RADIUS.card} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
