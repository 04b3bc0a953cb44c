import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findStepIndex, type Timeline } from '@/domain/drawing/animation/timeline';

const SPEEDS = [1, 1.5, 2, 0.5];
/** A longer gap between display frames, as after the app was in the background, is not played. */
const MAX_FRAME_INTERVAL_MS = 100;

export interface Playback {
  /** Seconds into the timeline. It advances on the UI thread and loops. */
  time: SharedValue<number>;
  stepIndex: number;
  isPlaying: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
  speed: number;
  cycleSpeed: () => void;
  /** Pauses at the start of a frame. */
  showStep: (stepIndex: number) => void;
}

export function usePlayback({ duration, steps }: Timeline, isAutoPlaying: boolean): Playback {
  const isMotionReduced = useReducedMotion();
  const [isPlayRequested, setIsPlaying] = useState(isAutoPlaying && !isMotionReduced);
  const [speedIndex, setSpeedIndex] = useState(0);
  const [stepIndex, setStepIndex] = useState(0);
  const time = useSharedValue(0);
  const speed = SPEEDS[speedIndex] ?? 1;
  const isPlaying = isPlayRequested && duration > 0;
  const startTimes = useMemo(() => steps.map(({ startTime }) => startTime), [steps]);

  // A new callback restarts the frame clock, which would drop one display frame at every step.
  const advanceTime = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (duration === 0) return;
      const elapsedSeconds = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_INTERVAL_MS) / 1000;
      time.set((time.get() + elapsedSeconds * speed) % duration);
    },
    [duration, speed, time],
  );
  const clock = useFrameCallback(advanceTime, false);
  useEffect(() => clock.setActive(isPlaying), [clock, isPlaying]);

  useAnimatedReaction(
    () => findStepIndex(startTimes, time.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setStepIndex, index);
    },
  );

  return {
    time,
    stepIndex: Math.min(stepIndex, steps.length - 1),
    isPlaying,
    setIsPlaying,
    speed,
    cycleSpeed: () => setSpeedIndex((speedIndex + 1) % SPEEDS.length),
    showStep: (index) => {
      setIsPlaying(false);
      setStepIndex(index);
      time.set(startTimes[index] ?? 0);
    },
  };
}
