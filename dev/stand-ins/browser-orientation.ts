import type { ScreenOrientation } from '@/types/adapters';

/** A page cannot lock its orientation: the layout follows the window's size. */
export const browserOrientation: ScreenOrientation = {
  allowLandscape: () => Promise.resolve(),
  lockPortrait: () => Promise.resolve(),
};
