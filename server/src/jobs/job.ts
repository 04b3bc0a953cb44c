import { sql } from 'drizzle-orm';
import type { BackgroundContext } from '../context.js';
import type { Executor } from '../db/client.js';

/** A job runs at least once, so `runJob` must be idempotent. A rejection is retried with backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a recurring job without payload. */
  schedule?: string;
  runJob(context: BackgroundContext, payload: Payload): Promise<void>;
}

/** Inside a transaction, the job exists only if that transaction commits. `payload` must be JSON. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { maxAttempts }: { maxAttempts?: number } = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      max_attempts => ${maxAttempts ?? null}
    )`);
}
