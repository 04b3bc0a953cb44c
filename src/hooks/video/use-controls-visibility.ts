import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ClipPlayback } from '@/services/video/clip-playback';

const HIDE_DELAY_MS = 3000;

/** Controls over a picture hide while it plays, and return when it stops or is tapped. */
export function useControlsVisibility({ store }: ClipPlayback): [boolean, () => void] {
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function hideControls(): Promise<void> {
      // A screen reader cannot reach what is hidden.
      if (!(await AccessibilityInfo.isScreenReaderEnabled())) setIsVisible(false);
    }
    function scheduleHide(): void {
      clearTimeout(timer);
      if (store.getState().isPlaying) timer = setTimeout(() => void hideControls(), HIDE_DELAY_MS);
    }
    scheduleHide();
    const unsubscribe = store.subscribe(({ isPlaying, rate }, previous) => {
      if (isPlaying !== previous.isPlaying || rate !== previous.rate) scheduleHide();
      if (previous.isPlaying && !isPlaying) setIsVisible(true);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, isVisible]);

  return [isVisible, () => setIsVisible(!isVisible)];
}
