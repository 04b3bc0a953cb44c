import { type ReactElement, type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import type { PlaylistSummary } from '@/contracts/api.gen';
import { formatDuration } from '@/domain/format-time';
import { describeWatchedCount } from '@/domain/playlists/describe-playlist';
import { useUnfinishedPlaylists } from '@/hooks/playlists/use-unfinished-playlists';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

const COLLAPSED_ROW_COUNT = 3;

type OpenHandler = (playlist: PlaylistSummary) => void;

function PlaylistRow({
  playlist,
  onOpen,
}: {
  playlist: PlaylistSummary;
  onOpen: OpenHandler;
}): ReactElement {
  const { title, watchedCount, clipCount, durationMs } = playlist;
  const watchedLabel = describeWatchedCount(watchedCount, clipCount);
  return (
    <ListRow
      leading={<ClipThumbnail source={useThumbnailSource(playlist)} />}
      title={title}
      subtitle={`${watchedLabel} · ${formatDuration(durationMs)}`}
      maxLineCount={2}
      accessibilityLabel={`${title}, ${watchedLabel}`}
      onPress={() => onOpen(playlist)}
    >
      <ProgressBar label="Clips watched" progress={watchedCount / clipCount} color="success" />
    </ListRow>
  );
}

/** A player's unfinished playlists. Renders nothing when there are none. */
export function HubPlaylists({
  teamId,
  onOpen,
}: {
  teamId: string;
  onOpen: OpenHandler;
}): ReactNode {
  const playlists = useUnfinishedPlaylists(teamId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (playlists.length === 0) return null;
  const expandAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${playlists.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title="To watch"
      action={playlists.length > COLLAPSED_ROW_COUNT ? expandAction : undefined}
    >
      <RowGroup>
        {playlists.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((playlist) => (
          <PlaylistRow key={playlist.id} playlist={playlist} onOpen={onOpen} />
        ))}
      </RowGroup>
    </Section>
  );
}
