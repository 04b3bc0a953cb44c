import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { SPORT_LABELS } from '@/constants/teams';
import type { DrawingKind, Item, ItemSummary } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { formatDuration } from '@/domain/format-time';

/** What a coach calls an item: a drawing is a drill or a system. */
export type ItemCategory = DrawingKind | 'plan' | 'clip' | 'playlist';

export const CATEGORIES: readonly ItemCategory[] = ['drill', 'system', 'plan', 'clip', 'playlist'];

export const CATEGORY_LABELS: Record<ItemCategory, { singular: string; plural: string }> = {
  drill: { singular: 'Drill', plural: 'Drills' },
  system: { singular: 'System', plural: 'Systems' },
  plan: { singular: 'Plan', plural: 'Plans' },
  clip: { singular: 'Clip', plural: 'Clips' },
  playlist: { singular: 'Playlist', plural: 'Playlists' },
};

export function getCategory(item: Item | ItemSummary): ItemCategory {
  return item.itemType === 'drawing' ? item.kind : item.itemType;
}

function describeSize(item: ItemSummary): string {
  switch (item.itemType) {
    case 'drawing':
      return formatCount(item.frameCount, 'frame');
    case 'plan':
      return `${item.totalMinutes} min`;
    case 'clip':
      return item.videoStatus === 'failed' ? 'Video failed' : formatDuration(item.durationMs);
    case 'playlist':
      return formatCount(item.clipCount, 'clip');
  }
}

/** For example "Drill · 2 frames". */
export function describeItem(item: ItemSummary): string {
  return `${CATEGORY_LABELS[getCategory(item)].singular} · ${describeSize(item)}`;
}

/** For example "Soccer drill". */
export function describeSportCategory(item: Item): string {
  return `${SPORT_LABELS[item.sport]} ${getCategory(item)}`;
}

export function formatEditTime(editedAt: string): string {
  return format(editedAt, isThisYear(editedAt) ? 'd MMM, p' : 'd MMM yyyy, p');
}

export function describeCredit({ authorName }: NonNullable<Item['credit']>): string {
  return `Original by ${authorName ?? 'Deleted user'}`;
}
