import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
export const COLUMN_CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For functions that run either on the pool or inside the caller's transaction. */
export type Executor = Database | Transaction;

// A lost connection emits 'error', which terminates the process unless it has a listener. The pool
// discards that connection and the affected query rejects, so the listener has nothing to do.
function ignoreConnectionError(): void {}

/** Connects on first use. The caller closes it with `database.$client.end()`. */
export function createDatabase(connectionString: string, poolSize: number): Database {
  const pool = new pg.Pool({
    connectionString,
    // One connection is exempt from the idle timeout, so it keeps a session-level advisory lock.
    min: 1,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // The access check has a high estimated cost, and compiling it takes far longer than running it.
    options: '-c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  const database = drizzle({ client: pool, casing: COLUMN_CASING });
  // Drizzle 0.45 does not release a pooled connection when BEGIN fails, so every database restart
  // would shrink the pool. Acquiring the connection here guarantees its release.
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: COLUMN_CASING }).transaction(run, config);
    } finally {
      client.release();
    }
  };
  return database;
}
