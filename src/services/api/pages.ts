import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

/** The cached result of an infinite query. */
export type Pages<Row> = InfiniteData<Page<Row>, string | null>;

/** Infinite query options for a list route. `pageParam` is the cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

export function flattenPages<Row>(list: InfiniteData<Page<Row>> | undefined): Row[] | undefined {
  return list?.pages.flatMap((page) => page.data);
}

export function mapPages<Row>(
  list: Pages<Row> | undefined,
  mapRows: (rows: Row[], pageIndex: number) => Row[],
): Pages<Row> | undefined {
  if (!list) return undefined;
  const pages = list.pages.map((page, index) => ({ ...page, data: mapRows(page.data, index) }));
  return { ...list, pages };
}
