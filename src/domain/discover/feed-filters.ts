import type { Level } from '@/contracts/api.gen';
import type { ItemFilters } from '@/domain/library/item-filters';

export type FeedSort = 'newest' | 'most_saved';

export interface FeedFilters extends ItemFilters {
  level?: Level;
  sort: FeedSort;
}
