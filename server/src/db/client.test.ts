import { afterEach, beforeEach, expect, test } from 'vitest';
import { createCoach, createTeam } from '../../test/builders.js';
import { createClient, expectProblem, expectStatus } from '../../test/client.js';
import { startDatabaseProxy } from '../../test/database-proxy.js';
import { setUpTestServer } from '../../test/test-server.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });
const teamBody = { name: 'Red', sport: 'hockey', level: 'club' };
let proxy, peer, coach;

beforeEach(async () => {
  proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  peer = await server.startPeer({ DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '2' });
  coach = await createCoach(peer);
});
afterEach(() => proxy.stopProxy());

test('gives 503 while the database is unreachable and recovers without a restart', async () => {
  proxy.cutConnections();
  expectProblem(await coach.get('/me'), 503, 'service_unavailable');
  proxy.restoreConnections();
  expectStatus(await coach.get('/me'), 200);
});

test('is live but not ready while the database refuses connections', async () => {
  const client = createClient(peer);
  expectStatus(await client.get('/health/ready'), 200);
  proxy.stopProxy();
  expectStatus(await client.get('/health/live'), 200);
  expectProblem(await client.get('/health/ready'), 503, 'service_unavailable');
});

test('loses no pool capacity to connections that are cut at BEGIN', async () => {
  proxy.cutSenderOnText('begin');
  for (let attempt = 0; attempt < peer.config.DATABASE_POOL_SIZE; attempt += 1) {
    expectProblem(await coach.post('/teams', teamBody), 503, 'service_unavailable');
  }
  proxy.restoreConnections();
  await createTeam(coach);
});

test('keeps nothing of a transaction whose connection is cut midway', async () => {
  proxy.cutSenderOnText('insert into "memberships"');
  expectProblem(await coach.post('/teams', teamBody), 503, 'service_unavailable');
  const { rowCount } = await server.database.$client.query(
    'select from teams where owner_id = $1',
    [coach.id],
  );
  expect(rowCount).toBe(0);
});
