import { createContext, use, useLayoutEffect, type ReactNode } from 'react';

export const SetSheetFooterContext = createContext<((footer: ReactNode) => void) | null>(null);

/** Sets the enclosing Sheet's `footer` from its content, for buttons that need the content's state. */
export function SheetFooter({ children }: { children: ReactNode }): null {
  const setFooter = use(SetSheetFooterContext);
  if (!setFooter) throw new Error('SheetFooter requires a Sheet ancestor');
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [children, setFooter]);
  return null;
}
