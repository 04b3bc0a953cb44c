import { EventEmitter } from 'node:events';

import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';

import { createDatabase } from '../db/client.js';
import { unwrapQueryError } from '../db/errors.js';
import { JOBS } from './job-list.js';
import type { Job, JobContext } from './job.js';
import { startOrphanedJobRecovery } from './orphaned-jobs.js';

const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

function createTask(job: Job, context: JobContext): Task {
  return async (payload) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      // graphile-worker logs and stores the message of the error.
      throw unwrapQueryError(error);
    }
  };
}

export function createRunnerOptions(context: JobContext): RunnerOptions {
  return {
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, context)])),
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message),
    ),
    noHandleSignals: true,
  };
}

/** Returns a function that stops the runner after its running jobs have finished. */
export async function startJobRunner(context: JobContext): Promise<() => Promise<void>> {
  const { DATABASE_URL, JOB_CONCURRENCY } = context.config;
  // A separate pool, because the runner holds one connection for LISTEN.
  const pgPool = createDatabase(DATABASE_URL, JOB_CONCURRENCY + 1).$client;
  const events: WorkerEvents = new EventEmitter();
  const stopRecovery = startOrphanedJobRecovery(context, events);
  const runner = await run({
    ...createRunnerOptions(context),
    pgPool,
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });

  return async () => {
    await runner.stop();
    await stopRecovery();
    await pgPool.end();
  };
}
