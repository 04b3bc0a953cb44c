import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/services-context';
import { LIMITS } from '@/contracts/limits.gen';
import { useItemList } from '@/hooks/library/use-item-list';
import { unwrap } from '@/services/api/unwrap';
import { itemKeys } from '@/services/library/item-queries';

/** The tags to filter by: all of My Library's, or those of the loaded items of a team's library. */
export function useLibraryTags(teamId: string | undefined): string[] {
  const { api } = useServices();
  const { data: items } = useItemList({ teamId });
  const { data: ownTags } = useQuery({
    queryKey: itemKeys.tags,
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/tags', { params: { query: { limit: LIMITS.pageMaxSize } }, signal })),
    enabled: !teamId,
  });

  return useMemo(() => {
    const tags = [
      ...(items ?? []).flatMap((item) => item.tags),
      ...(teamId ? [] : (ownTags?.data ?? []).map(({ tag }) => tag)),
    ];
    const distinctTags = new Map(tags.map((tag) => [tag.toLowerCase(), tag]));
    return [...distinctTags.values()].sort((first, second) => first.localeCompare(second));
  }, [items, ownTags, teamId]);
}
