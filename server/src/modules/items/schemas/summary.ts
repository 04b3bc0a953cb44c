import { z } from 'zod';
import { sportSchema, timestampSchema } from '../../../lib/schemas.js';
import { drawingContentSchema, planContentSchema } from './content.js';
import { storedFrameSchema } from './shape.js';

export const videoStatusSchema = z
  .enum(['processing', 'ready', 'failed'])
  .meta({ id: 'VideoStatus' });

export const thumbnailUrlSchema = z
  .string()
  .nullable()
  .describe('Signed, expiring, and relative to the address of the API.');

export const summaryFields = {
  id: z.uuid(),
  ownerId: z.uuid(),
  ownerName: z.string(),
  title: z.string(),
  sport: sportSchema,
  tags: z.array(z.string()),
  updatedAt: timestampSchema,
  canEdit: z.boolean(),
};

const drawingSummarySchema = drawingContentSchema
  .omit({ frames: true })
  .extend({ ...summaryFields, firstFrame: storedFrameSchema, frameCount: z.int() })
  .meta({ id: 'DrawingSummary' });

const planSummarySchema = planContentSchema
  .omit({ blocks: true })
  .extend({
    ...summaryFields,
    totalMinutes: z.int(),
    blockMinutes: z.array(z.int()),
    drawings: z.array(drawingSummarySchema).describe('The first few that the caller may read.'),
  })
  .meta({ id: 'PlanSummary' });

const clipSummarySchema = z
  .object({
    itemType: z.literal('clip'),
    ...summaryFields,
    durationMs: z.int().describe('As played, with freeze-frames.'),
    freezeFrameCount: z.int(),
    hasVoiceover: z.boolean(),
    videoStatus: videoStatusSchema,
    thumbnailKey: z.uuid().nullable(),
    thumbnailUrl: thumbnailUrlSchema,
  })
  .meta({ id: 'ClipSummary' });

const playlistSummarySchema = z
  .object({
    itemType: z.literal('playlist'),
    ...summaryFields,
    clipCount: z.int().describe('The clips that the caller may read.'),
    watchedCount: z.int().describe('Those of them that the caller has watched.'),
    durationMs: z.int().describe('As played, with freeze-frames.'),
    thumbnailKey: z.uuid().nullable(),
    thumbnailUrl: thumbnailUrlSchema,
  })
  .meta({ id: 'PlaylistSummary' });

export const itemSummarySchema = z
  .discriminatedUnion('itemType', [
    drawingSummarySchema,
    planSummarySchema,
    clipSummarySchema,
    playlistSummarySchema,
  ])
  .meta({ id: 'ItemSummary' });

export type ItemSummary = z.infer<typeof itemSummarySchema>;
export type VideoStatus = z.infer<typeof videoStatusSchema>;
