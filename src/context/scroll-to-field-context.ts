import { createContext } from 'react';
import type { View } from 'react-native';

export type ScrollToField = (field: View) => void;

/** Scrolls a field fully into the enclosing Screen or Sheet. Null outside their scroll views. */
export const ScrollToFieldContext = createContext<ScrollToField | null>(null);
