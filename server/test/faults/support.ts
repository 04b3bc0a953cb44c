import { expect, onTestFinished } from 'vitest';
import { getItem } from '../item-builders.js';

// A new process first has to start its worker threads, which is slow on a busy machine.
const JOB_POLL_OPTIONS = { timeout: 50_000 };

/** Locks rows, which stops the server at the statement that next writes one of them. */
export async function lockRows(server, table, column, value) {
  const client = await server.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  const { rows } = await client.query(
    `select pg_backend_pid() as pid from ${table} where ${column} = $1 for update`,
    [value],
  );

  async function countBlockedStatements() {
    const { rowCount } = await server.database.$client.query(
      'select from pg_stat_activity where datname = current_database() and $1 = any(pg_blocking_pids(pid))',
      [rows[0].pid],
    );
    return rowCount;
  }

  return {
    waitUntilBlocking: () =>
      expect.poll(countBlockedStatements, JOB_POLL_OPTIONS).toBeGreaterThan(0),
    releaseLocks: () => client.query('rollback'),
  };
}

export function waitUntilCut(user, clip) {
  return expect
    .poll(async () => (await getItem(user, clip)).videoStatus, JOB_POLL_OPTIONS)
    .toBe('ready');
}

export function waitUntilJobsFinish(server) {
  return expect
    .poll(
      async () => (await server.database.$client.query('table graphile_worker.jobs')).rows,
      JOB_POLL_OPTIONS,
    )
    .toEqual([]);
}
