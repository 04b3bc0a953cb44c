import { subDays } from 'date-fns/subDays';
import { and, eq, getTableColumns, gt, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { events, rsvps } from '../../db/schema/calendar.js';
import { items } from '../../db/schema/items.js';
import { memberships, teams } from '../../db/schema/teams.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { canReadItem } from '../items/access.js';
import { requireTeamMember } from '../teams/guards.js';
import { createEventNotFoundError } from './guards.js';
import type { CalendarEvent, EventRangeQuery } from './schemas.js';
import { formatLocalDateTime, parseDateTime } from './wall-clock.js';

/** How far back planned events are listed, so that a new plan can start from the last one. */
const PLANNED_EVENT_HISTORY_DAYS = 90;

const sortColumns = [events.startsAt, events.id];

/** A column for a query on `events`. */
export const rsvpCounts = sql<CalendarEvent['rsvpCounts']>`(
  select json_build_object(
    'yes', count(*) filter (where rsvp.status = 'yes'),
    'no', count(*) filter (where rsvp.status = 'no'),
    'maybe', count(*) filter (where rsvp.status = 'maybe'),
    'unanswered', count(*) filter (where rsvp.status is null)
  )
  from ${memberships} player
  left join ${rsvps} rsvp on rsvp.event_id = ${events.id} and rsvp.user_id = player.user_id
  where player.team_id = ${events.teamId} and player.role = 'player'
)`;

/** One query for events as `userId` sees them, in order of start. The caller checks membership. */
async function selectEvents(
  executor: Executor,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<CalendarEvent[]> {
  const rows = await executor
    .select({
      ...getTableColumns(events),
      timeZone: teams.timeZone,
      planTitle: items.title,
      rsvpStatus: rsvps.status,
      rsvpCounts,
    })
    .from(events)
    .innerJoin(teams, eq(teams.id, events.teamId))
    .leftJoin(items, and(eq(items.id, events.planId), canReadItem(userId)))
    .leftJoin(rsvps, and(eq(rsvps.eventId, events.id), eq(rsvps.userId, userId)))
    .where(condition)
    .orderBy(...sortColumns)
    .limit(limit);

  return rows.map((row) =>
    Object.assign(row, {
      localStartsAt: formatLocalDateTime(row.startsAt, row.timeZone),
      localEndsAt: formatLocalDateTime(row.endsAt, row.timeZone),
    }),
  );
}

export async function getEvent(
  executor: Executor,
  eventId: string,
  userId: string,
): Promise<CalendarEvent> {
  const [event] = await selectEvents(executor, userId, eq(events.id, eventId), 1);
  if (!event) throw createEventNotFoundError(eventId);
  await requireTeamMember(executor, event.teamId, userId);
  return event;
}

/** The events that overlap the half-open range from `from` to `to`. */
export async function listEvents(
  database: Database,
  teamId: string,
  userId: string,
  { from, to, cursor, limit }: EventRangeQuery,
): Promise<Page<CalendarEvent>> {
  const { team } = await requireTeamMember(database, teamId, userId);
  const condition = and(
    eq(events.teamId, teamId),
    from === undefined ? undefined : gt(events.endsAt, parseDateTime(from, team.timeZone)),
    to === undefined ? undefined : lt(events.startsAt, parseDateTime(to, team.timeZone)),
    createKeysetCondition(cursor, sortColumns, 'asc'),
  );
  const rows = await selectEvents(database, userId, condition, limit + 1);
  return createPage(rows, limit, (event) => [event.startsAt, event.id]);
}

/** For each team, the first `countPerTeam` events that are not cancelled and have not ended. */
export async function listUpcomingEvents(
  database: Database,
  teamIds: string[],
  userId: string,
  countPerTeam: number,
): Promise<CalendarEvent[]> {
  const upcomingEvents = database
    .select({ id: events.id })
    .from(events)
    .where(
      and(
        eq(events.teamId, teams.id),
        gt(events.endsAt, new Date()),
        eq(events.isCancelled, false),
      ),
    )
    .orderBy(...sortColumns)
    .limit(countPerTeam)
    .as('upcoming');
  const eventIds = database
    .select({ id: upcomingEvents.id })
    .from(teams)
    .crossJoinLateral(upcomingEvents)
    .where(inArray(teams.id, teamIds));
  return selectEvents(
    database,
    userId,
    inArray(events.id, eventIds),
    teamIds.length * countPerTeam,
  );
}

/** Across the user's teams: recent and coming events, not cancelled, whose plan they may read. */
export async function listPlannedEvents(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CalendarEvent>> {
  const teamIds = database
    .select({ id: memberships.teamId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const condition = and(
    inArray(events.teamId, teamIds),
    gt(events.endsAt, subDays(new Date(), PLANNED_EVENT_HISTORY_DAYS)),
    eq(events.isCancelled, false),
    isNotNull(items.id),
    createKeysetCondition(cursor, sortColumns, 'asc'),
  );
  const rows = await selectEvents(database, userId, condition, limit + 1);
  return createPage(rows, limit, (event) => [event.startsAt, event.id]);
}
