import { z } from 'zod';
import { createPageSchema } from '../../lib/pagination.js';
import { levelSchema, timestampSchema } from '../../lib/schemas.js';
import { itemSchema } from '../items/schemas/item.js';
import { itemListQuerySchema } from '../items/schemas/lists.js';
import { itemSummarySchema } from '../items/schemas/summary.js';

const publicationSchema = z
  .object({
    level: levelSchema,
    saveCount: z.int(),
    publishedAt: timestampSchema,
    isStarter: z.boolean().describe("Part of Drillside's own starter library."),
    savedItemId: z
      .uuid()
      .nullable()
      .describe("The caller's copy, or the item itself for its owner."),
  })
  .meta({ id: 'Publication' });

const publicationFields = { publication: publicationSchema };

const [drawingSummary, planSummary, clipSummary, playlistSummary] = itemSummarySchema.options;
const discoverSummarySchema = z
  .discriminatedUnion('itemType', [
    drawingSummary.extend(publicationFields),
    planSummary.extend(publicationFields),
    clipSummary.extend(publicationFields),
    playlistSummary.extend(publicationFields),
  ])
  .meta({ id: 'DiscoverSummary' });

export const discoverPageSchema = createPageSchema(discoverSummarySchema).meta({
  id: 'DiscoverPage',
});

const [drawing, plan, clip, playlist] = itemSchema.options;
export const discoverItemSchema = z
  .discriminatedUnion('itemType', [
    drawing.extend(publicationFields),
    plan.extend(publicationFields),
    clip.extend(publicationFields),
    playlist.extend(publicationFields),
  ])
  .meta({ id: 'DiscoverItem' });

export const discoverQuerySchema = itemListQuerySchema.extend({
  level: levelSchema.optional(),
  sort: z.enum(['newest', 'most_saved']).default('newest'),
});

export type Publication = z.infer<typeof publicationSchema>;
export type DiscoverSummary = z.infer<typeof discoverSummarySchema>;
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
