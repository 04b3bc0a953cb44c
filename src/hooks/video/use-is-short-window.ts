import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on a small phone and in landscape, where the controls beside a video must be compact. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
