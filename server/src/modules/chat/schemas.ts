import { z } from 'zod';
import { messageKindEnum } from '../../db/schema/chat.js';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { createTextSchema, idSchema } from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';
import { rsvpCountsSchema } from '../calendar/schemas.js';
import { itemTypeSchema } from '../items/schemas/content.js';

const counterSchema = z.int32().min(0);
const counterQuerySchema = z.coerce.number().pipe(counterSchema);

const itemRefSchema = z
  .object({ itemType: itemTypeSchema, itemId: idSchema })
  .meta({ id: 'ItemRef' });

const messageSchema = z
  .object({
    id: idSchema,
    teamId: idSchema,
    clientId: idSchema,
    sequenceNumber: counterSchema,
    kind: z.enum(messageKindEnum.enumValues).describe('The server writes a notice about an event'),
    authorId: idSchema.nullable().describe('Null once the account is deleted'),
    authorName: z.string(),
    body: z.string(),
    itemRef: itemRefSchema.nullable(),
    sentAt: z.iso.datetime(),
    isDeleted: z.boolean(),
    isReported: z.boolean().describe("True only for the team's coaches"),
  })
  .meta({ id: 'Message' });

export const messageQuerySchema = pageQuerySchema
  .extend({
    after: counterQuerySchema.optional().describe('Pages forward from this sequence number'),
    before: counterQuerySchema.optional().describe('Pages backward from this sequence number'),
    afterDeletion: counterQuerySchema.default(0).describe('The last deletion already applied'),
  })
  .refine(({ after, before }) => after === undefined || before === undefined, {
    path: ['before'],
    message: 'cannot be combined with after',
  });

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({
    deletedIds: z
      .array(idSchema)
      .describe('With `after`: the messages up to it that were deleted after `afterDeletion`'),
    reportedIds: z
      .array(idSchema)
      .describe("With `after`, for a coach: all of the team's messages that have an open report"),
    latestSequenceNumber: counterSchema,
    latestDeletionNumber: counterSchema,
    readSequenceNumber: counterSchema,
  })
  .meta({ id: 'MessagePage', description: 'Messages are oldest first in either direction' });

export const readCursorSchema = z.object({ sequenceNumber: counterSchema });

export const messageSendFrameSchema = z
  .object({
    type: z.literal('message:send'),
    clientId: idSchema,
    body: createTextSchema(LIMITS.messageMaxLength).default(''),
    itemRef: itemRefSchema.nullish(),
  })
  .refine(({ body, itemRef }) => body !== '' || Boolean(itemRef), {
    path: ['body'],
    message: 'must not be empty without an itemRef',
  })
  .meta({ id: 'MessageSendFrame' });

const messageAckFrameSchema = z
  .object({
    type: z.literal('message:ack'),
    clientId: idSchema,
    id: idSchema,
    sequenceNumber: counterSchema,
    sentAt: z.iso.datetime(),
  })
  .meta({ id: 'MessageAckFrame' });

const messageErrorFrameSchema = z
  .object({
    type: z.literal('message:error'),
    clientId: z.string().nullable().describe('Null when the frame had none'),
    code: z.enum(['validation_failed', 'message_too_long', 'team_membership_required']),
    detail: z.string(),
  })
  .meta({ id: 'MessageErrorFrame' });

const messageNewFrameSchema = z
  .object({ type: z.literal('message:new'), message: messageSchema })
  .meta({ id: 'MessageNewFrame' });

const messageDeletedFrameSchema = z
  .object({ type: z.literal('message:deleted'), id: idSchema, deletionNumber: counterSchema })
  .meta({ id: 'MessageDeletedFrame' });

const teamChangedFrameSchema = z
  .object({ type: z.literal('team:changed') })
  .meta({ id: 'TeamChangedFrame' });

const rsvpsChangedFrameSchema = z
  .object({ type: z.literal('rsvps:changed'), eventId: idSchema, rsvpCounts: rsvpCountsSchema })
  .meta({ id: 'RsvpsChangedFrame' });

const reportsChangedFrameSchema = z
  .object({ type: z.literal('reports:changed') })
  .meta({ id: 'ReportsChangedFrame' });

const heartbeatFrameSchema = z
  .object({
    type: z.literal('heartbeat'),
    sequenceNumber: counterSchema,
    deletionNumber: counterSchema,
  })
  .meta({ id: 'HeartbeatFrame' });

export const serverFrameSchema = z
  .discriminatedUnion('type', [
    messageAckFrameSchema,
    messageErrorFrameSchema,
    messageNewFrameSchema,
    messageDeletedFrameSchema,
    teamChangedFrameSchema,
    rsvpsChangedFrameSchema,
    reportsChangedFrameSchema,
    heartbeatFrameSchema,
  ])
  .meta({ id: 'ServerFrame' });

export type Message = z.infer<typeof messageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type MessageSendFrame = z.infer<typeof messageSendFrameSchema>;
export type MessageErrorFrame = z.infer<typeof messageErrorFrameSchema>;
export type RsvpsChangedFrame = z.infer<typeof rsvpsChangedFrameSchema>;
export type ServerFrame = z.infer<typeof serverFrameSchema>;
