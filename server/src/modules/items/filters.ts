import { and, type AnyColumn, arrayContains, eq, type SQL } from 'drizzle-orm';
import type { ItemListQuery } from './schemas/lists.js';
import { foldText, matchSearch } from './search.js';

type FilterColumns = Record<
  'itemType' | 'kind' | 'sport' | 'foldedTags' | 'searchVector',
  AnyColumn
>;

/** `table` is `items` or `listings`. */
export function matchItemFilters(
  table: FilterColumns,
  { itemType, kind, sport, tag, search }: ItemListQuery,
): SQL | undefined {
  return and(
    itemType && eq(table.itemType, itemType),
    kind && eq(table.kind, kind),
    sport && eq(table.sport, sport),
    tag ? arrayContains(table.foldedTags, [foldText(tag)]) : undefined,
    search ? matchSearch(table.searchVector, search) : undefined,
  );
}
