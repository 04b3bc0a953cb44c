import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type { BackgroundContext } from '../context.js';
import { createDatabase } from '../db/client.js';
import { unwrapQueryError } from '../db/errors.js';
import { JOBS } from './job-list.js';
import type { Job } from './job.js';
import { startOrphanedJobRecovery } from './orphaned-jobs.js';

const RESTART_DELAY_MS = 1000;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

function createTask(job: Job, context: BackgroundContext): Task {
  return async (payload) => {
    try {
      await job.runJob(context, payload);
    } catch (error) {
      // graphile-worker logs and stores the message of the error.
      throw unwrapQueryError(error);
    }
  };
}

export function createRunnerOptions(context: BackgroundContext): RunnerOptions {
  return {
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, context)])),
    logger: new Logger(
      () => (level, message) => context.log[LOG_LEVEL_BY_WORKER_LEVEL[level]](message),
    ),
    noHandleSignals: true,
  };
}

/** Runs one worker pool until `stopRequest` resolves. Rejects when the pool loses the database. */
async function runWorkerPool(
  context: BackgroundContext,
  pgPool: pg.Pool,
  stopRequest: Promise<void>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const failure = new Promise<{ error: unknown }>((resolve) => {
    events.once('pool:fatalError', resolve);
    events.once('worker:getJob:error', resolve);
  });
  const stopRecovery = startOrphanedJobRecovery(context, events);
  try {
    const runner = await run({
      ...createRunnerOptions(context),
      pgPool,
      events,
      concurrency: context.config.JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(
        JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
      ),
      // Without batching, a failure to record a job's result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const outcome = await Promise.race([stopRequest, failure]);
    if (!outcome) return await runner.stop();

    // Not awaited: a pool that has failed to record several results may never finish stopping.
    runner
      .stop()
      .catch((error: unknown) =>
        context.log.warn({ err: error }, 'Stopping the failed worker pool failed'),
      );
    throw outcome.error;
  } finally {
    await stopRecovery();
  }
}

/**
 * A worker pool that loses the database may hold job locks that it no longer tracks. It is
 * therefore replaced, and its successor recovers those jobs like the jobs of a killed process.
 * Returns a function that stops the runner after its running jobs have finished.
 */
export function startJobRunner(context: BackgroundContext): () => Promise<void> {
  const { DATABASE_URL, JOB_CONCURRENCY } = context.config;
  // A separate pool, because the runner holds one connection for LISTEN.
  const pgPool = createDatabase(DATABASE_URL, JOB_CONCURRENCY + 1).$client;
  const controller = new AbortController();
  const stopRequest = new Promise<void>((resolve) => {
    controller.signal.addEventListener('abort', () => resolve());
  });

  async function runUntilStopped(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        await runWorkerPool(context, pgPool, stopRequest);
      } catch (error) {
        context.log.warn({ err: error }, 'The job runner failed; restarting it');
        await delay(RESTART_DELAY_MS);
      }
    }
    await pgPool.end();
  }

  const completion = runUntilStopped();
  return () => {
    controller.abort();
    return completion;
  };
}
