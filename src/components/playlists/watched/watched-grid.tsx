import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, GridHeader, PlayerRow } from '@/components/playlists/watched/grid-rows';
import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedCell } from '@/components/ui/grouped-cell';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { Clip, TeamProgress } from '@/contracts/api.gen';
import { listUnfinishedPlayers } from '@/domain/playlists/describe-playlist';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

const MIN_NAME_WIDTH = 136;

interface WatchedGridProps {
  team: TeamProgress;
  clips: Clip[];
  isLandscape: boolean;
  onRefresh: () => Promise<unknown>;
}

/** Players down, clips across. The columns come in pages, so the names always stay in view. */
export function WatchedGrid({
  team,
  clips,
  isLandscape,
  onRefresh,
}: WatchedGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [filter, setFilter] = useState<'all' | 'unfinished'>('all');
  const [chosenIndex, setChosenIndex] = useState(0);
  const clipCount = team.clipIds.length;
  const selectedIndex = Math.min(chosenIndex, clipCount - 1);
  const columnsWidth = width - insets.left - insets.right - 2 * SCREEN_GUTTER - MIN_NAME_WIDTH;
  const pageSize = Math.max(1, Math.floor(columnsWidth / COLUMN_WIDTH));
  const pageStart = selectedIndex - (selectedIndex % pageSize);
  const pageEnd = Math.min(pageStart + pageSize, clipCount);
  const clipIndexes = useMemo(
    () => Array.from({ length: pageEnd - pageStart }, (_, offset) => pageStart + offset),
    [pageStart, pageEnd],
  );
  const unfinishedPlayers = listUnfinishedPlayers(team);
  const players = filter === 'all' ? team.players : unfinishedPlayers;
  const selectedClip = clips.find(({ id }) => id === team.clipIds[selectedIndex]);
  const viewerCount = team.players.filter(({ watchedIndexes }) =>
    watchedIndexes.includes(selectedIndex),
  ).length;

  return (
    <View style={styles.grid}>
      <View style={[styles.controls, isLandscape && styles.controlsInRow]}>
        <View style={isLandscape && styles.fill}>
          <SegmentedControl
            label="Players"
            options={[
              { value: 'all', label: `All (${team.players.length})` },
              { value: 'unfinished', label: `Not finished (${unfinishedPlayers.length})` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <View style={[styles.clip, isLandscape && styles.fill]}>
          <View aria-live="polite" style={styles.fill}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {selectedIndex + 1}. {selectedClip?.title ?? 'Clip'}
            </AppText>
            <AppText variant="caption" color="textSecondary" isTabular>
              Watched by {viewerCount} of {team.players.length}
            </AppText>
          </View>
          {clipCount > pageSize && (
            <>
              <IconButton
                icon="chevron-back"
                label="Earlier clips"
                isDisabled={pageStart === 0}
                onPress={() => setChosenIndex(pageStart - pageSize)}
              />
              <IconButton
                icon="chevron-forward"
                label="Later clips"
                isDisabled={pageEnd === clipCount}
                onPress={() => setChosenIndex(pageEnd)}
              />
            </>
          )}
        </View>
      </View>
      {players.length > 0 && (
        <GroupedCell isFirst isLast={false}>
          <GridHeader
            clipIndexes={clipIndexes}
            selectedIndex={selectedIndex}
            onSelect={setChosenIndex}
          />
        </GroupedCell>
      )}
      <FlashList
        key={filter}
        {...refreshProps}
        data={players}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={false} isLast={index === players.length - 1}>
            <PlayerRow player={item} {...{ clipCount, clipIndexes, selectedIndex }} />
          </GroupedCell>
        )}
        ListEmptyComponent={
          <EmptyView
            icon="checkmark-done"
            title="Everyone has finished"
            message="Every player has watched every clip."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: SCREEN_GUTTER },
  fill: { flex: 1 },
  controls: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  controlsInRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  clip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  list: { paddingBottom: SPACING.xl },
});
