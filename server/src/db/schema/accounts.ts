import { bigint, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';

export const userRoleEnum = pgEnum('user_role', ['coach', 'player']);
export const challengeModeEnum = pgEnum('challenge_mode', ['register', 'login', 'add']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  role: userRoleEnum().notNull(),
  suspendedAt: timestampColumn(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    /** COSE key, base64url-encoded. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text(),
    createdAt: timestampColumn().notNull().defaultNow(),
    lastUsedAt: timestampColumn(),
  },
  (table) => [index('passkeys_user_index').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  mode: challengeModeEnum().notNull(),
  email: text().notNull(),
  /** Not a foreign key: in `register` mode it is the id that the new user will get. */
  userId: uuid().notNull(),
  challenge: text().notNull(),
  expiresAt: timestampColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
