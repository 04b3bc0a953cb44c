import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenOrientation } from '@/types/adapters';

export const orientation: ScreenOrientation = {
  allowLandscape: () => lockAsync(OrientationLock.DEFAULT),
  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
