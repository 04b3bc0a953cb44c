import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '@/hooks/use-is-narrow-for-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Clip } from '@/contracts/api.gen';
import { describeClip } from '@/domain/playlists/describe-playlist';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';

interface ClipSummaryProps {
  clip: Clip;
  index: number;
}

/** Memoised, because removing or moving one clip renumbers the rows of others. */
const SummaryThumbnail = memo(function SummaryThumbnail({ clip }: { clip: Clip }): ReactNode {
  const source = useThumbnailSource(clip);
  return !useIsNarrowForText() && <ClipThumbnail source={source} />;
});

/** A clip's picture, number, title and length, to be placed in a row. */
export function ClipSummary({ clip, index }: ClipSummaryProps): ReactElement {
  return (
    <>
      <SummaryThumbnail clip={clip} />
      <View style={summaryStyles.texts}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {index + 1}. {clip.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {describeClip(clip)}
        </AppText>
      </View>
    </>
  );
}

interface ClipRowProps extends ClipSummaryProps {
  isCurrent?: boolean;
  /** Undefined when the user's viewing is not recorded. */
  isWatched: boolean | undefined;
  onPress: (clipId: string) => void;
}

export const ClipRow = memo(function ClipRow({
  clip,
  index,
  isCurrent,
  isWatched,
  onPress,
}: ClipRowProps): ReactElement {
  const styles = useStyles();
  const label = [
    `Clip ${index + 1}: ${clip.title}`,
    describeClip(clip),
    isCurrent && 'Current clip',
    isWatched && 'Watched',
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(clip.id)}
      style={[styles.row, isCurrent && styles.current]}
    >
      {isCurrent && <View style={styles.currentMark} />}
      <ClipSummary clip={clip} index={index} />
      {isWatched !== undefined && <WatchedIcon isWatched={isWatched} />}
    </Touchable>
  );
});

export function WatchedIcon({ isWatched }: { isWatched: boolean }): ReactElement {
  return isWatched ? (
    <Icon name="checkmark-circle" size={24} color="success" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="borderStrong" />
  );
}

const summaryStyles = StyleSheet.create({ texts: { flex: 1 } });

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  current: { backgroundColor: colors.card },
  currentMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: SPACING.xs,
    backgroundColor: colors.info,
  },
}));
