import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Has the millisecond precision of `Date`, so a value survives a round trip through a cursor. */
export function timestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
