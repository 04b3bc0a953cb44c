import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { ClipPlayback } from '@/services/video/clip-playback';

/** A tap or a horizontal drag that calls `scrubTo`. Playing waits until the finger lifts. */
export function useScrubGesture(
  playback: ClipPlayback,
  scrubTo: (x: number) => void,
): ComposedGesture {
  const wasPlaying = useSharedValue(false);

  function begin({ x }: { x: number }): void {
    wasPlaying.set(playback.store.getState().isPlaying);
    playback.pause();
    scrubTo(x);
  }

  function end(): void {
    const { positionMs, timeline } = playback.store.getState();
    if (wasPlaying.get() && positionMs < timeline.durationMs) playback.play();
  }

  return Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .onStart(begin)
      .onUpdate(({ x }) => scrubTo(x))
      .onEnd(end),
    Gesture.Tap().runOnJS(true).onStart(begin).onEnd(end),
  );
}
