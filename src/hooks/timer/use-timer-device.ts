import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters, useServices } from '@/context/services-context';

const KEEP_AWAKE_TAG = 'practice-timer';

/** While mounted, keeps the screen awake and the notification permission up to date. */
export function useTimerDevice(): void {
  const { keepAwake } = useAdapters();
  const { timer } = useServices();

  useEffect(() => {
    void keepAwake.activate(KEEP_AWAKE_TAG);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [keepAwake]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void timer.refreshPermission();
      }),
    [timer],
  );
}
