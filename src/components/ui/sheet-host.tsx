import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DismissToastContext } from '@/context/toast-context';
import { useBackButton } from '@/hooks/use-back-button';

type SetOpenSheetCount = (update: (count: number) => number) => void;

const OpenSheetCountContext = createContext<SetOpenSheetCount | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={openSheetCount > 0}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

/** Makes a sheet modal while `isOpen`: Android's back button calls `onClose` and stays on the screen. */
export function useSheetModality(isOpen: boolean, onClose: () => void): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('Sheet requires a SheetHost ancestor');
  const dismissToast = use(DismissToastContext);
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's buttons.
    dismissToast?.();
    setOpenSheetCount((count) => count + 1);
    return () => {
      Keyboard.dismiss();
      setOpenSheetCount((count) => count - 1);
    };
  }, [dismissToast, isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
