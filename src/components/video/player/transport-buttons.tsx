import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ClipPlayback } from '@/services/video/clip-playback';

const SLOW_MOTION_RATES = [1, 0.5, 0.25];
const RATE_LABELS: Record<number, string> = { 0.5: '½×', 0.25: '¼×' };
const PLAY_BUTTONS = {
  Play: 'play',
  Pause: 'pause',
  Replay: 'refresh',
} as const;

interface PlayButtonProps {
  playback: ClipPlayback;
  size?: number;
  isDisabled?: boolean;
}

export function PlayButton({ playback, size = 56, isDisabled }: PlayButtonProps): ReactElement {
  const label = useStore(playback.store, ({ isPlaying, positionMs, timeline }) => {
    if (isDisabled) return 'Play';
    if (isPlaying) return 'Pause';
    return positionMs < timeline.durationMs ? 'Play' : 'Replay';
  });
  return (
    <IconButton
      icon={PLAY_BUTTONS[label]}
      label={label}
      variant="primary"
      size={size}
      isDisabled={isDisabled}
      onPress={playback.togglePlaying}
    />
  );
}

interface TextButtonProps {
  text: string;
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
}

/** A round button whose symbol is a few characters. */
function TextButton({
  text,
  isHighlighted = false,
  ...touchableProps
}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={[styles.button, isHighlighted && styles.highlighted]}>
      <AppText
        variant="smallStrong"
        color={isHighlighted ? 'warning' : 'text'}
        isTabular
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

interface RateButtonProps {
  playback: ClipPlayback;
  /** Each tap moves to the next one. */
  rates?: readonly number[];
}

export function RateButton({ playback, rates = SLOW_MOTION_RATES }: RateButtonProps): ReactElement {
  const rate = useStore(playback.store, (state) => state.rate);
  return (
    <TextButton
      text={RATE_LABELS[rate] ?? `${rate}×`}
      label={`Speed, ${rate}×`}
      isHighlighted={rate !== 1}
      onPress={() => playback.setRate(rates[rates.indexOf(rate) + 1] ?? 1)}
    />
  );
}

interface JumpButtonProps {
  playback: ClipPlayback;
  /** Negative jumps back. */
  seconds: number;
}

export function JumpButton({ playback, seconds }: JumpButtonProps): ReactElement {
  return (
    <TextButton
      text={`${seconds < 0 ? '−' : '+'}${Math.abs(seconds)}s`}
      label={`${seconds < 0 ? 'Back' : 'Forward'} ${Math.abs(seconds)} seconds`}
      onPress={() => playback.seek(playback.store.getState().positionMs + seconds * 1000)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
  highlighted: { backgroundColor: colors.warningTint },
}));
