import { Portal } from '@gorhom/portal';
import { useId, useState, type ReactNode } from 'react';

import { useSheetModality } from '@/components/ui/sheet-host';
import { SheetPanel, type SheetProps } from '@/components/ui/sheet-panel';
import { ThemeProvider, useTheme } from '@/context/theme-context';

/**
 * A modal bottom sheet. Its content mounts on opening and renders in the SheetHost, so it reads the
 * app's contexts but not those of the screen. Keep the state of a text input inside the content:
 * a value from outside arrives one render late, which moves the cursor.
 */
export function Sheet(props: SheetProps): ReactNode {
  // The portal host renders its contents as an array, so without a key two sheets would swap state.
  const key = useId();
  const { scheme } = useTheme();
  // The closing animation shows the last open content, whose data the caller may have cleared.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  if (props.isOpen && props !== openProps) setOpenProps(props);
  useSheetModality(props.isOpen, props.onClose);

  if (!openProps) return null;
  return (
    <Portal>
      <ThemeProvider key={key} scheme={scheme}>
        <SheetPanel {...openProps} isOpen={props.isOpen} onHidden={() => setOpenProps(null)} />
      </ThemeProvider>
    </Portal>
  );
}
