import { getSqlState, isDatabaseUnavailable, unwrapQueryError } from '../db/errors.js';

// A refused login, or a database that does not exist.
const INVALID_URL_SQL_STATE_PATTERN = /^(28...|3D000)$/;

/** Prints a start-up failure for an operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  const message = cause instanceof Error ? cause.message : String(cause);
  const isConnectionError =
    isDatabaseUnavailable(cause) || INVALID_URL_SQL_STATE_PATTERN.test(getSqlState(cause) ?? '');
  console.error(isConnectionError ? `Cannot connect to DATABASE_URL. ${message}` : message);
  process.exit(1);
}
