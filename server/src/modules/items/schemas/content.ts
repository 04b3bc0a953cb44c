import { z } from 'zod';
import { drawingKindEnum, itemTypeEnum } from '../../../db/schema/items.js';
import { createTextSchema, idSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';
import { frameSchema, shapesSchema } from './shape.js';

export const itemTypeSchema = z.enum(itemTypeEnum.enumValues).meta({ id: 'ItemType' });

export const drawingKindSchema = z.enum(drawingKindEnum.enumValues).meta({ id: 'DrawingKind' });

const surfaceSchema = z.enum(['full', 'half']).meta({ id: 'Surface' });

const fieldVariantSchema = z
  .enum(['mens', 'womens'])
  .meta({ id: 'FieldVariant', description: 'Lacrosse markings. Absent means mens.' });

const planBlockSchema = z
  .object({
    id: createTextSchema(LIMITS.elementIdMaxLength).min(1),
    name: createTextSchema(LIMITS.titleMaxLength),
    minutes: z.int().min(LIMITS.blockMinMinutes).max(LIMITS.blockMaxMinutes),
    drawingId: idSchema.nullish(),
    clipId: idSchema.nullish(),
    notes: createTextSchema(LIMITS.notesMaxLength).default(''),
    leaderName: createTextSchema(LIMITS.displayNameMaxLength).nullish(),
    playerCount: z.int().min(1).max(LIMITS.teamMemberMaxCount).nullish(),
  })
  .meta({ id: 'PlanBlock' });

const annotationSchema = z
  .object({
    atMs: z
      .int()
      .min(0)
      .max(LIMITS.clipMaxDurationMs)
      .describe('Offset from the start of the clip.'),
    holdMs: z.int().min(0).max(LIMITS.freezeFrameMaxHoldMs),
    shapes: shapesSchema,
  })
  .meta({ id: 'Annotation', description: 'A freeze-frame with its drawing.' });

export const drawingContentSchema = z.object({
  itemType: z.literal('drawing'),
  kind: drawingKindSchema,
  surface: surfaceSchema,
  fieldVariant: fieldVariantSchema.optional(),
  frames: z.array(frameSchema).min(1).max(LIMITS.frameMaxCount),
});

export const planContentSchema = z.object({
  itemType: z.literal('plan'),
  date: z.iso.date().nullable().default(null),
  targetMinutes: z.int().min(1).max(LIMITS.planTargetMaxMinutes),
  blocks: z.array(planBlockSchema).min(LIMITS.planBlockMinCount).max(LIMITS.planBlockMaxCount),
});

export const clipContentSchema = z.object({
  itemType: z.literal('clip'),
  startMs: z.int32().min(0).describe('Offset in the source video.'),
  endMs: z.int32().min(0).describe('Offset in the source video.'),
  annotations: z.array(annotationSchema).max(LIMITS.freezeFrameMaxCount).default([]),
  voiceoverMs: z.int32().min(1).nullable().default(null),
});

export const playlistContentSchema = z.object({
  itemType: z.literal('playlist'),
  clipIds: z.array(idSchema).max(LIMITS.playlistClipMaxCount),
});

/** The fields that differ by item type, stored as one JSON column. */
export const itemContentSchema = z.discriminatedUnion('itemType', [
  drawingContentSchema,
  planContentSchema,
  clipContentSchema,
  playlistContentSchema,
]);

type DrawingContent = z.infer<typeof drawingContentSchema>;
type PlanContent = z.infer<typeof planContentSchema>;
export type ClipContent = z.infer<typeof clipContentSchema>;
export type ItemContent = z.infer<typeof itemContentSchema>;

/** The part of the content that a list card needs, apart from a drawing's first frame. */
export type ItemPreview =
  | (Omit<DrawingContent, 'frames'> & { frameCount: number })
  | (Omit<PlanContent, 'blocks'> & { totalMinutes: number; blockMinutes: number[] })
  | { itemType: 'clip'; durationMs: number; freezeFrameCount: number }
  | { itemType: 'playlist' };

/** The clip's length as played: its video plus every freeze-frame. */
export function getPlayedMs({ startMs, endMs, annotations }: ClipContent): number {
  return annotations.reduce((totalMs, { holdMs }) => totalMs + holdMs, endMs - startMs);
}
