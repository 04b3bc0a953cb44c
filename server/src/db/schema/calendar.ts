import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { items } from './items.js';
import { createMembershipForeignKey, teams } from './teams.js';

export const eventTypeEnum = pgEnum('event_type', ['practice', 'game', 'meeting', 'other']);
export const rsvpStatusEnum = pgEnum('rsvp_status', ['yes', 'no', 'maybe']);

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    /** Shared by the events that one weekly recurrence created. */
    seriesId: uuid(),
    title: text().notNull(),
    type: eventTypeEnum().notNull(),
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
    location: text(),
    notes: text(),
    planId: uuid().references(() => items.id, { onDelete: 'set null' }),
    isCancelled: boolean().notNull().default(false),
    /** iCalendar's SEQUENCE, by which a subscribed calendar recognises an edit. */
    revision: integer().notNull().default(0),
    updatedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    check('events_end_after_start', sql`ends_at > starts_at`),
    index('events_team_start_index').on(table.teamId, table.startsAt, table.id),
    index('events_team_end_index').on(table.teamId, table.endsAt),
    index('events_series_index').on(table.seriesId),
    index('events_plan_index').on(table.planId),
  ],
);

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    teamId: uuid().notNull(),
    userId: uuid().notNull(),
    status: rsvpStatusEnum().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    createMembershipForeignKey('rsvps_membership_fk', table),
    index('rsvps_membership_index').on(table.teamId, table.userId),
  ],
);

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    teamId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Not hashed, so that asking for the address again does not end an existing subscription. */
    token: text().notNull().unique(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    createMembershipForeignKey('calendar_feeds_membership_fk', table),
  ],
);

export type EventRow = typeof events.$inferSelect;
