import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors.js';

/** Prints a start-up failure for an operator, without a stack trace. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  const message = cause instanceof Error ? cause.message : String(cause);
  console.error(
    isDatabaseUnavailable(cause) ? `Cannot connect to DATABASE_URL. ${message}` : message,
  );
  process.exit(1);
}
