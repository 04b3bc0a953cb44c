import { useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { Item, ItemSummary } from '@/contracts/api.gen';
import { getChildIds, getEmbeddedChildren } from '@/domain/library/item-body';
import { summarizeItem } from '@/domain/library/item-summary';
import { isUnsavedNewItem } from '@/domain/library/local-edit';
import { attachChildren, buildLocalItem, groupChildren } from '@/domain/library/local-item';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useLocalStates } from '@/hooks/library/use-local-states';
import { getCachedItem } from '@/services/library/item-cache';

/** List entries for every item with a local edit, by id, most recently edited first. */
export function useLocalSummaries(isSavedOnly: boolean): ReadonlyMap<string, ItemSummary> {
  const { queryClient } = useServices();
  const user = useCurrentUser();
  const localStates = useLocalStates();

  return useMemo(() => {
    function resolveItem(itemId: string): Item | undefined {
      const storedItem = getCachedItem(queryClient, itemId);
      const edit = localStates.get(itemId)?.edit;
      return edit ? buildLocalItem(edit, user, storedItem) : storedItem;
    }

    const states = [...localStates.values()].filter(
      (state) => !isSavedOnly || !isUnsavedNewItem(state),
    );
    const summaries = states.map(({ edit }) => {
      const storedItem = getCachedItem(queryClient, edit.id);
      const children = getChildIds(edit.body).flatMap(
        (id) =>
          resolveItem(id) ?? getEmbeddedChildren(storedItem).filter((child) => child.id === id),
      );
      return summarizeItem(
        attachChildren(buildLocalItem(edit, user, storedItem), groupChildren(children)),
      );
    });
    summaries.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
    return new Map(summaries.map((summary) => [summary.id, summary]));
  }, [isSavedOnly, localStates, queryClient, user]);
}
