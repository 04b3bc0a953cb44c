import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { TimerBlock } from '@/domain/timer/practice-timer';
import { describeNextBlock, formatCountdown } from '@/domain/timer/timer-labels';
import { useAnnouncement } from '@/hooks/use-announcement';

const LAST_MINUTE_MS = 60_000;
const MAX_LABEL_FONT_SCALE = 1.3;
/** Digit size as a share of the window. Six characters ("120:00") fit its width. */
const DIGIT_WIDTH_RATIO = 0.25;
const DIGIT_HEIGHT_RATIO = 0.115;

interface TimerClockProps {
  block: TimerBlock;
  nextBlock: TimerBlock | undefined;
  remainingMs: number;
  isPaused: boolean;
}

export function TimerClock({
  block,
  nextBlock,
  remainingMs,
  isPaused,
}: TimerClockProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.round(Math.min(width * DIGIT_WIDTH_RATIO, height * DIGIT_HEIGHT_RATIO));
  const runningColor = remainingMs <= LAST_MINUTE_MS ? 'warning' : 'text';
  const color = isPaused ? 'textSecondary' : runningColor;
  const countdown = formatCountdown(remainingMs);
  const labelProps = { align: 'center', maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE } as const;
  useAnnouncement(block.title);

  return (
    <View style={styles.clock}>
      <AppText {...labelProps} role="heading" variant="title" numberOfLines={2}>
        {block.title}
      </AppText>
      <View accessible role="timer" aria-label={`${countdown} left${isPaused ? ', paused' : ''}`}>
        <AppText
          variant="display"
          color={color}
          align="center"
          isTabular
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.15), letterSpacing: -2 }}
        >
          {countdown}
        </AppText>
      </View>
      <ProgressBar
        label="Block progress"
        progress={1 - remainingMs / block.durationMs}
        color={color}
      />
      <AppText
        {...labelProps}
        variant="bodyStrong"
        color="textSecondary"
        numberOfLines={1}
        style={styles.next}
      >
        {describeNextBlock(nextBlock)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clock: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  next: { marginTop: SPACING.sm },
}));
