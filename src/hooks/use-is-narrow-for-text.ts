import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 240;

/** True when text is so large that content beside it would cut or break its words. */
export function useIsNarrowForText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
