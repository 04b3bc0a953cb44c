import type { ReactElement } from 'react';

import { PlaylistPlayer } from '@/components/playlists/playlist-player';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { usePlaylist } from '@/hooks/playlists/use-playlist';
import { useLandscape } from '@/hooks/use-landscape';
import type { RootScreenProps } from '@/types/routes';

export function PlaylistViewerScreen({
  route,
  navigation,
}: RootScreenProps<'PlaylistViewer'>): ReactElement {
  const { itemId, clipId } = route.params;
  const query = usePlaylist(itemId);
  const isOverlay = useLandscape() && Boolean(query.data?.clips.length);
  const title = query.data?.title ?? 'Playlist';

  return (
    <Screen
      title={isOverlay ? undefined : title}
      titleVariant="bodyStrong"
      backIcon="close"
      onBack={navigation.goBack}
      layout="fixed"
      // The player shows a notice when a clip needs a connection.
      hasOfflineNotice={false}
    >
      <QueryView query={query} skeleton={<Skeleton height={220} radius={0} />}>
        {(playlist) => (
          <PlaylistPlayer
            playlist={playlist}
            startClipId={clipId}
            isLandscape={isOverlay}
            onClose={navigation.goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
