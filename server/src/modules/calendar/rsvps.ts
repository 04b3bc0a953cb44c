import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { events, rsvps } from '../../db/schema/calendar.js';
import { memberships, teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { publishRsvpChange, publishTeamChange } from '../chat/signals.js';
import { isCoachRole, requireTeamCoach, requireTeamMember } from '../teams/guards.js';
import { getMembership } from '../teams/members.js';
import { requireEvent } from './guards.js';
import { rsvpCounts } from './read-events.js';
import type { Rsvp, RsvpBody } from './schemas.js';

/** The event's lock orders concurrent calls, so that the last frame has the latest counts. */
async function publishRsvpCounts(database: Database, eventId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const isEvent = eq(events.id, eventId);
    await transaction.select({ id: events.id }).from(events).where(isEvent).for('no key update');
    // Without a join, Drizzle omits the table names that the correlated subquery needs.
    const [event] = await transaction
      .select({ teamId: teams.id, rsvpCounts })
      .from(events)
      .innerJoin(teams, eq(teams.id, events.teamId))
      .where(isEvent);
    if (event) await publishRsvpChange(transaction, { eventId, ...event });
  });
}

export async function setRsvp(
  database: Database,
  eventId: string,
  callerId: string,
  { status, userId = callerId }: RsvpBody,
): Promise<void> {
  const { teamId } = await requireEvent(database, eventId);
  if (userId === callerId) {
    await requireTeamMember(database, teamId, callerId);
  } else {
    await requireTeamCoach(database, teamId, callerId);
    const { role } = await getMembership(database, teamId, userId);
    if (isCoachRole(role)) throw new ApiError('forbidden', `userId must be a player, got ${role}`);
  }

  await database
    .insert(rsvps)
    .values({ eventId, teamId, userId, status })
    .onConflictDoUpdate({ target: [rsvps.eventId, rsvps.userId], set: { status } });
  if (userId !== callerId) await publishTeamChange(database, teamId, userId);
  await publishRsvpCounts(database, eventId);
}

/** Every member of the team, with status null for those who have not answered. */
export async function listRsvps(
  database: Database,
  eventId: string,
  callerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Rsvp>> {
  const { teamId } = await requireEvent(database, eventId);
  await requireTeamCoach(database, teamId, callerId);

  const { userId, role, jerseyNumber, joinedAt } = memberships;
  const rows = await database
    .select({
      userId,
      role,
      jerseyNumber,
      joinedAt,
      displayName: users.displayName,
      status: rsvps.status,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(rsvps, and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId)))
    .where(
      and(eq(memberships.teamId, teamId), createKeysetCondition(cursor, [joinedAt, userId], 'asc')),
    )
    .orderBy(joinedAt, userId)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.joinedAt, row.userId]);
}
