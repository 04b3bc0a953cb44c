import { sql } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';

export const sportEnum = pgEnum('sport', ['hockey', 'lacrosse', 'soccer', 'basketball']);
export const levelEnum = pgEnum('level', ['youth', 'high_school', 'club', 'junior', 'college']);
export const teamRoleEnum = pgEnum('team_role', ['owner', 'staff', 'player']);

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    sport: sportEnum().notNull(),
    level: levelEnum().notNull(),
    timeZone: text().notNull().default('UTC'),
    inviteCode: text().notNull().unique('teams_invite_code_unique'),
    requiresApproval: boolean().notNull().default(false),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index('teams_owner_index').on(table.ownerId)],
);

export const memberships = pgTable(
  'memberships',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: teamRoleEnum().notNull(),
    jerseyNumber: smallint(),
    joinedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('memberships_user_index').on(table.userId, table.joinedAt, table.teamId),
    uniqueIndex('memberships_one_owner_index')
      .on(table.teamId)
      .where(sql`role = 'owner'`),
  ],
);

/** For a table whose rows are deleted when their user leaves their team. */
export function createMembershipForeignKey(
  name: string,
  { teamId, userId }: Record<'teamId' | 'userId', AnyPgColumn>,
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [teamId, userId],
    foreignColumns: [memberships.teamId, memberships.userId],
  }).onDelete('cascade');
}

export const joinRequests = pgTable(
  'join_requests',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    requestedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('join_requests_user_index').on(table.userId),
  ],
);

export const removedMembers = pgTable(
  'removed_members',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    removedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('removed_members_user_index').on(table.userId),
  ],
);

export const staffInvites = pgTable(
  'staff_invites',
  {
    code: text().primaryKey(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    /** A redeemed invite is kept so that a repeated request by the same user is idempotent. */
    redeemedById: uuid().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index('staff_invites_team_index').on(table.teamId)],
);

export const inviteCodeFailures = pgTable(
  'invite_code_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Cleared on account deletion, which must not reset the per-address limit. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    addressHash: text().notNull(),
    failedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    index('invite_code_failures_user_index').on(table.userId, table.failedAt),
    index('invite_code_failures_address_index').on(table.addressHash, table.failedAt),
  ],
);

export type TeamRow = typeof teams.$inferSelect;
export type TeamRole = (typeof teamRoleEnum.enumValues)[number];
