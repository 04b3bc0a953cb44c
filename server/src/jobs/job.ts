import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Config } from '../config.js';
import type { Database, Executor } from '../db/client.js';

export interface JobContext {
  config: Config;
  database: Database;
  logger: FastifyBaseLogger;
}

/** A job runs at least once, so `run` must be idempotent. A rejection is retried with backoff. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC, for a recurring job without payload. */
  schedule?: string;
  run(context: JobContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the pending job that has the same key. */
  jobKey?: string;
  maxAttempts?: number;
}

/** Inside a transaction, the job exists only if that transaction commits. `payload` must be JSON. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { runAt, jobKey, maxAttempts }: EnqueueOptions = {},
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload ?? {})}::json,
      run_at => ${runAt ?? null},
      job_key => ${jobKey ?? null},
      max_attempts => ${maxAttempts ?? null}
    )`);
}
