import { sql } from 'drizzle-orm';
import type { WorkerEvents } from 'graphile-worker';

import type { Database } from '../db/client.js';
import type { JobContext } from './job.js';

const RECOVERY_INTERVAL_MS = 30_000;

async function unlockOrphanedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
    ))`);
}

/**
 * graphile-worker leaves the jobs of a killed process locked for four hours. Each live worker pool
 * therefore holds an advisory lock on its id, which PostgreSQL releases with the connection, and
 * jobs of a pool without that lock are unlocked. Returns a function that stops the recovery.
 */
export function startOrphanedJobRecovery(
  { database, logger }: JobContext,
  events: WorkerEvents,
): () => void {
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'Job recovery failed');

  events.on('pool:listen:success', ({ workerPool, client }) => {
    client
      .query('select pg_advisory_lock(hashtextextended($1, 0))', [workerPool.id])
      .then(() => unlockOrphanedJobs(database))
      .catch(logFailure);
  });
  const timer = setInterval(
    () => void unlockOrphanedJobs(database).catch(logFailure),
    RECOVERY_INTERVAL_MS,
  );
  return () => clearInterval(timer);
}
