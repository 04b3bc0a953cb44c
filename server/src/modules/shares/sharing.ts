import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { itemChildren, items, type ItemRow } from '../../db/schema/items.js';
import { shares, type ShareRow } from '../../db/schema/shares.js';
import { memberships, teams } from '../../db/schema/teams.js';
import { canReadItem, isPublishable } from '../items/access.js';
import { childJoinCondition } from '../items/children.js';
import { requireItemAccess } from '../items/guards.js';
import { isCoachMembership } from '../teams/guards.js';
import { canPublishItem, findClipIdsWithoutConsent } from './publish.js';
import type { ItemSharing, SharedChild, TeamSharing } from './schemas.js';

type DestinationFields = 'share' | 'children' | 'parents';
type ItemLabel = Pick<ItemRow, 'id' | 'itemType' | 'title'>;
type Child = Omit<SharedChild, 'visibility'> &
  Pick<ItemRow, 'ownerId' | 'takenDownAt'> & { isPublishable: boolean };

interface ItemGraph {
  item: ItemRow;
  children: Child[];
  parents: ItemLabel[];
  shares: ShareRow[];
}

/** The item, its children, the parents that it inherits from, and the shares of them all. */
async function loadItemGraph(
  database: Database,
  userId: string,
  item: ItemRow,
): Promise<ItemGraph> {
  const children = await database
    .select({
      id: items.id,
      itemType: items.itemType,
      title: sql<string | null>`case when ${canReadItem(userId)} then ${items.title} end`,
      ownerId: items.ownerId,
      takenDownAt: items.takenDownAt,
      isPublishable,
    })
    .from(itemChildren)
    .innerJoin(items, childJoinCondition)
    .where(eq(itemChildren.parentId, item.id))
    .orderBy(itemChildren.position);
  const parents = await database
    .select({ id: items.id, itemType: items.itemType, title: items.title })
    .from(itemChildren)
    .innerJoin(items, and(eq(items.id, itemChildren.parentId), eq(items.ownerId, item.ownerId)))
    .where(and(eq(itemChildren.childId, item.id), eq(itemChildren.childType, item.itemType)))
    .orderBy(items.title);
  const ids = [item, ...children, ...parents].map(({ id }) => id);
  const graphShares = await database.select().from(shares).where(inArray(shares.itemId, ids));
  return { item, children, parents, shares: graphShares };
}

/** Predicts the result of `selectAccessLevel` for a share that may not exist yet. */
function getChildVisibility(
  graph: ItemGraph,
  child: Child,
  teamId: string | null,
): SharedChild['visibility'] {
  if (child.takenDownAt || (teamId === null && !child.isPublishable)) return 'not_publishable';

  const childShares = graph.shares.filter((share) => share.itemId === child.id);
  const ownShare = childShares.find((share) => share.teamId === teamId);
  if (ownShare) return ownShare.audience === 'staff' ? 'coaches_only' : 'visible';
  if (child.ownerId !== graph.item.ownerId) return 'needs_own_share';
  return childShares.some((share) => share.audience === 'staff') ? 'coaches_only' : 'visible';
}

/** `teamId` is null for Discover. */
function describeDestination(
  graph: ItemGraph,
  teamId: string | null,
): Pick<TeamSharing, DestinationFields> {
  const findShare = (itemId: string): ShareRow | undefined =>
    graph.shares.find((share) => share.itemId === itemId && share.teamId === teamId);
  const share = findShare(graph.item.id);
  return {
    share: share ? { ...share, itemType: graph.item.itemType } : null,
    children: graph.children.map((child) => ({
      ...child,
      visibility: getChildVisibility(graph, child, teamId),
    })),
    parents: graph.parents.flatMap((parent) => {
      const audience = findShare(parent.id)?.audience;
      return audience ? [{ ...parent, audience }] : [];
    }),
  };
}

function findCoachedTeams(
  database: Database,
  userId: string,
): Promise<Omit<TeamSharing, DestinationFields>[]> {
  const coachedTeamIds = database
    .select({ id: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isCoachMembership));
  return database
    .select({
      teamId: teams.id,
      teamName: teams.name,
      sport: teams.sport,
      level: teams.level,
      coachCount: sql`count(*) filter (where ${memberships.role} <> 'player')`.mapWith(Number),
      playerCount: sql`count(*) filter (where ${memberships.role} = 'player')`.mapWith(Number),
    })
    .from(teams)
    .innerJoin(memberships, eq(memberships.teamId, teams.id))
    .where(inArray(teams.id, coachedTeamIds))
    .groupBy(teams.id)
    .orderBy(teams.name);
}

async function describePublicSharing(
  database: Database,
  graph: ItemGraph,
): Promise<ItemSharing['discover']> {
  const { item } = graph;
  const clipRefusal = (await canPublishItem(database, item.id)) ? null : 'clip_not_publishable';
  return {
    refusal: item.takenDownAt ? 'item_taken_down' : clipRefusal,
    needsVideoConsent: (await findClipIdsWithoutConsent(database, item)).length > 0,
    ...describeDestination(graph, null),
  };
}

/** Everything that the share sheet shows: each destination, its share, and what that reveals. */
export async function getItemSharing(
  database: Database,
  userId: string,
  itemId: string,
): Promise<ItemSharing> {
  const item = await requireItemAccess(database, userId, itemId, 'edit');
  const graph = await loadItemGraph(database, userId, item);
  const coachedTeams = (await findCoachedTeams(database, userId)).map((team) => ({
    ...team,
    ...describeDestination(graph, team.teamId),
  }));

  if (item.ownerId !== userId) {
    return { teams: coachedTeams.filter((team) => team.share !== null), discover: null };
  }
  return { teams: coachedTeams, discover: await describePublicSharing(database, graph) };
}
