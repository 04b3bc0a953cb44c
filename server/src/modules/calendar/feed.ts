import { subYears } from 'date-fns/subYears';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { calendarFeeds, events } from '../../db/schema/calendar.js';
import { teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { generateToken } from '../../lib/tokens.js';
import { requireTeamMember } from '../teams/guards.js';
import { formatCalendar } from './icalendar.js';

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
  return formatCalendar(team.name, rows);
}
