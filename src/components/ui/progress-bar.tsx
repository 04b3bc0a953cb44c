import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.min(1, Math.max(0, progress)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    backgroundColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
