import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { createSliderProps } from '@/components/ui/slider-props';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import type { TimeRange } from '@/domain/video/played-ranges';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePlayheadStyle } from '@/hooks/video/use-playhead-style';
import { useScrubGesture } from '@/hooks/video/use-scrub-gesture';
import type { ClipPlayback, PlaybackState } from '@/services/video/clip-playback';

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 4;
const MIN_MARK_WIDTH = 4;
const MAX_FONT_SCALE = 1.4;
const ACCESSIBILITY_STEP_MS = 5000;

interface SeekBarProps {
  playback: ClipPlayback;
  /** Positions to highlight. By default, the freeze-frames. */
  marks?: readonly TimeRange[];
}

export function SeekBar({ playback, marks }: SeekBarProps): ReactElement {
  const styles = useStyles();
  const { durationMs, segments } = useStore(playback.store, (state) => state.timeline);
  const position = useStore(playback.store, (state) => formatDuration(state.positionMs));
  const duration = formatDuration(durationMs);
  const [size, handleLayout] = useLayoutSize();
  const trackWidth = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);
  const pointsPerMs = trackWidth / Math.max(1, durationMs);
  const getX = useCallback((state: PlaybackState) => state.positionMs * pointsPerMs, [pointsPerMs]);
  const fillStyle = usePlayheadStyle(playback, getX);
  const thumbStyle = usePlayheadStyle(playback, getX);
  const gesture = useScrubGesture(playback, (x) =>
    playback.seek((x - THUMB_SIZE / 2) / pointsPerMs),
  );
  const holds = segments
    .filter(({ freezeFrame }) => freezeFrame)
    .map((hold) => ({ startMs: hold.positionMs, endMs: hold.positionMs + hold.durationMs }));

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="caption" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {position}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          aria-label="Position"
          aria-valuetext={`${position} of ${duration}`}
          {...createSliderProps((direction) =>
            playback.seek(playback.store.getState().positionMs + ACCESSIBILITY_STEP_MS * direction),
          )}
          onLayout={handleLayout}
          style={styles.target}
        >
          <View style={styles.track}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
          {(marks ?? holds).map(({ startMs, endMs }, index) => (
            <View
              key={index}
              style={[
                styles.mark,
                {
                  left: THUMB_SIZE / 2 + startMs * pointsPerMs,
                  width: Math.max(MIN_MARK_WIDTH, (endMs - startMs) * pointsPerMs),
                },
              ]}
            />
          ))}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="caption"
        color="textSecondary"
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {duration}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  target: { flex: 1, justifyContent: 'center', height: MIN_TOUCH_TARGET },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
  },
  fill: { flex: 1, left: '-100%', backgroundColor: colors.primary },
  mark: {
    position: 'absolute',
    top: MIN_TOUCH_TARGET / 2 + TRACK_HEIGHT + 1,
    height: TRACK_HEIGHT,
    backgroundColor: colors.warning,
    borderRadius: 2,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.onScrim,
    borderRadius: RADIUS.pill,
  },
}));
