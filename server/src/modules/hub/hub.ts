import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { joinRequests } from '../../db/schema/teams.js';
import type { Page, PageQuery } from '../../lib/pagination.js';
import { listUpcomingEvents } from '../calendar/read-events.js';
import { getUnreadCounts } from '../chat/unread-counts.js';
import { listTeamItems } from '../items/lists.js';
import { getItemSummaries } from '../items/summaries.js';
import { isCoachRole } from '../teams/guards.js';
import { getTeam, listTeams } from '../teams/teams.js';
import type { Hub, TeamSummary } from './schemas.js';

const RECENT_ITEM_COUNT = 6;
const UPCOMING_EVENT_COUNT = 3;

export async function listTeamSummaries(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<TeamSummary>> {
  const page = await listTeams(database, userId, query);
  const teamIds = page.data.map((team) => team.id);
  const nextEvents = await listUpcomingEvents(database, teamIds, userId, 1);
  const unreadCounts = await getUnreadCounts(database, userId, teamIds);
  const data = page.data.map((team) => ({
    ...team,
    nextEvent: nextEvents.find((event) => event.teamId === team.id) ?? null,
    unreadCount: unreadCounts.get(team.id) ?? 0,
  }));
  return { ...page, data };
}

export async function getHub(context: ServerContext, teamId: string, userId: string): Promise<Hub> {
  const { database } = context;
  const team = await getTeam(database, teamId, userId);
  const [joinRequestCount, upcomingEvents, library, unreadCounts] = await Promise.all([
    isCoachRole(team.role) ? database.$count(joinRequests, eq(joinRequests.teamId, teamId)) : 0,
    listUpcomingEvents(database, [teamId], userId, UPCOMING_EVENT_COUNT),
    listTeamItems(context, userId, team, { limit: RECENT_ITEM_COUNT }),
    getUnreadCounts(database, userId, [teamId]),
  ]);
  const planId = upcomingEvents[0]?.planId;
  const [nextEventPlan = null] = (
    await getItemSummaries(context, userId, planId ? [planId] : [])
  ).values();
  return {
    team,
    unreadCount: unreadCounts.get(teamId) ?? 0,
    joinRequestCount,
    upcomingEvents,
    nextEventPlan,
    recentItems: library.data,
  };
}
