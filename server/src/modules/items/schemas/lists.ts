import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../lib/pagination.js';
import { createTextSchema, idSchema, sportSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';
import { drawingKindSchema, itemTypeSchema } from './content.js';
import { itemSummarySchema, thumbnailUrlSchema } from './summary.js';

export const itemListQuerySchema = pageQuerySchema.extend({
  itemType: itemTypeSchema.optional(),
  kind: drawingKindSchema.optional(),
  sport: sportSchema.optional(),
  tag: createTextSchema(LIMITS.tagMaxLength).optional(),
  search: createTextSchema(LIMITS.searchMaxLength).optional(),
});

export const itemPageSchema = createPageSchema(itemSummarySchema).meta({ id: 'ItemPage' });

export const tagCountSchema = z
  .object({ tag: z.string(), itemCount: z.int() })
  .meta({ id: 'TagCount' });

export const libraryCountsSchema = z
  .object({
    drills: z.int(),
    systems: z.int(),
    plans: z.int(),
    clips: z.int(),
    playlists: z.int(),
  })
  .meta({ id: 'LibraryCounts' });

export const sourceClipSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startMs: z.int(),
    endMs: z.int(),
    voiceoverKey: idSchema.nullable(),
    thumbnailKey: idSchema.nullable(),
    thumbnailUrl: thumbnailUrlSchema,
  })
  .meta({ id: 'SourceClip' });

export type SourceClip = z.infer<typeof sourceClipSchema>;
export type ItemListQuery = z.infer<typeof itemListQuerySchema>;
export type TagCount = z.infer<typeof tagCountSchema>;
export type LibraryCounts = z.infer<typeof libraryCountsSchema>;
