import { sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';
import type { BackgroundContext } from '../context.js';
import { createDatabase, type Database } from '../db/client.js';

const RECOVERY_INTERVAL_MS = 10_000;

async function unlockOrphanedJobs(connection: Database, ownPoolId: string): Promise<void> {
  // Acquired every time, because the connection may have been replaced.
  await connection.execute(sql`select pg_advisory_lock(hashtextextended(${ownPoolId}, 0))`);
  await connection.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by <> ${ownPoolId} and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    ))`);
}

/**
 * graphile-worker leaves the jobs of a killed process locked for four hours. Each running worker pool
 * therefore holds an advisory lock on its id, which PostgreSQL releases with the connection, and
 * jobs of a pool without that lock are unlocked. Returns a function that stops the recovery.
 */
export function startOrphanedJobRecovery(
  { config, log }: BackgroundContext,
  events: WorkerEvents,
): () => Promise<void> {
  const connection = createDatabase(config.DATABASE_URL, 1);
  let timer: NodeJS.Timeout | undefined;

  events.once('pool:create', ({ workerPool }) => {
    const recoverJobs = (): void => {
      unlockOrphanedJobs(connection, workerPool.id).catch((error: unknown) =>
        log.warn({ err: error }, 'Job recovery failed'),
      );
    };
    recoverJobs();
    timer = setInterval(recoverJobs, RECOVERY_INTERVAL_MS);
  });

  return async () => {
    clearInterval(timer);
    await connection.$client.end();
  };
}
