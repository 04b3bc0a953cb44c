import { useCallback } from 'react';

import { useServices } from '@/context/services-context';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { itemKeys } from '@/services/library/item-queries';

/** Refetches the item lists whenever the calling screen is shown again. */
export function useLibraryRefresh(): void {
  const { queryClient } = useServices();
  useRefetchOnFocus(
    useCallback(() => queryClient.invalidateQueries({ queryKey: itemKeys.lists }), [queryClient]),
  );
}
