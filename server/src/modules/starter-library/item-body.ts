import { createHash } from 'node:crypto';
import { type ItemBody, itemBodySchema } from '../items/schemas/body.js';
import { compileDiagram } from './notation/compile-diagram.js';
import type { StarterDrawing, StarterItem } from './starter-item.js';

/** A name-based UUID (RFC 9562, version 8), so an item has the same id in every release. */
export function getStarterItemId({ key }: StarterItem): string {
  const hash = createHash('sha256').update(`starter-library/${key}`).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

function formatDescription({ purpose, setUp, procedure, coachingPoints }: StarterDrawing): string {
  return [
    purpose,
    `SET-UP\n${setUp}`,
    `HOW IT RUNS\n${procedure}`,
    ['COACHING POINTS', ...coachingPoints].join('\n• '),
  ].join('\n\n');
}

/** Throws if the item is not valid under `itemBodySchema`. */
export function createItemBody(item: StarterItem): ItemBody {
  if (item.kind !== 'plan') {
    const { title, kind, tags } = item;
    const description = formatDescription(item);
    return itemBodySchema.parse({ ...compileDiagram(item), title, kind, tags, description });
  }
  const blocks = item.blocks.map(({ drawing, ...block }, index) => ({
    ...block,
    id: `block-${index}`,
    ...(drawing && { drawingId: getStarterItemId(drawing) }),
  }));
  return itemBodySchema.parse({ ...item, itemType: 'plan', blocks });
}
