import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.js';
import { joinRequests } from '../../db/schema/teams.js';
import type { Page, PageQuery } from '../../lib/pagination.js';
import type { ItemContext } from '../items/context.js';
import { listTeamItems } from '../items/lists.js';
import { isCoachRole } from '../teams/guards.js';
import { getTeam, listTeams } from '../teams/teams.js';
import type { Hub, TeamSummary } from './schemas.js';

const RECENT_ITEM_COUNT = 6;

export async function listTeamSummaries(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<TeamSummary>> {
  return listTeams(database, userId, query);
}

export async function getHub(context: ItemContext, teamId: string, userId: string): Promise<Hub> {
  const { database } = context;
  const team = await getTeam(database, teamId, userId);
  const joinRequestCount = isCoachRole(team.role)
    ? await database.$count(joinRequests, eq(joinRequests.teamId, teamId))
    : 0;
  const library = await listTeamItems(context, userId, team, { limit: RECENT_ITEM_COUNT });
  return { team, joinRequestCount, recentItems: library.data };
}
