import { z } from 'zod';
import { reportReasonEnum } from '../../db/schema/moderation.js';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';

const reportReasonSchema = z.enum(reportReasonEnum.enumValues).meta({ id: 'ReportReason' });

export const reportBodySchema = z
  .object({
    targetType: z.enum(['item', 'message']),
    targetId: idSchema,
    reason: reportReasonSchema,
    details: createTextSchema(LIMITS.reportDetailsMaxLength).default(''),
  })
  .meta({ id: 'ReportBody' });

export const reportSchema = z
  .object({ id: z.uuid(), reason: reportReasonSchema, createdAt: timestampSchema })
  .meta({ id: 'Report' });

export const blockedUserSchema = z
  .object({ userId: z.uuid(), displayName: z.string(), blockedAt: timestampSchema })
  .meta({ id: 'BlockedUser' });

export type ReportBody = z.infer<typeof reportBodySchema>;
export type Report = z.infer<typeof reportSchema>;
export type BlockedUser = z.infer<typeof blockedUserSchema>;
