import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { type EventRow, events } from '../../db/schema/calendar.js';
import type { TeamRow } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { lockTeam, requireTeamCoach } from '../teams/guards.js';

export function createEventNotFoundError(eventId: string): ApiError {
  return new ApiError('not_found', `Event ${eventId} does not exist`);
}

export async function requireEvent(executor: Executor, eventId: string): Promise<EventRow> {
  const [event] = await executor.select().from(events).where(eq(events.id, eventId));
  if (!event) throw createEventNotFoundError(eventId);
  return event;
}

/** The team's lock serialises edits, each of which may span many events of a series. */
export async function lockEventForCoach(
  transaction: Transaction,
  eventId: string,
  userId: string,
): Promise<{ event: EventRow; team: TeamRow }> {
  const { teamId } = await requireEvent(transaction, eventId);
  await lockTeam(transaction, teamId);
  const { team } = await requireTeamCoach(transaction, teamId, userId);
  return { event: await requireEvent(transaction, eventId), team };
}
