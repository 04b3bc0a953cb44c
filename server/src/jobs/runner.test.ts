import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import { run } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.js';
import { deleteExpiredInvitesJob as job } from '../modules/teams/cleanup-job.js';
import { enqueueJob } from './job.js';
import { startOrphanedJobRecovery } from './orphaned-jobs.js';
import { createRunnerOptions, startJobRunner } from './runner.js';

const server = setUpTestServer({ JOB_CONCURRENCY: '1' });

async function listJobIds() {
  const { rows } = await server.database.execute(
    sql`select id from graphile_worker.jobs where task_identifier = ${job.name} order by id`,
  );
  return rows.map(({ id }) => id);
}

async function countSessionLocks() {
  const { rowCount } = await server.database.execute(sql`
    select from pg_locks join pg_database on pg_database.oid = pg_locks.database
    where locktype = 'advisory' and datname = current_database()`);
  return rowCount;
}

/** Starts a worker pool that locks a new job until the test ends. Resolves to the job's id. */
async function lockJobInPool(events = new EventEmitter()) {
  let reportJobId, finishJob;
  const jobId = new Promise((resolve) => (reportJobId = resolve));
  const jobResult = new Promise((resolve) => (finishJob = resolve));
  await enqueueJob(server.database, job, undefined);
  const runner = await run({
    ...createRunnerOptions(server.app),
    connectionString: server.config.DATABASE_URL,
    concurrency: 1,
    events,
    parsedCronItems: [],
    taskList: {
      [job.name]: (_payload, helpers) => {
        reportJobId(helpers.job.id);
        return jobResult;
      },
    },
  });
  onTestFinished(() => {
    finishJob();
    return runner.stop();
  });
  return jobId;
}

test('discards a job whose transaction rolls back', async () => {
  const result = server.database.transaction(async (transaction) => {
    await enqueueJob(transaction, job, undefined);
    transaction.rollback();
  });

  await expect(result).rejects.toThrow('Rollback');
  expect(await listJobIds()).toEqual([]);
});

test('runs an enqueued job', async () => {
  await enqueueJob(server.database, job, undefined);
  expect(await listJobIds()).toHaveLength(1);

  onTestFinished(startJobRunner(server.app));

  await expect.poll(listJobIds).toEqual([]);
});

test('recovers only the job of a worker pool that holds no advisory lock', async () => {
  const events = new EventEmitter();
  onTestFinished(startOrphanedJobRecovery(server.app, events));
  const ownedJobId = await lockJobInPool(events);
  await expect.poll(countSessionLocks).toBe(1);
  await lockJobInPool();

  onTestFinished(startJobRunner(server.app));

  await expect.poll(listJobIds).toEqual([ownedJobId]);
});
