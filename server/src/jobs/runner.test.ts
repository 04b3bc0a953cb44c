import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../../test/test-server.js';
import { deleteExpiredCredentialsJob as job } from '../modules/accounts/cleanup-job.js';
import { enqueueJob } from './job.js';
import { startJobRunner } from './runner.js';

const server = setUpTestServer({ JOB_CONCURRENCY: '1' });

beforeEach(async () => {
  await server.database.execute(sql`delete from graphile_worker._private_jobs`);
});

async function listJobKeys() {
  const { rows } = await server.database.execute(
    sql`select key from graphile_worker.jobs where key is not null order by key`,
  );
  return rows.map(({ key }) => key);
}

function startRunner() {
  onTestFinished(
    startJobRunner({
      config: server.config,
      database: server.database,
      logger: server.app.log,
    }),
  );
}

async function enqueueLockedJob(poolId) {
  await enqueueJob(server.database, job, undefined, { jobKey: poolId });
  await server.database.execute(
    sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = key where key = ${poolId}`,
  );
}

it('discards a job whose transaction rolls back', async () => {
  const transaction = server.database.transaction(async (executor) => {
    await enqueueJob(executor, job, undefined, { jobKey: 'discarded' });
    executor.rollback();
  });
  await expect(transaction).rejects.toThrow('Rollback');
  expect(await listJobKeys()).toEqual([]);
});

it('runs a due job and leaves a later one', async () => {
  startRunner();
  await enqueueJob(server.database, job, undefined, {
    jobKey: 'later',
    runAt: new Date('2098-01-01'),
  });
  await enqueueJob(server.database, job, undefined, { jobKey: 'due' });
  await expect.poll(listJobKeys).toEqual(['later']);
});

it("runs a dead worker pool's locked job and leaves a live pool's", async () => {
  const livePool = await server.database.$client.connect();
  onTestFinished(() => livePool.release(true));
  await livePool.query("select pg_advisory_lock(hashtextextended('live-pool', 0))");
  await enqueueLockedJob('live-pool');
  await enqueueLockedJob('dead-pool');

  startRunner();
  await expect.poll(listJobKeys).toEqual(['live-pool']);
});
