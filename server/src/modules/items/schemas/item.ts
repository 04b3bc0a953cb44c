import { z } from 'zod';
import { timestampSchema } from '../../../lib/schemas.js';
import { mediaFailureCodeSchema } from '../../media/schemas.js';
import { clipMediaFields } from './body.js';
import {
  clipContentSchema,
  drawingContentSchema,
  planContentSchema,
  playlistContentSchema,
} from './content.js';
import { storedFramesSchema } from './shape.js';
import { summaryFields, thumbnailUrlSchema, videoStatusSchema } from './summary.js';

const editorNameSchema = z.string().nullable().describe('Null when the account was deleted.');

export const revisionSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    editorId: z.uuid().nullable(),
    editorName: editorNameSchema,
    editedAt: timestampSchema,
    overwrittenById: z.uuid().nullable(),
    overwrittenByName: editorNameSchema,
    overwrittenAt: timestampSchema,
  })
  .meta({ id: 'Revision' });

const creditSchema = z
  .object({ authorName: editorNameSchema })
  .meta({ id: 'Credit', description: 'The author of the item that this one was copied from.' });

const itemChildSchema = z
  .object({
    id: z.uuid(),
    status: z
      .enum(['readable', 'removed', 'coaches_only', 'not_shared'])
      .meta({ id: 'ChildStatus' }),
  })
  .meta({ id: 'ItemChild' });

const detailFields = {
  ...summaryFields,
  description: z.string(),
  createdAt: timestampSchema,
  credit: creditSchema.nullable(),
  overwrittenEdit: revisionSchema
    .optional()
    .describe('After a save with a stale baseUpdatedAt: the version that it replaced.'),
};

const drawingSchema = drawingContentSchema
  .extend({ ...detailFields, frames: storedFramesSchema })
  .meta({ id: 'Drawing' });

const clipVideoSchema = z
  .object({
    width: z.int().nullable(),
    height: z.int().nullable(),
    sizeBytes: z.int(),
    failureCode: mediaFailureCodeSchema.nullable(),
  })
  .meta({
    id: 'ClipVideo',
    description: 'The file of videoKey. Its size is known once it is ready.',
  });

const clipSchema = clipContentSchema
  .extend({
    ...detailFields,
    ...clipMediaFields,
    videoKey: z.uuid().nullable(),
    videoStatus: videoStatusSchema,
    video: clipVideoSchema,
    thumbnailUrl: thumbnailUrlSchema,
  })
  .meta({ id: 'Clip' });

const planSchema = planContentSchema
  .extend({
    ...detailFields,
    drawings: z.array(drawingSchema).describe('The readable drawings of the blocks.'),
    clips: z.array(clipSchema).describe('The readable clips of the blocks.'),
    children: z.array(itemChildSchema).describe('Every drawingId and clipId, with its status.'),
  })
  .meta({ id: 'Plan' });

const playlistSchema = playlistContentSchema
  .extend({
    ...detailFields,
    clips: z.array(clipSchema).describe('The readable clips, in the order of clipIds.'),
    children: z.array(itemChildSchema).describe('Every id of clipIds, with its status.'),
  })
  .meta({ id: 'Playlist' });

export const itemSchema = z
  .discriminatedUnion('itemType', [drawingSchema, planSchema, clipSchema, playlistSchema])
  .meta({ id: 'Item' });

export type ClipVideo = z.infer<typeof clipVideoSchema>;
export type Item = z.infer<typeof itemSchema>;
export type ItemChild = z.infer<typeof itemChildSchema>;
export type Revision = z.infer<typeof revisionSchema>;
