import type { QueryKey, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';

import type { Item, ItemPage, ItemSummary } from '@/contracts/api.gen';
import type { ItemFilters } from '@/domain/library/item-filters';
import type { Api } from '@/services/api/create-api';
import { CURSOR_PAGINATION, type Pages } from '@/services/api/pages';
import { unwrap } from '@/services/api/unwrap';
import { LONG_LIST_QUERY, TRANSIENT_QUERY } from '@/services/storage/query-cache';

export type ItemPages = Pages<ItemSummary>;

/** Any query whose key starts with `all` is refetched when an item or a share changes. */
export const itemKeys = {
  all: ['items'],
  lists: ['items', 'list'],
  list: (teamId: string | undefined, filters: ItemFilters) => [
    'items',
    'list',
    { teamId, ...filters },
  ],
  details: ['items', 'detail'],
  detail: (itemId: string) => ['items', 'detail', itemId],
  sourceClipLists: ['items', 'source-clips'],
  sourceClips: (videoId: string) => ['items', 'source-clips', videoId],
  tags: ['items', 'tags'],
  sharing: (itemId: string) => ['items', 'sharing', itemId],
  /** Outside `all`, since a revision never changes. */
  revision: (revisionId: string) => ['revisions', revisionId],
  revisions: (itemId: string) => ['items', 'revisions', itemId],
};

export function createItemQuery(api: Api, itemId: string): UseQueryOptions<Item> {
  return {
    queryKey: itemKeys.detail(itemId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/items/{id}', { params: { path: { id: itemId } }, signal })),
  };
}

/** The library of `teamId`, or My Library without one. */
export function createItemListQuery(
  api: Api,
  teamId: string | undefined,
  filters: ItemFilters,
): UseInfiniteQueryOptions<ItemPage, Error, ItemPages, QueryKey, string | null> {
  return {
    ...(filters.search ? TRANSIENT_QUERY : LONG_LIST_QUERY),
    queryKey: itemKeys.list(teamId, filters),
    ...CURSOR_PAGINATION,
    queryFn({ pageParam, signal }) {
      const query = { ...filters, cursor: pageParam ?? undefined };
      return teamId
        ? unwrap(api.GET('/teams/{id}/items', { params: { path: { id: teamId }, query }, signal }))
        : unwrap(api.GET('/items', { params: { query }, signal }));
    },
  };
}
