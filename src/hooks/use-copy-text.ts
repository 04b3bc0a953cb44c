import { setStringAsync } from 'expo-clipboard';

import { useShowToast } from '@/context/toast-context';

/** Returns a function that writes `text` to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const showToast = useShowToast();
  return async (text, successMessage) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast(successMessage);
    else showToast('Couldn’t copy. Try again.', { tone: 'error' });
  };
}
