import { LIMITS } from '@/contracts/limits.gen';
import type { Page } from '@/services/api/pages';

/** Concatenates every page of a list that is small enough to show at once. */
export async function fetchAllPages<Row>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: LIMITS.pageMaxSize });
    rows.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}
