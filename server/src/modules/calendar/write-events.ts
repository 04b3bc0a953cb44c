import { randomUUID } from 'node:crypto';
import { and, eq, gte, inArray, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { type EventRow, events } from '../../db/schema/calendar.js';
import { publishTeamChange } from '../chat/signals.js';
import { lockTeam, requireTeamCoach } from '../teams/guards.js';
import { announceEventChanges } from './announcements.js';
import { applySeriesEdit, parseEventFields } from './event-fields.js';
import { lockEventForCoach } from './guards.js';
import { requireLinkablePlan } from './linked-plans.js';
import { getEvent } from './read-events.js';
import type { CalendarEvent, CreateEventBody, EventBody, EventScope } from './schemas.js';
import { expandRecurrence } from './series.js';

interface EventTarget {
  eventId: string;
  scope: EventScope;
}

interface EventChange {
  previous: EventRow;
  current: EventRow;
}

function matchScope(event: EventRow, scope: EventScope): SQL | undefined {
  if (scope === 'this' || event.seriesId === null) return eq(events.id, event.id);
  return and(eq(events.seriesId, event.seriesId), gte(events.startsAt, event.startsAt));
}

async function saveChanges(transaction: Transaction, changes: EventChange[]): Promise<void> {
  for (const { current } of changes) {
    await transaction
      .update(events)
      .set({ ...current, revision: current.revision + 1, updatedAt: new Date() })
      .where(eq(events.id, current.id));
  }
}

async function listScopeEvents(
  transaction: Transaction,
  event: EventRow,
  scope: EventScope,
): Promise<EventRow[]> {
  return transaction.select().from(events).where(matchScope(event, scope)).orderBy(events.startsAt);
}

/** Overwrites `storedEvents` with `rows` in order, then inserts or deletes the difference. */
async function replaceEvents(
  transaction: Transaction,
  storedEvents: EventRow[],
  rows: Omit<EventRow, 'id' | 'revision' | 'updatedAt'>[],
  firstId: string,
): Promise<void> {
  const changes = storedEvents
    .slice(0, rows.length)
    .map((previous, index) => ({ previous, current: { ...previous, ...rows[index] } }));
  await saveChanges(transaction, changes);

  const excessIds = storedEvents.slice(rows.length).map((event) => event.id);
  if (excessIds.length > 0) await transaction.delete(events).where(inArray(events.id, excessIds));

  const newRows = rows
    .map((row, index) => ({ ...row, id: index === 0 ? firstId : randomUUID() }))
    .slice(storedEvents.length);
  if (newRows.length > 0) await transaction.insert(events).values(newRows);
}

/**
 * Returns the first event of a series. A request that repeats `body.id`, as a client does after a
 * timeout, updates the events of the earlier one in place, which keeps their RSVPs.
 */
export async function createEvent(
  database: Database,
  teamId: string,
  userId: string,
  body: CreateEventBody,
): Promise<CalendarEvent> {
  return database.transaction(async (transaction) => {
    await lockTeam(transaction, teamId);
    const { team } = await requireTeamCoach(transaction, teamId, userId);
    const fields = parseEventFields(body, team.timeZone);
    if (fields.planId) await requireLinkablePlan(transaction, teamId, fields.planId);

    const { id = randomUUID() } = body;
    const [storedEvent] = await transaction
      .select()
      .from(events)
      .where(and(eq(events.id, id), eq(events.teamId, teamId)));
    const storedEvents = storedEvent
      ? await listScopeEvents(transaction, storedEvent, 'following')
      : [];
    const seriesId = body.recurrence ? (storedEvent?.seriesId ?? randomUUID()) : null;
    const occurrences = body.recurrence
      ? expandRecurrence(fields, body.recurrence, team.timeZone)
      : [fields];
    const rows = occurrences.map((times) => ({ ...fields, ...times, teamId, seriesId }));

    await replaceEvents(transaction, storedEvents, rows, id);
    await publishTeamChange(transaction, teamId);
    return getEvent(transaction, id, userId);
  });
}

export async function updateEvent(
  database: Database,
  { eventId, scope }: EventTarget,
  userId: string,
  body: EventBody,
): Promise<CalendarEvent> {
  return database.transaction(async (transaction) => {
    const { event, team } = await lockEventForCoach(transaction, eventId, userId);
    const fields = parseEventFields(body, team.timeZone);
    if (fields.planId && fields.planId !== event.planId) {
      await requireLinkablePlan(transaction, team.id, fields.planId);
    }

    const affectedEvents = await listScopeEvents(transaction, event, scope);
    const changes = affectedEvents.map((previous) => ({
      previous,
      current:
        previous.id === eventId
          ? { ...previous, ...fields }
          : applySeriesEdit(previous, event, fields, team.timeZone),
    }));
    await saveChanges(transaction, changes);
    await announceEventChanges(transaction, team, userId, changes);
    await publishTeamChange(transaction, team.id);
    return getEvent(transaction, eventId, userId);
  });
}

/** Changes only the plan, so a link that was queued offline overwrites no other field. */
export async function linkPlan(
  database: Database,
  eventId: string,
  userId: string,
  planId: string,
): Promise<CalendarEvent> {
  return database.transaction(async (transaction) => {
    const { event, team } = await lockEventForCoach(transaction, eventId, userId);
    await requireLinkablePlan(transaction, team.id, planId);
    await saveChanges(transaction, [{ previous: event, current: { ...event, planId } }]);
    await publishTeamChange(transaction, team.id);
    return getEvent(transaction, eventId, userId);
  });
}

export async function deleteEvent(
  database: Database,
  { eventId, scope }: EventTarget,
  userId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { event, team } = await lockEventForCoach(transaction, eventId, userId);
    const deletedEvents = await transaction
      .delete(events)
      .where(matchScope(event, scope))
      .returning();
    const changes = deletedEvents.map((previous) => ({ previous }));
    await announceEventChanges(transaction, team, userId, changes);
    await publishTeamChange(transaction, team.id);
  });
}
