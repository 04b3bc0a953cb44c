import { and, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { listings } from '../../db/schema/listings.js';
import { savedCopies } from '../../db/schema/shares.js';
import {
  createKeysetCondition,
  createPage,
  decodeCursor,
  type Page,
} from '../../lib/pagination.js';
import { idSchema, timestampSchema } from '../../lib/schemas.js';
import { matchItemFilters } from '../items/filters.js';
import { getItemSummaries } from '../items/summaries.js';
import { findPublications, type PublicationRow } from './publications.js';
import type { DiscoverQuery, DiscoverSummary } from './schemas.js';

const mostSavedCursorSchema = z.tuple([timestampSchema, z.int32(), z.iso.datetime(), idSchema]);

function matchFilters(query: DiscoverQuery): SQL | undefined {
  return and(matchItemFilters(listings, query), query.level && eq(listings.level, query.level));
}

async function findNewestPage(
  database: Database,
  userId: string,
  query: DiscoverQuery,
): Promise<Page<PublicationRow>> {
  const rows = await findPublications(database, userId, {
    condition: and(
      matchFilters(query),
      createKeysetCondition(query.cursor, [listings.publishedAt, listings.itemId], 'desc'),
    ),
    limit: query.limit + 1,
  });
  return createPage(rows, query.limit, (row) => [row.publishedAt, row.id]);
}

function compareRanks(first: PublicationRow, second: PublicationRow): number {
  return (
    second.rank - first.rank ||
    second.publishedAt.getTime() - first.publishedAt.getTime() ||
    (second.id > first.id ? 1 : -1)
  );
}

/**
 * Every page ranks by the counts at the time of the first page. Otherwise an item that is saved
 * meanwhile would move before the cursor and be skipped.
 */
async function findMostSavedPage(
  database: Database,
  userId: string,
  query: DiscoverQuery,
): Promise<Page<PublicationRow>> {
  const [rankedAt, ...lastSortKey] = query.cursor
    ? decodeCursor(query.cursor, mostSavedCursorSchema)
    : [new Date()];
  const isLaterSave = gt(savedCopies.savedAt, rankedAt);
  const isSavedLater = inArray(
    listings.itemId,
    database.select({ id: savedCopies.originItemId }).from(savedCopies).where(isLaterSave),
  );
  const laterSaveCount = database.$count(
    savedCopies,
    and(eq(savedCopies.originItemId, listings.itemId), isLaterSave),
  );

  const findRankedRows = (subset: SQL, rank: SQL<number>): Promise<PublicationRow[]> => {
    const isAfterCursor = query.cursor
      ? sql`${[rank, listings.publishedAt, listings.itemId]} < ${lastSortKey}`
      : undefined;
    return findPublications(database, userId, {
      condition: and(subset, matchFilters(query), isAfterCursor),
      limit: query.limit + 1,
      rank,
    });
  };
  // The stored count, which is indexed, still holds for all but the few items saved since.
  const unchangedRows = await findRankedRows(not(isSavedLater), sql`${listings.saveCount}`);
  const hasLaterSaves = (await database.$count(savedCopies, isLaterSave)) > 0;
  const changedRows = hasLaterSaves
    ? await findRankedRows(isSavedLater, sql`(${listings.saveCount} - ${laterSaveCount})::int`)
    : [];

  const rows = [...unchangedRows, ...changedRows].sort(compareRanks);
  return createPage(rows, query.limit, (row) => [rankedAt, row.rank, row.publishedAt, row.id]);
}

export async function listPublishedItems(
  context: ServerContext,
  userId: string,
  query: DiscoverQuery,
): Promise<Page<DiscoverSummary>> {
  const findPage = query.sort === 'newest' ? findNewestPage : findMostSavedPage;
  const page = await findPage(context.database, userId, query);
  const summaries = await getItemSummaries(
    context,
    userId,
    page.data.map((row) => row.id),
  );
  const data = page.data.flatMap((publication) => {
    const summary = summaries.get(publication.id);
    return summary ? [Object.assign(summary, { publication })] : [];
  });
  return { data, nextCursor: page.nextCursor };
}
