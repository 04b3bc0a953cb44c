import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { memberships } from '../../db/schema/teams.js';
import { isCoachMembership } from '../teams/guards.js';
import type { RsvpsChangedFrame } from './schemas.js';
import type { ThreadAdvance } from './thread-positions.js';

export const CHAT_CHANNEL = 'chat';

/** Matches the sockets that have every given property. */
export type SocketFilter =
  { sessionId: string } | { userId: string; teamId?: string } | { teamId: string };

/** A message between server processes. Signals carry numbers and ids, never message text. */
export type ChatSignal =
  | { type: 'advanced'; positions: ThreadAdvance[] }
  | { type: 'revoked'; filter: SocketFilter }
  // `frame` replaces `team:changed` with a frame that needs no refetch.
  | { type: 'team_changed'; teamId: string; userId?: string; frame?: RsvpsChangedFrame }
  | { type: 'reports_changed'; teamId: string; coachId: string };

/** Reaches every process, this one included. Inside a transaction it is sent on commit. */
export async function publishSignal(executor: Executor, signal: ChatSignal): Promise<void> {
  await executor.execute(sql`select pg_notify(${CHAT_CHANNEL}, ${JSON.stringify(signal)})`);
}

/** Closes the matching chat sockets of every process when the caller's transaction commits. */
export async function revokeSockets(executor: Executor, filter: SocketFilter): Promise<void> {
  await publishSignal(executor, { type: 'revoked', filter });
}

/**
 * Makes the team's open apps refetch its settings, roster, calendar and library, on commit.
 * With `userId`, signals only that member's apps.
 */
export async function publishTeamChange(
  executor: Executor,
  teamId: string,
  userId?: string,
): Promise<void> {
  await publishSignal(executor, { type: 'team_changed', teamId, userId });
}

/** Sends an event's RSVP counts to the team's open apps, on commit. */
export async function publishRsvpChange(
  executor: Executor,
  { teamId, ...change }: Omit<RsvpsChangedFrame, 'type'> & { teamId: string },
): Promise<void> {
  const frame = { type: 'rsvps:changed', ...change } as const;
  await publishSignal(executor, { type: 'team_changed', teamId, frame });
}

/** Calls `publishTeamChange` for each team of `userId`. */
export async function publishMemberChange(executor: Executor, userId: string): Promise<void> {
  const rows = await executor
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  for (const { teamId } of rows) await publishTeamChange(executor, teamId);
}

/** Makes the open apps of the team's coaches refetch the report flags, on commit. */
export async function publishReportChange(executor: Executor, teamId: string): Promise<void> {
  const coaches = await executor
    .select({ coachId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.teamId, teamId), isCoachMembership));
  for (const { coachId } of coaches) {
    await publishSignal(executor, { type: 'reports_changed', teamId, coachId });
  }
}
