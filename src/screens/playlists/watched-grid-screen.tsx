import type { ReactElement } from 'react';

import { WatchedGrid } from '@/components/playlists/watched/watched-grid';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { usePlaylist } from '@/hooks/playlists/use-playlist';
import { usePlaylistProgress } from '@/hooks/playlists/use-playlist-progress';
import { useLandscape } from '@/hooks/use-landscape';
import type { RootScreenProps } from '@/types/routes';

export function WatchedGridScreen({
  route,
  navigation,
}: RootScreenProps<'WatchedGrid'>): ReactElement {
  const { itemId, teamId } = route.params;
  const isLandscape = useLandscape();
  const playlist = usePlaylist(itemId).data;
  const query = usePlaylistProgress(itemId);
  const team = query.data?.teams.find((candidate) => candidate.teamId === teamId);

  function renderProgress(): ReactElement {
    if (!team?.clipIds.length) {
      return (
        <EmptyView
          icon="eye-off-outline"
          title="Nothing to watch"
          message="This team’s players can’t see any clip of this playlist."
        />
      );
    }
    if (team.players.length === 0) {
      return (
        <EmptyView
          icon="people-outline"
          title="No players yet"
          message="Players appear here when they join with the team’s invite code."
        />
      );
    }
    return (
      <WatchedGrid
        team={team}
        clips={playlist?.clips ?? []}
        isLandscape={isLandscape}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen
      title="Who’s watched"
      subtitle={[playlist?.title, team?.teamName].filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      layout="fixed"
    >
      <QueryView query={query}>{renderProgress}</QueryView>
    </Screen>
  );
}
