import { z } from 'zod';
import { mediaFailureCodeEnum, mediaStatusEnum } from '../../db/schema/media.js';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';

const uploadKindSchema = z.enum(['video', 'voiceover', 'thumbnail']).meta({ id: 'UploadKind' });
const uploadStatusSchema = z.enum(mediaStatusEnum.enumValues).meta({ id: 'UploadStatus' });
const fileNameSchema = createTextSchema(LIMITS.fileNameMaxLength);

export const mediaFailureCodeSchema = z
  .enum(mediaFailureCodeEnum.enumValues)
  .meta({ id: 'MediaFailureCode' });

export const createUploadSchema = z.object({
  id: idSchema.optional().describe('Makes the request idempotent, and becomes the storage key.'),
  kind: uploadKindSchema,
  sizeBytes: z.int().min(1),
  durationMs: z.number().min(0).nullish(),
  fileName: fileNameSchema.nullish(),
  teamId: idSchema.nullish().describe("Opens a video to this team's coaches."),
  thumbnailKey: idSchema.nullish().describe('A thumbnail upload that shows this video.'),
});

export const chunkHeadersSchema = z.object({
  'content-range': z
    .string()
    .regex(/^bytes \d{1,15}-\d{1,15}\/\d{1,15}$/, 'expected "bytes first-last/total"'),
});

const uploadFields = {
  id: z.uuid(),
  status: uploadStatusSchema,
  storageKey: z.uuid(),
  sizeBytes: z.int(),
  durationMs: z.int().nullable(),
  failureCode: mediaFailureCodeSchema.nullable(),
};

export const uploadSchema = z.object(uploadFields).meta({ id: 'Upload' });

export const sourceVideoSchema = z
  .object({
    ...uploadFields,
    ownerId: z.uuid(),
    ownerName: z.string(),
    fileName: z.string().nullable(),
    teamId: z.uuid().nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    thumbnailKey: z.uuid().nullable(),
    thumbnailUrl: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SourceVideo' });

export const updateSourceVideoSchema = z.object({
  fileName: fileNameSchema.min(1).optional(),
  teamId: idSchema.nullable().optional().describe('Null makes the video private again.'),
});

export const mediaUrlSchema = z
  .object({
    url: z.string().describe("Relative to the API's address. Serves Range requests."),
    expiresAt: timestampSchema,
    contentType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'MediaUrl' });

export const storageUsageSchema = z
  .object({ usedBytes: z.int(), quotaBytes: z.int() })
  .meta({ id: 'StorageUsage' });

export type UploadKind = z.infer<typeof uploadKindSchema>;
export type CreateUpload = z.infer<typeof createUploadSchema>;
export type SourceVideo = z.infer<typeof sourceVideoSchema>;
export type UpdateSourceVideo = z.infer<typeof updateSourceVideoSchema>;
export type MediaUrl = z.infer<typeof mediaUrlSchema>;
