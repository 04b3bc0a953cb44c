import { useShowToast } from '@/context/toast-context';
import { getErrorMessage } from '@/services/api/error-messages';

/** Reports the failure of an action that has no form or sheet to show it in. */
export function useShowError(): (error: Error) => void {
  const showToast = useShowToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'error' });
}
