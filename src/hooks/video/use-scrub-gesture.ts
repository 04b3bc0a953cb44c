import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { ClipPlayback } from '@/services/video/clip-playback';

/** A tap or a horizontal drag that calls `scrubToOffset`. Playing waits until the finger lifts. */
export function useScrubGesture(
  playback: ClipPlayback,
  scrubToOffset: (x: number) => void,
): ComposedGesture {
  const wasPlayingAtDragStart = useSharedValue(false);

  /** Returns whether it was playing. */
  function pauseAtOffset(x: number): boolean {
    const { isPlaying } = playback.store.getState();
    playback.pause();
    scrubToOffset(x);
    return isPlaying;
  }

  function resumePlayback(): void {
    const { positionMs, timeline } = playback.store.getState();
    if (positionMs < timeline.durationMs) playback.play();
  }

  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onStart(({ x }) => wasPlayingAtDragStart.set(pauseAtOffset(x)))
      .onUpdate(({ x }) => scrubToOffset(x))
      .onEnd(() => {
        if (wasPlayingAtDragStart.get()) resumePlayback();
      }),
    // A tap starts and ends at once, before a write to a shared value has reached the UI thread.
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x }) => {
        if (pauseAtOffset(x)) resumePlayback();
      }),
  );
}
