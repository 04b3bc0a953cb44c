import { createContext, use } from 'react';

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export const DismissToastContext = createContext<(() => void) | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost ancestor');
  return showToast;
}
