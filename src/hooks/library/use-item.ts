import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { Item } from '@/contracts/api.gen';
import { getChildIds } from '@/domain/library/item-body';
import { isOnServer, type LocalState } from '@/domain/library/local-edit';
import { attachChildren, buildLocalItem } from '@/domain/library/local-item';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useItemChildren } from '@/hooks/library/use-item-children';
import { useLocalState } from '@/hooks/library/use-local-states';
import { isUnavailableError } from '@/services/api/api-error';
import { removeItemFromLists } from '@/services/library/item-cache';
import { createItemQuery } from '@/services/library/item-queries';
import type { QueryState } from '@/types/query-state';

export interface ItemQuery extends QueryState<Item> {
  localState: LocalState | undefined;
}

/** One item, with the local edits of the item and of its children replacing the server's copy. */
export function useItem(itemId: string): ItemQuery {
  const { api, queryClient } = useServices();
  const user = useCurrentUser();
  const localState = useLocalState(itemId);
  const edit = localState?.edit;
  const {
    data: storedItem,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    ...createItemQuery(api, itemId),
    enabled: isOnServer(localState),
  });

  const item = useMemo(
    () => (edit ? buildLocalItem(edit, user, storedItem) : storedItem),
    [edit, user, storedItem],
  );
  const children = useItemChildren(itemId, item ? getChildIds(item) : []);
  const data = useMemo(() => item && attachChildren(item, children), [item, children]);

  useEffect(() => {
    if (isUnavailableError(error)) removeItemFromLists(queryClient, itemId);
  }, [error, queryClient, itemId]);

  // A local edit stays readable whatever happened to the item on the server.
  return { data, error: edit ? null : error, fetchStatus, refetch, localState };
}
