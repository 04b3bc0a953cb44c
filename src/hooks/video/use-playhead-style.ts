import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

import type { ClipPlayback, PlaybackState } from '@/services/video/clip-playback';

/** Moves a view horizontally with playback, without rendering. `getX` is memoised. */
export function usePlayheadStyle(
  { store }: ClipPlayback,
  getX: (state: PlaybackState) => number,
): AnimatedStyle<ViewStyle> {
  const x = useSharedValue(0);
  useEffect(() => {
    x.set(getX(store.getState()));
    return store.subscribe((state) => x.set(getX(state)));
  }, [store, getX, x]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
}
