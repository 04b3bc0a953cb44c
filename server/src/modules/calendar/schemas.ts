import { z } from 'zod';
import { eventTypeEnum, rsvpStatusEnum } from '../../db/schema/calendar.js';
import { pageQuerySchema } from '../../lib/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.js';
import { LIMITS } from '../../limits.js';
import { teamRoleSchema } from '../teams/schemas.js';

const eventTypeSchema = z.enum(eventTypeEnum.enumValues).meta({ id: 'EventType' });
const rsvpStatusSchema = z.enum(rsvpStatusEnum.enumValues).meta({ id: 'RsvpStatus' });

export const rsvpCountsSchema = z
  .object({ yes: z.int(), no: z.int(), maybe: z.int(), unanswered: z.int() })
  .describe("Of the team's players");

const dateTimeSchema = z.iso.datetime({ local: true, offset: true });

const eventTimeSchema = z
  .string()
  .refine((text) => dateTimeSchema.safeParse(text).success, {
    error: 'expected an ISO 8601 date and time',
    abort: true,
  })
  .refine((text) => /^2[01]/.test(text), 'expected a year from 2000 to 2199')
  .describe("ISO 8601. Without Z or an offset, it is a wall-clock time in the team's time zone.");

const rangeBoundSchema = z
  .string()
  .refine(
    (text) => dateTimeSchema.or(z.iso.date()).safeParse(text).success,
    'expected an ISO 8601 date, or date and time',
  )
  .describe("ISO 8601. A date alone is the start of that day in the team's time zone.");

const localTimeSchema = z.string().describe("YYYY-MM-DDTHH:mm in the team's time zone");

export const calendarEventSchema = z
  .object({
    id: idSchema,
    teamId: idSchema,
    seriesId: idSchema.nullable(),
    title: z.string(),
    type: eventTypeSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    localStartsAt: localTimeSchema,
    localEndsAt: localTimeSchema,
    timeZone: z.string(),
    location: z.string().nullable(),
    notes: z.string().nullable(),
    planId: idSchema.nullable(),
    planTitle: z.string().nullable().describe('Null unless the caller may read the linked plan'),
    isCancelled: z.boolean(),
    rsvpStatus: rsvpStatusSchema.nullable().describe("The caller's answer"),
    rsvpCounts: rsvpCountsSchema,
  })
  .meta({ id: 'CalendarEvent' });

export const eventBodySchema = z
  .object({
    title: createTextSchema(LIMITS.titleMaxLength).min(1),
    type: eventTypeSchema,
    startsAt: eventTimeSchema,
    endsAt: eventTimeSchema,
    location: createTextSchema(LIMITS.eventLocationMaxLength).nullish(),
    notes: createTextSchema(LIMITS.notesMaxLength).nullish(),
    planId: idSchema.nullish(),
    isCancelled: z.boolean().optional(),
  })
  .meta({ id: 'EventBody' });

const recurrenceSchema = z
  .object({
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).describe('ISO weekdays; Monday is 1'),
    until: z.iso.date().describe('The last day on which an event may start'),
  })
  .meta({ id: 'Recurrence' });

export const createEventBodySchema = eventBodySchema
  .extend({
    id: idSchema
      .optional()
      .describe('Repeating the request with this id updates the events that it created'),
    recurrence: recurrenceSchema.optional(),
  })
  .meta({ id: 'CreateEventBody' });

export const eventRangeQuerySchema = pageQuerySchema.extend({
  from: rangeBoundSchema.optional(),
  to: rangeBoundSchema.optional(),
});

const eventScopeSchema = z.enum(['this', 'following']);
export const eventScopeQuerySchema = z.object({ scope: eventScopeSchema.default('this') });

export const rsvpBodySchema = z.object({ status: rsvpStatusSchema, userId: idSchema.optional() });

export const rsvpSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    role: teamRoleSchema,
    jerseyNumber: z.int().nullable(),
    status: rsvpStatusSchema.nullable(),
  })
  .meta({ id: 'Rsvp' });

export const calendarFeedSchema = z.object({ url: z.string() });
export const feedParamsSchema = z.object({ token: z.string().regex(/^[\w-]+$/) });

export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type EventBody = z.infer<typeof eventBodySchema>;
export type CreateEventBody = z.infer<typeof createEventBodySchema>;
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type EventRangeQuery = z.infer<typeof eventRangeQuerySchema>;
export type EventScope = z.infer<typeof eventScopeSchema>;
export type RsvpBody = z.infer<typeof rsvpBodySchema>;
export type Rsvp = z.infer<typeof rsvpSchema>;
