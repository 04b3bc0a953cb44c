import type { ReactElement } from 'react';

import { PlaylistBuilderView } from '@/components/playlists/builder/playlist-builder-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { createPlaylistBody } from '@/domain/playlists/playlist-body';
import { useItemEditor } from '@/hooks/library/use-item-editor';
import type { RootScreenProps } from '@/types/routes';

export function PlaylistBuilderScreen({
  route,
  navigation,
}: RootScreenProps<'PlaylistBuilder'>): ReactElement {
  // The first clip that is added replaces the default sport.
  const { itemId, sport = 'hockey', title, clipIds } = route.params;
  const itemEditor = useItemEditor({
    itemType: 'playlist',
    itemId,
    createBody: () => createPlaylistBody({ sport, title, clipIds }),
  });

  function leaveAfterSave(): void {
    if (itemEditor.isNew) navigation.replace('ItemDetail', { itemId: itemEditor.itemId });
    else navigation.goBack();
  }

  if (!itemEditor.query.data) {
    return (
      <Screen title="Edit playlist" backIcon="close" onBack={navigation.goBack}>
        <QueryView query={itemEditor.query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <PlaylistBuilderView
      initialBody={itemEditor.query.data}
      itemEditor={itemEditor}
      onSaved={leaveAfterSave}
      onClose={navigation.goBack}
    />
  );
}
