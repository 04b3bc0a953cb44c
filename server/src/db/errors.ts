import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQL_STATE = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  deadlockDetected: '40P01',
  undefinedTable: '42P01',
} as const;

// Connection exceptions, too many connections, server shutdown or start-up, and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres gives these errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Removes Drizzle's wrapper, whose message and stack contain the query's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? UNAVAILABLE_CODE_PATTERN.test(String(cause.code))
    : UNAVAILABLE_MESSAGE_PATTERN.test(cause.message);
}
