import { subDays } from 'date-fns/subDays';
import { eq, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { sessions, type UserRow, users } from '../../db/schema/accounts.js';
import { computeSha256, generateToken } from '../../lib/tokens.js';
import { LIMITS } from '../../limits.js';
import { revokeSockets } from '../chat/signals.js';

type SessionResolver = (token: string) => Promise<{ id: string; user: UserRow } | undefined>;

/** A session last used before this instant has expired. */
export function getSessionCutoff(): Date {
  return subDays(new Date(), LIMITS.sessionIdleDays);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(executor: Executor, userId: string): Promise<string> {
  const token = generateToken();
  await executor.insert(sessions).values({ userId, tokenHash: computeSha256(token) });
  return token;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  await revokeSockets(database, { sessionId });
}

/** The lookup runs on every request, so its statement is built and prepared once. */
export function createSessionResolver(database: Database): SessionResolver {
  const selectSession = database
    .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  return async (token) => {
    const [session] = await selectSession.execute({ tokenHash: computeSha256(token) });
    if (!session || session.lastUsedAt < getSessionCutoff()) return undefined;

    // Updated at most once a day, so that most requests write nothing.
    const now = new Date();
    if (session.lastUsedAt < subDays(now, 1)) {
      await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
    }
    return session;
  };
}
