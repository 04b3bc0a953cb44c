import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A tab stays mounted, so returning to it triggers no refetch. `refetch` must be stable. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
