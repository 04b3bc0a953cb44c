import { z } from 'zod';
import { createTextSchema, idSchema, sportSchema, timestampSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';
import {
  clipContentSchema,
  drawingContentSchema,
  getPlayedMs,
  planContentSchema,
  playlistContentSchema,
  type ClipContent,
} from './content.js';

const commonFields = {
  title: createTextSchema(LIMITS.titleMaxLength).min(1),
  sport: sportSchema,
  description: createTextSchema(LIMITS.descriptionMaxLength).default(''),
  tags: z.array(createTextSchema(LIMITS.tagMaxLength).min(1)).max(LIMITS.tagMaxCount).default([]),
  baseUpdatedAt: timestampSchema
    .nullish()
    .describe('The updatedAt of the version that this edit started from.'),
};

export const clipMediaFields = {
  sourceVideoId: idSchema.nullable().default(null).describe('Null for a copy.'),
  voiceoverKey: idSchema.nullable().default(null),
  thumbnailKey: idSchema.nullable().default(null),
};

function checkClipTiming(clip: ClipContent, context: z.RefinementCtx): void {
  const addIssue = (path: (string | number)[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });
  const lengthMs = clip.endMs - clip.startMs;

  if (lengthMs < LIMITS.clipMinDurationMs || lengthMs > LIMITS.clipMaxDurationMs) {
    addIssue(
      ['endMs'],
      `endMs - startMs must be ${LIMITS.clipMinDurationMs} to ${LIMITS.clipMaxDurationMs}`,
    );
  }
  clip.annotations.forEach(({ atMs }, index) => {
    if (atMs > lengthMs) {
      addIssue(['annotations', index, 'atMs'], `atMs must not exceed the clip length ${lengthMs}`);
    }
  });
  const playedMs = getPlayedMs(clip);
  if (clip.voiceoverMs !== null && clip.voiceoverMs > playedMs) {
    addIssue(['voiceoverMs'], `voiceoverMs must not exceed the played length ${playedMs}`);
  }
}

const drawingBodySchema = drawingContentSchema.extend(commonFields).meta({ id: 'DrawingBody' });

const planBodySchema = planContentSchema.extend(commonFields).meta({ id: 'PlanBody' });

const clipBodySchema = clipContentSchema
  .extend({ ...commonFields, ...clipMediaFields })
  .superRefine(checkClipTiming)
  .meta({ id: 'ClipBody' });

const playlistBodySchema = playlistContentSchema.extend(commonFields).meta({ id: 'PlaylistBody' });

export const itemBodySchema = z
  .discriminatedUnion('itemType', [
    drawingBodySchema,
    planBodySchema,
    clipBodySchema,
    playlistBodySchema,
  ])
  .meta({ id: 'ItemBody' });

export type ItemBody = z.infer<typeof itemBodySchema>;
export type ClipBody = z.infer<typeof clipBodySchema>;
