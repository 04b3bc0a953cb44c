import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/context/services-context';

/** A pushed screen gains the focus before the previous one loses it, so this can reach 2. */
let focusedScreenCount = 0;

/** Lets the phone rotate while this screen is focused. Returns whether it is in landscape. */
export function useLandscape(): boolean {
  const { orientation } = useAdapters();
  const { width, height } = useWindowDimensions();
  useFocusEffect(
    useCallback(() => {
      focusedScreenCount += 1;
      void orientation.allowLandscape();
      return () => {
        focusedScreenCount -= 1;
        // Going back, the next screen gains the focus later in the same commit.
        queueMicrotask(() => {
          if (focusedScreenCount === 0) void orientation.lockPortrait();
        });
      };
    }, [orientation]),
  );
  return width > height;
}
