import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast-host';
import { ThemeProvider } from '@/context/theme-context';

/** Everything that the design system needs. Sheets render here, so data providers go outside it. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ToastHost>
              <SheetHost>{children}</SheetHost>
            </ToastHost>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
