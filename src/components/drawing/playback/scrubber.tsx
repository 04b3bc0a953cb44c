import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createSliderProps } from '@/components/ui/slider-props';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Timeline } from '@/domain/drawing/animation/timeline';
import { clamp } from '@/domain/math';
import type { Playback } from '@/hooks/drawing/use-playback';
import { useLayoutSize } from '@/hooks/use-layout-size';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 6;
const STEP_GAP = 3;

interface ScrubberProps {
  timeline: Timeline;
  playback: Playback;
}

/** The timeline as a bar divided by frame. Dragging it pauses and seeks without leaving the UI thread. */
export function Scrubber({ timeline: { duration, steps }, playback }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const { time, stepIndex, setIsPlaying, showStep } = playback;
  const trackWidth = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);

  function seekToTouch({ x }: { x: number }): void {
    'worklet';
    time.set(clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1) * duration);
  }

  function pauseAtTouch(event: { x: number }): void {
    'worklet';
    scheduleOnRN(setIsPlaying, false);
    seekToTouch(event);
  }

  const pan = Gesture.Pan()
    .withTestId('scrubber-pan')
    .activeOffsetX([-4, 4])
    .onStart(pauseAtTouch)
    .onUpdate(seekToTouch);
  const tap = Gesture.Tap().onStart(pauseAtTouch);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (time.get() / duration - 1) * trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (time.get() / duration) * trackWidth }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        aria-label="Animation position"
        aria-valuetext={`Frame ${stepIndex + 1} of ${steps.length}`}
        {...createSliderProps((direction) =>
          showStep(clamp(stepIndex + direction, 0, steps.length - 1)),
        )}
        onLayout={handleLayout}
        style={styles.target}
      >
        <View style={styles.track}>
          {size && <Animated.View style={[styles.fill, fillStyle]} />}
          {steps.slice(1).map(({ startTime }) => (
            <View
              key={startTime}
              style={[styles.stepGap, { left: (startTime / duration) * trackWidth - STEP_GAP / 2 }]}
            />
          ))}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, justifyContent: 'center', height: MIN_TOUCH_TARGET },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
  stepGap: {
    position: 'absolute',
    width: STEP_GAP,
    height: TRACK_HEIGHT,
    backgroundColor: colors.card,
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.primary,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
}));
