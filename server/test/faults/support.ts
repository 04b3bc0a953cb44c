import { request } from 'node:http';

import { expect, onTestFinished } from 'vitest';

import { expectStatus } from '../client.js';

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
    release: () => client.query('rollback'),
  };
}

/** Opens the request for all of `content` from `start`. The caller writes its body. */
export async function openChunkRequest(target, user, uploadId, content, start = 0) {
  return request(`${await target.listen()}/uploads/${uploadId}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/octet-stream',
      'content-length': content.length - start,
      'content-range': `bytes ${start}-${content.length - 1}/${content.length}`,
    },
  });
}

export async function getUploadOffset(user, uploadId) {
  return Number((await user.send('HEAD', `/uploads/${uploadId}`)).headers['upload-offset']);
}

export function waitUntilCut(user, clip) {
  return expect
    .poll(
      async () => expectStatus(await user.get(`/items/${clip.id}`), 200).videoStatus,
      JOB_POLL_OPTIONS,
    )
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
