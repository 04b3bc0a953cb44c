import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { ItemSharing, ShareBodyInput } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';
import { invalidateItems } from '@/services/library/item-cache';
import { itemKeys } from '@/services/library/item-queries';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';

/** What a share reveals must be current when the coach confirms it, so it is never cached. */
export function useItemSharing(itemId: string, isEnabled = true): UseQueryResult<ItemSharing> {
  const { api } = useServices();
  return useQuery({
    ...TRANSIENT_QUERY,
    gcTime: 0,
    enabled: isEnabled,
    queryKey: itemKeys.sharing(itemId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/{id}/sharing', { params: { path: { id: itemId } }, signal })),
  });
}

type ShareChange = { save: ShareBodyInput } | { removeShareId: string };

interface ShareChanger {
  changeShare: UseMutationResult<void, Error, ShareChange>;
  /** On success, shows `successMessage` in a toast and calls `onDone`. */
  submitChange: (change: ShareChange, successMessage: string) => void;
}

export function useChangeShare(onDone: () => void): ShareChanger {
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const changeShare = useMutation({
    async mutationFn(change: ShareChange) {
      if ('save' in change) await unwrap(api.POST('/shares', { body: change.save }));
      else
        await unwrap(
          api.DELETE('/shares/{id}', { params: { path: { id: change.removeShareId } } }),
        );
    },
    onSuccess: () => invalidateItems(queryClient),
  });

  function submitChange(change: ShareChange, successMessage: string): void {
    changeShare.mutate(change, {
      onSuccess() {
        showToast(successMessage);
        onDone();
      },
    });
  }

  return { changeShare, submitChange };
}
