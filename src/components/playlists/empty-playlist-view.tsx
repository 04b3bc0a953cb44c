import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/empty-view';
import type { Playlist } from '@/contracts/api.gen';

export function EmptyPlaylistView({ playlist }: { playlist: Playlist }): ReactElement {
  return (
    <EmptyView
      icon="play-circle-outline"
      title="No clips to watch"
      message={
        playlist.canEdit
          ? 'Edit this playlist to add some.'
          : 'Its clips were removed, or they aren’t shared with you.'
      }
    />
  );
}
