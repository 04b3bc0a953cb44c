import { useServices } from '@/context/services-context';
import { invalidateItems } from '@/services/library/item-cache';

/** Returns the function that reloads everything that a report or a block can hide. */
export function useVisibilityRefresh(): () => void {
  const { chat, queryClient } = useServices();
  return () => {
    invalidateItems(queryClient);
    chat.reloadThreads();
  };
}
