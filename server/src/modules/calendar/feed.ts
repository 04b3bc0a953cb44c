import { subYears } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { and, eq, gt } from 'drizzle-orm';
import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';
import type { Database } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { calendarFeeds, type EventRow, events } from '../../db/schema/calendar.js';
import { teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { generateToken } from '../../lib/tokens.js';
import { requireTeamMember } from '../teams/guards.js';

/** Returns the same token for as long as the membership lasts. */
export async function getOrCreateFeedToken(
  database: Database,
  teamId: string,
  userId: string,
): Promise<string> {
  await requireTeamMember(database, teamId, userId);
  const rows = await database
    .insert(calendarFeeds)
    .values({ teamId, userId, token: generateToken() })
    // DO NOTHING would return no row for an existing feed.
    .onConflictDoUpdate({ target: [calendarFeeds.teamId, calendarFeeds.userId], set: { userId } })
    .returning({ token: calendarFeeds.token });
  return getFirstRow(rows).token;
}

/** iCalendar text allows no control characters other than tabs and escaped line breaks. */
function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Control}\t\n]/gu, '');
}

function convertToFeedEvent(event: EventRow): ICalEventData {
  // Some calendar apps show a cancelled event like any other, so the title says it too.
  const title = event.isCancelled ? `Cancelled: ${event.title}` : event.title;
  return {
    id: event.id,
    sequence: event.revision,
    stamp: event.updatedAt,
    start: event.startsAt,
    end: event.endsAt,
    summary: removeControlCharacters(title),
    location: event.location && removeControlCharacters(event.location),
    description: event.notes && removeControlCharacters(event.notes),
    status: event.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

/** The last year's and all later events, with times in UTC. */
export async function renderFeed(database: Database, token: string): Promise<string> {
  const [team] = await database
    .select({ id: teams.id, name: teams.name })
    .from(calendarFeeds)
    .innerJoin(teams, eq(teams.id, calendarFeeds.teamId))
    .where(eq(calendarFeeds.token, token));
  if (!team) throw new ApiError('not_found', 'token matches no calendar feed');

  const rows = await database
    .select()
    .from(events)
    .where(and(eq(events.teamId, team.id), gt(events.endsAt, subYears(new Date(), 1))))
    .orderBy(events.startsAt);
  return new ICalCalendar({
    prodId: { company: 'Drillside', product: 'Team calendar' },
    // The library does not escape the name, so a line break in it would start a new property.
    name: removeControlCharacters(team.name).replaceAll('\n', ' '),
    ttl: secondsInHour,
    events: rows.map(convertToFeedEvent),
  }).toString();
}
