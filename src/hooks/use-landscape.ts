import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/context/services-context';

/** Lets the phone rotate while this screen is focused. Returns whether it is in landscape. */
export function useLandscape(): boolean {
  const { orientation } = useAdapters();
  const { width, height } = useWindowDimensions();
  useFocusEffect(
    useCallback(() => {
      void orientation.allowLandscape();
      return () => void orientation.lockPortrait();
    }, [orientation]),
  );
  return width > height;
}
