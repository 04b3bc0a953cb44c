import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChildShareNotice } from '@/components/library/child-share-notice';
import { ItemAbout } from '@/components/library/item-about';
import { ItemDetailFrame } from '@/components/library/item-detail-frame';
import { ItemMenu } from '@/components/library/item-menu';
import { ItemViewer } from '@/components/library/item-viewer';
import { LocalStateNotice } from '@/components/library/local-state-notice';
import { ShareSheet } from '@/components/library/share-sheet';
import { ItemSafetyMenu } from '@/components/moderation/item-safety-menu';
import { AddToPlaylistButton } from '@/components/playlists/add-to-playlist-button';
import { Button } from '@/components/ui/button';
import { SourceVideoRow } from '@/components/video/source-video-row';
import { SPACING } from '@/constants/theme';
import { isUnsavedNewItem } from '@/domain/library/local-edit';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useItem } from '@/hooks/library/use-item';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import type { RootScreenProps } from '@/types/routes';

export function ItemDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const { itemId, eventId } = route.params;
  const isCoach = useCurrentUser().role === 'coach';
  const query = useItem(itemId);
  const { data: item, localState } = query;
  const { editItem } = useItemNavigation();
  const [isSharing, setIsSharing] = useState(false);
  const openItem = (id: string): void => navigation.push('ItemDetail', { itemId: id });

  return (
    <ItemDetailFrame
      query={query}
      fallbackTitle="Library"
      onBack={navigation.goBack}
      action={
        item?.canEdit ? (
          <ItemMenu
            item={item}
            localState={localState}
            onOpenItem={openItem}
            onOpenHistory={() => navigation.navigate('ItemHistory', { itemId })}
            onRemoved={navigation.goBack}
          />
        ) : (
          item && <ItemSafetyMenu item={item} onHidden={navigation.goBack} />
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
      {(loadedItem) => (
        <>
          {localState && (
            <LocalStateNotice
              localState={localState}
              onMovedToNewItem={(id) => navigation.replace('ItemDetail', { itemId: id })}
            />
          )}
          <ChildShareNotice parent={loadedItem} />
          <ItemViewer
            item={loadedItem}
            eventId={eventId}
            onOpenTimer={isCoach ? () => navigation.navigate('PracticeTimer') : undefined}
            onOpenItem={openItem}
            onFullScreen={() => navigation.navigate('ClipViewer', { itemId })}
            onPlayPlaylist={(clipId) => navigation.navigate('PlaylistViewer', { itemId, clipId })}
            onOpenWatched={(teamId) => navigation.navigate('WatchedGrid', { itemId, teamId })}
          />
          {loadedItem.itemType === 'clip' && (
            <SourceVideoRow
              clip={loadedItem}
              onOpen={(videoId) =>
                navigation.push('VideoReview', { videoId, startMs: loadedItem.startMs })
              }
            />
          )}
          {loadedItem.itemType === 'clip' &&
            loadedItem.canEdit &&
            !isUnsavedNewItem(localState) && (
              <AddToPlaylistButton
                clip={loadedItem}
                onOpenPlaylist={openItem}
                onNewPlaylist={() =>
                  navigation.navigate('PlaylistBuilder', {
                    sport: loadedItem.sport,
                    clipIds: [itemId],
                  })
                }
              />
            )}
          <ItemAbout item={loadedItem} />
          <ShareSheet itemId={itemId} isOpen={isSharing} onClose={() => setIsSharing(false)} />
        </>
      )}
    </ItemDetailFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
