import type { DrawingKind, ItemSummary, ItemType, Sport } from '@/contracts/api.gen';
import { foldText } from '@/domain/fold-text';
import { CATEGORIES, type ItemCategory } from '@/domain/library/item-labels';

export interface ItemFilters {
  itemType?: ItemType;
  kind?: DrawingKind;
  sport?: Sport;
  tag?: string;
  search?: string;
}

/** Filters that the user cannot change. */
export type FixedFilters = Pick<ItemFilters, 'itemType' | 'sport'>;

/** The categories that are left to choose from. */
export function listCategories({ itemType }: FixedFilters): readonly ItemCategory[] {
  if (!itemType) return CATEGORIES;
  return itemType === 'drawing' ? ['drill', 'system'] : [];
}

export function hasFilters(filters: ItemFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function tokenizeText(text: string): string[] {
  return foldText(text)
    .split(/[\s\-–.,:;/()]+/)
    .filter(Boolean);
}

/** Approximates the server's filters, for local edits and for cached lists while offline. */
export function matchesFilters(item: ItemSummary, filters: ItemFilters): boolean {
  const { itemType, kind, sport, tag, search = '' } = filters;
  const itemTokens = search ? tokenizeText([item.title, ...item.tags].join(' ')) : [];
  return (
    (!itemType || item.itemType === itemType) &&
    (!kind || (item.itemType === 'drawing' && item.kind === kind)) &&
    (!sport || item.sport === sport) &&
    (!tag || item.tags.some((itemTag) => foldText(itemTag) === foldText(tag))) &&
    tokenizeText(search).every((prefix) => itemTokens.some((token) => token.startsWith(prefix)))
  );
}

export function toCategoryFilters(category: ItemCategory | undefined): ItemFilters {
  return category === 'drill' || category === 'system'
    ? { itemType: 'drawing', kind: category }
    : { itemType: category };
}
