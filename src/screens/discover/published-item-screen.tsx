import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToPlanSheet } from '@/components/discover/add-to-plan-sheet';
import { PublicationByline } from '@/components/discover/publication-byline';
import { SaveButton } from '@/components/discover/save-button';
import { ItemAbout } from '@/components/library/item-about';
import { ItemDetailFrame } from '@/components/library/item-detail-frame';
import { ItemViewer } from '@/components/library/item-viewer';
import { ItemSafetyMenu } from '@/components/moderation/item-safety-menu';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { usePublishedItem } from '@/hooks/discover/use-published-item';
import type { RootScreenProps } from '@/types/routes';

export function PublishedItemScreen({
  route,
  navigation,
}: RootScreenProps<'PublishedItem'>): ReactElement {
  const { itemId } = route.params;
  const query = usePublishedItem(itemId);
  const { data: item } = query;
  const isOwnItem = useCurrentUser().id === item?.ownerId;
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const openItem = (id: string): void => navigation.push('ItemDetail', { itemId: id });

  return (
    <ItemDetailFrame
      query={query}
      fallbackTitle="Discover"
      unavailableMessage="It was unpublished, or you reported it or blocked its author."
      onBack={navigation.goBack}
      action={item && !isOwnItem && <ItemSafetyMenu item={item} onHidden={navigation.goBack} />}
      footer={
        item && (
          <View style={styles.actions}>
            {item.itemType === 'drawing' && (
              <Button
                label="Add to plan"
                variant={item.publication.savedItemId ? 'primary' : 'secondary'}
                onPress={() => setIsChoosingPlan(true)}
                style={styles.action}
              />
            )}
            <SaveButton item={item} onOpenCopy={openItem} style={styles.action} />
          </View>
        )
      }
    >
      {(loadedItem) => (
        <>
          <PublicationByline item={loadedItem} />
          <ItemViewer
            item={loadedItem}
            onOpenItem={openItem}
            onOpenTimer={() => navigation.navigate('PracticeTimer')}
            onFullScreen={() => navigation.navigate('ClipViewer', { itemId })}
            onPlayPlaylist={(clipId) => navigation.navigate('PlaylistViewer', { itemId, clipId })}
          />
          <ItemAbout item={loadedItem} hasAuthor={false} />
          <AddToPlanSheet
            drawing={loadedItem}
            isOpen={isChoosingPlan}
            onClose={() => setIsChoosingPlan(false)}
            onOpenPlan={(planId) => navigation.navigate('ItemDetail', { itemId: planId })}
            onNewPlan={({ id, title, sport }, newPlanEvent) =>
              navigation.navigate('PlanBuilder', { sport, newPlanEvent, firstDrill: { id, title } })
            }
          />
        </>
      )}
    </ItemDetailFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
