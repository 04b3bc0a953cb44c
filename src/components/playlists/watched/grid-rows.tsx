import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { WatchedIcon } from '@/components/playlists/clip-row';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { PlayerProgress } from '@/contracts/api.gen';
import { describeWatchedCount } from '@/domain/playlists/describe-playlist';

export const COLUMN_WIDTH = MIN_TOUCH_TARGET;
const MAX_COLUMN_FONT_SCALE = 1.3;

interface ColumnProps {
  /** The indexes of the clips that are in view. */
  clipIndexes: number[];
  selectedIndex: number;
}

export function GridHeader({
  clipIndexes,
  selectedIndex,
  onSelect,
}: ColumnProps & { onSelect: (clipIndex: number) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.player}>
        <AppText variant="caption" color="textSecondary">
          Player
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Clip" style={styles.cells}>
        {clipIndexes.map((clipIndex) => {
          const isSelected = clipIndex === selectedIndex;
          return (
            <Touchable
              key={clipIndex}
              role="radio"
              aria-checked={isSelected}
              label={`Clip ${clipIndex + 1}`}
              onPress={() => onSelect(clipIndex)}
              style={styles.cell}
            >
              <View style={[styles.number, isSelected && styles.selectedNumber]}>
                <AppText
                  variant="smallStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  isTabular
                  maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
                >
                  {clipIndex + 1}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

interface PlayerRowProps extends ColumnProps {
  player: PlayerProgress;
  clipCount: number;
}

export const PlayerRow = memo(function PlayerRow({
  player: { displayName, jerseyNumber, watchedIndexes },
  clipCount,
  clipIndexes,
  selectedIndex,
}: PlayerRowProps): ReactElement {
  const styles = useStyles();
  const watchedLabel = describeWatchedCount(watchedIndexes.length, clipCount);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`${displayName}, ${watchedLabel}`}
        style={styles.player}
      >
        <AppText variant="smallStrong" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText
          variant="caption"
          color={watchedIndexes.length === clipCount ? 'success' : 'textSecondary'}
          isTabular
        >
          {jerseyNumber !== null && `#${jerseyNumber} · `}
          {watchedIndexes.length} of {clipCount}
        </AppText>
      </View>
      {clipIndexes.map((clipIndex, columnIndex) => {
        const isWatched = watchedIndexes.includes(clipIndex);
        return (
          <View
            key={columnIndex}
            accessible
            role="img"
            aria-label={`${displayName}, clip ${clipIndex + 1}: ${isWatched ? 'Watched' : 'Not watched'}`}
            style={[styles.cell, clipIndex === selectedIndex && styles.selectedCell]}
          >
            <WatchedIcon isWatched={isWatched} />
          </View>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  player: { flex: 1, justifyContent: 'center', padding: SPACING.sm },
  cells: { flexDirection: 'row' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COLUMN_WIDTH,
    minHeight: MIN_TOUCH_TARGET,
  },
  selectedCell: { backgroundColor: colors.background },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    height: 32,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
  selectedNumber: { backgroundColor: colors.primary },
}));
