import { hashKey } from '@tanstack/react-query';

import type { Item, ItemBody, ItemType, PlanBlock } from '@/contracts/api.gen';
import { zItemBody } from '@/contracts/zod.gen';

export type BodyOf<Type extends ItemType> = Extract<ItemBody, { itemType: Type }>;

/** Drops the fields that only the server writes. */
export function toItemBody(item: Item): ItemBody {
  return zItemBody.parse(item);
}

export function getBlockChildIds({ drawingId, clipId }: PlanBlock): string[] {
  return [drawingId, clipId].filter((id) => typeof id === 'string');
}

/** The distinct ids of the drawings and clips that a plan or playlist refers to, in order. */
export function getChildIds(body: ItemBody | Item): string[] {
  if (body.itemType === 'playlist') return [...new Set(body.clipIds)];
  if (body.itemType !== 'plan') return [];
  return [...new Set(body.blocks.flatMap(getBlockChildIds))];
}

export function getEmbeddedChildren(item: Item | undefined): Item[] {
  if (item?.itemType === 'plan') return [...item.drawings, ...item.clips];
  return item?.itemType === 'playlist' ? item.clips : [];
}

/** Compares by value. `hashKey` serialises with sorted object keys and without undefined fields. */
export function isSameBody(first: ItemBody, second: ItemBody): boolean {
  return hashKey([first]) === hashKey([second]);
}
