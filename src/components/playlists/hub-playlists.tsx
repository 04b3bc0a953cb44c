import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import { SPACING } from '@/constants/theme';
import type { PlaylistSummary } from '@/contracts/api.gen';
import { formatDuration } from '@/domain/format-time';
import { describeWatched } from '@/domain/playlists/describe-playlist';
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
  const watchedLabel = describeWatched(watchedCount, clipCount);
  return (
    <Touchable
      label={`${title}, ${watchedLabel}`}
      onPress={() => onOpen(playlist)}
      style={styles.row}
    >
      <ClipThumbnail source={useThumbnailSource(playlist)} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <ProgressBar label="Clips watched" progress={watchedCount / clipCount} color="success" />
        <AppText variant="caption" color="textSecondary" isTabular>
          {watchedLabel} · {formatDuration(durationMs)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Touchable>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
