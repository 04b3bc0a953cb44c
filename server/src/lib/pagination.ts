import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createValidationError } from './api-error.js';
import { idSchema } from './schemas.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageMaxSize).default(LIMITS.pageDefaultSize),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function createPageSchema<Row extends z.ZodType>(
  rowSchema: Row,
): z.ZodObject<{ data: z.ZodArray<Row>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ data: z.array(rowSchema), nextCursor: z.string().nullable() });
}

/** `rows` comes from a query with `limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (Date | string | number)[],
): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { data, nextCursor: null };
  return {
    data,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url'),
  };
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError('cursor', 'expected a nextCursor value of this list');
  }
}

const timestampAndIdSchema = z.tuple([z.iso.datetime(), idSchema]);

/** Selects the rows after `cursor` in a list ordered by `columns`, all in one `direction`. */
export function createKeysetCondition(
  cursor: string | undefined,
  columns: (AnyColumn | SQL)[],
  direction: 'asc' | 'desc',
  sortKeySchema: z.ZodType<unknown[]> = timestampAndIdSchema,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  // Drizzle renders an array as a parenthesised list, which makes this a row comparison.
  const sortKey = decodeCursor(cursor, sortKeySchema);
  return direction === 'asc' ? sql`${columns} > ${sortKey}` : sql`${columns} < ${sortKey}`;
}
