import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Item } from '@/contracts/api.gen';
import {
  listMissingShares,
  listOwnChildIds,
  type MissingShare,
} from '@/domain/library/child-shares';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useItemSharing } from '@/hooks/library/use-item-sharing';
import { unwrap } from '@/services/api/unwrap';
import { invalidateItems } from '@/services/library/item-cache';

/** Empty until the server has answered, and for a parent that the user owns. */
export function useMissingShares(parent: Item): MissingShare[] {
  const ownChildIds = listOwnChildIds(parent, useCurrentUser().id);
  const { data } = useItemSharing(parent.id, parent.canEdit && ownChildIds.length > 0);
  return listMissingShares(data?.teams ?? [], ownChildIds);
}

export function useShareChildren(): UseMutationResult<void, Error, MissingShare[]> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(missingShares) {
      for (const { teamId, audience, children } of missingShares) {
        for (const { id: itemId, itemType } of children) {
          await unwrap(api.POST('/shares', { body: { itemType, itemId, teamId, audience } }));
        }
      }
    },
    onSettled: () => invalidateItems(queryClient),
  });
}
