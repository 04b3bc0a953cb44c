import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isOnServer } from '@/domain/library/local-edit';
import { useServices } from '@/context/services-context';
import type { Item, ItemChild } from '@/contracts/api.gen';
import { getEmbeddedChildren } from '@/domain/library/item-body';
import { buildLocalItem, groupChildren, type ItemChildren } from '@/domain/library/local-item';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useLocalStates } from '@/hooks/library/use-local-states';
import { hasStatus } from '@/services/api/api-error';
import { createItemQuery } from '@/services/library/item-queries';

type FetchedChild = Item | ItemChild['status'] | undefined;

function readResults(results: UseQueryResult<Item>[]): FetchedChild[] {
  return results.map(({ data, error }) => {
    if (hasStatus(error, 404, 410)) return 'removed';
    return hasStatus(error, 403) ? 'not_shared' : data;
  });
}

/**
 * Resolves the drawings and clips that the plan or playlist `parentId` refers to, saved or not.
 * Each comes from its local edit, else from the cached parent, else from a request of its own.
 */
export function useItemChildren(parentId: string, childIds: readonly string[]): ItemChildren {
  const { api } = useServices();
  const user = useCurrentUser();
  const localStates = useLocalStates();
  const { data: parent } = useQuery({ ...createItemQuery(api, parentId), enabled: false });
  // Callers derive `childIds` on every render, and the result must keep its identity.
  const idList = childIds.join();

  const { ids, embeddedChildren, missingIds } = useMemo(() => {
    const statuses = parent && 'children' in parent ? parent.children : [];
    const embeddedChildren = new Map<string, FetchedChild>([
      ...statuses.map(({ id, status }) => [id, status] as const),
      ...getEmbeddedChildren(parent).map((child) => [child.id, child] as const),
    ]);
    const distinctIds = [...new Set(idList.split(',').filter(Boolean))];
    return {
      ids: distinctIds,
      embeddedChildren,
      missingIds: distinctIds.filter(
        (id) => !embeddedChildren.has(id) && isOnServer(localStates.get(id)),
      ),
    };
  }, [idList, parent, localStates]);

  const fetchedChildren = useQueries({
    queries: missingIds.map((id) => createItemQuery(api, id)),
    combine: readResults,
  });

  return useMemo(() => {
    const readableChildren: Item[] = [];
    const unreadableChildren: ItemChild[] = [];
    for (const id of ids) {
      const child = embeddedChildren.get(id) ?? fetchedChildren[missingIds.indexOf(id)];
      const storedChild = typeof child === 'string' ? undefined : child;
      const localEdit = localStates.get(id)?.edit;
      if (localEdit) readableChildren.push(buildLocalItem(localEdit, user, storedChild));
      else if (storedChild) readableChildren.push(storedChild);
      else if (typeof child === 'string') unreadableChildren.push({ id, status: child });
    }
    return groupChildren(readableChildren, unreadableChildren);
  }, [ids, embeddedChildren, missingIds, fetchedChildren, localStates, user]);
}
