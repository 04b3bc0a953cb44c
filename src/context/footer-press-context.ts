import { createContext } from 'react';

/** Called by a Button in the footer of a Screen or Sheet, where forms are submitted. Null elsewhere. */
export const ReportFooterPressContext = createContext<(() => void) | null>(null);

/** The number of presses in the footer of the enclosing Screen or Sheet. */
export const FooterPressCountContext = createContext(0);
