import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { ClipRow } from '@/components/playlists/clip-row';
import { DownloadRow } from '@/components/playlists/download-row';
import { EmptyPlaylistView } from '@/components/playlists/empty-playlist-view';
import { PlaylistCover } from '@/components/playlists/playlist-cover';
import { TeamProgressRows } from '@/components/playlists/watched/team-progress-rows';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import type { Playlist } from '@/contracts/api.gen';
import { describeLength, describeWatchedCount } from '@/domain/playlists/describe-playlist';
import { useWatchedMarks } from '@/hooks/playlists/use-watched-marks';

/** The viewer lists them all, virtualised. */
const LISTED_CLIP_COUNT = 10;

export interface PlaylistActions {
  /** Without `clipId`, it starts at the first clip that is left to watch. */
  onPlay: (clipId?: string) => void;
  /** Offers a coach the grid of watched marks. */
  onOpenWatched?: (teamId: string) => void;
}

function getPlayLabel(watchedCount: number, clipCount: number): string {
  if (watchedCount === 0) return 'Play all';
  return watchedCount < clipCount ? 'Continue watching' : 'Watch again';
}

export function PlaylistOverview({
  playlist,
  onPlay,
  onOpenWatched,
}: PlaylistActions & { playlist: Playlist }): ReactElement {
  const { clips } = playlist;
  const { isTracked, watchedIds, watchedCount, hasPendingMarks } = useWatchedMarks(playlist);
  const startClip = clips.find(({ id }) => !watchedIds.has(id)) ?? clips[0];
  if (!startClip) return <EmptyPlaylistView playlist={playlist} />;

  return (
    <>
      <Card isPadded={false}>
        <PlaylistCover
          clip={startClip}
          label={getPlayLabel(watchedCount, clips.length)}
          onPress={() => onPlay()}
        />
        <View style={styles.summary}>
          <View style={styles.figures}>
            <AppText variant="bodyStrong" isTabular>
              {describeLength(clips)}
            </AppText>
            {isTracked && (
              <AppText
                variant="smallStrong"
                color={watchedCount === clips.length ? 'success' : 'textSecondary'}
                isTabular
              >
                {describeWatchedCount(watchedCount, clips.length)}
              </AppText>
            )}
          </View>
          {isTracked && (
            <>
              <ProgressBar
                label="Clips watched"
                progress={watchedCount / clips.length}
                color="success"
              />
              <AppText variant="caption" color="textSecondary">
                {hasPendingMarks
                  ? 'Waiting to sync. Your coaches see it when you’re online.'
                  : 'Your coaches can see which clips you’ve watched.'}
              </AppText>
            </>
          )}
        </View>
        <Divider />
        <DownloadRow playlist={playlist} />
      </Card>
      {playlist.canEdit && onOpenWatched && (
        <TeamProgressRows playlistId={playlist.id} onPress={onOpenWatched} />
      )}
      <Section title="Clips">
        <RowGroup>
          {clips.slice(0, LISTED_CLIP_COUNT).map((clip, index) => (
            <ClipRow
              key={clip.id}
              clip={clip}
              index={index}
              isWatched={isTracked ? watchedIds.has(clip.id) : undefined}
              onPress={onPlay}
            />
          ))}
          {clips.length > LISTED_CLIP_COUNT && (
            <ListRow title={`All ${clips.length} clips`} onPress={() => onPlay()} />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
