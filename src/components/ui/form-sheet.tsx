import { createContext, use, useEffect, useState, type ReactElement } from 'react';

import { DiscardSheet } from '@/components/ui/discard-sheet';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet-panel';

const SetDirtyContext = createContext<((isDirty: boolean) => void) | null>(null);

/** A sheet that asks before the user closes it on unsaved input; see `useFormSheetGuard`. */
export function FormSheet({ children, onClose, ...sheetProps }: SheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming && !sheetProps.isOpen) setIsConfirming(false);
  return (
    <>
      <Sheet
        {...sheetProps}
        isCloseGuarded={isDirty}
        isCovered={isConfirming}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        <SetDirtyContext value={setIsDirty}>{children}</SetDirtyContext>
      </Sheet>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}

/** Reports to the enclosing FormSheet whether its form has unsaved input. */
export function useFormSheetGuard(isDirty: boolean): void {
  const setIsDirty = use(SetDirtyContext);
  if (!setIsDirty) throw new Error('useFormSheetGuard requires a FormSheet ancestor');
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
}
