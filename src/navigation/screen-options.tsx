import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LightStatusBar } from '@/components/ui/light-status-bar';
import { ThemeProvider } from '@/context/theme-context';

/** For editors, where the back swipe would compete with drawing and dragging. */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
};

/** The `layout` of a screen that is dark in both colour schemes. */
export function DarkLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ThemeProvider scheme="dark">
      <LightStatusBar />
      {children}
    </ThemeProvider>
  );
}
