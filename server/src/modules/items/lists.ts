import { and, count, desc, eq, not, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { items } from '../../db/schema/items.js';
import { shares } from '../../db/schema/shares.js';
import type { TeamRole } from '../../db/schema/teams.js';
import { createKeysetCondition, createPage, type Page } from '../../lib/pagination.js';
import { isCoachRole } from '../teams/guards.js';
import { isReportedBy } from './access.js';
import { matchItemFilters } from './filters.js';
import type { ItemListQuery, LibraryCounts, TagCount } from './schemas/lists.js';
import type { ItemSummary } from './schemas/summary.js';
import { summarizePage } from './summaries.js';

/** My Library, most recently edited first. */
export async function listOwnItems(
  context: ServerContext,
  userId: string,
  query: ItemListQuery,
): Promise<Page<ItemSummary>> {
  const rows = await context.database
    .select({ id: items.id, updatedAt: items.updatedAt })
    .from(items)
    .where(
      and(
        eq(items.ownerId, userId),
        matchItemFilters(items, query),
        createKeysetCondition(query.cursor, [items.updatedAt, items.id], 'desc'),
      ),
    )
    .orderBy(desc(items.updatedAt), desc(items.id))
    .limit(query.limit + 1);
  return summarizePage(
    context,
    userId,
    createPage(rows, query.limit, (row) => [row.updatedAt, row.id]),
  );
}

/** The team library as this member may see it, most recently shared first. */
export async function listTeamItems(
  context: ServerContext,
  userId: string,
  team: { id: string; role: TeamRole },
  query: ItemListQuery,
): Promise<Page<ItemSummary>> {
  const rows = await context.database
    .select({ id: shares.itemId, sharedAt: shares.createdAt })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .where(
      and(
        eq(shares.teamId, team.id),
        isCoachRole(team.role) ? undefined : eq(shares.audience, 'team'),
        matchItemFilters(items, query),
        or(eq(items.ownerId, userId), not(isReportedBy(userId))),
        createKeysetCondition(query.cursor, [shares.createdAt, shares.itemId], 'desc'),
      ),
    )
    .orderBy(desc(shares.createdAt), desc(shares.itemId))
    .limit(query.limit + 1);
  return summarizePage(
    context,
    userId,
    createPage(rows, query.limit, (row) => [row.sharedAt, row.id]),
  );
}

export async function countOwnItems(database: Database, userId: string): Promise<LibraryCounts> {
  const groups = await database
    .select({ itemType: items.itemType, kind: items.kind, itemCount: count() })
    .from(items)
    .where(eq(items.ownerId, userId))
    .groupBy(items.itemType, items.kind);
  const counts = new Map(groups.map((group) => [group.kind ?? group.itemType, group.itemCount]));
  return {
    drills: counts.get('drill') ?? 0,
    systems: counts.get('system') ?? 0,
    plans: counts.get('plan') ?? 0,
    clips: counts.get('clip') ?? 0,
    playlists: counts.get('playlist') ?? 0,
  };
}

/** Most used first. Tags that differ only in case or accents count as their commonest spelling. */
export async function listOwnTags(
  database: Database,
  userId: string,
  limit: number,
): Promise<TagCount[]> {
  const { rows } = await database.execute<TagCount>(sql`
    select mode() within group (order by tag) as tag, count(*)::int as "itemCount"
    from ${items}, unnest(${items.tags}, ${items.foldedTags}) as item_tag (tag, folded_tag)
    where ${items.ownerId} = ${userId}
    group by folded_tag
    order by count(*) desc, folded_tag
    limit ${limit}
  `);
  return rows;
}
