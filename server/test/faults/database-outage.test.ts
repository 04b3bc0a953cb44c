import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createCoach, createTeam } from '../builders.js';
import { openChat } from '../chat-socket.js';
import { createClient, expectStatus, listAllIds } from '../client.js';
import { startDatabaseProxy } from '../database-proxy.js';
import { createDrawingBody } from '../item-builders.js';
import { createClip, uploadVideo } from '../media-builders.js';
import { setUpServerProcess } from '../server-process.js';
import { setUpTestServer } from '../test-server.js';
import { waitUntilCut, waitUntilJobsFinish } from './support.js';

const WRITER_COUNT = 8;
const server = setUpTestServer({ REQUESTS_PER_MINUTE: '1000000' });
let proxy;
// One process for the whole file: it has to survive every outage.
const serverProcess = setUpServerProcess(server, async () => {
  proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  return { DATABASE_URL: proxy.url };
});

afterEach(() => proxy.restoreConnections());
afterAll(() => proxy.stopProxy());

/** Saves 20 drawings and repeats each save until it succeeds, as the app does. */
async function saveDrawings(client, onResponse) {
  const ids = Array.from({ length: 20 }, () => randomUUID());
  for (const id of ids) {
    let response;
    do {
      response = await client.put(`/items/${id}`, createDrawingBody());
      onResponse(response);
    } while (response.statusCode === 503);
  }
  return ids;
}

test('concurrent saves get 503 during two outages, and each is stored once afterwards', async () => {
  const coach = await createCoach(server);
  const client = createClient(serverProcess, coach.token);
  const failures = [];
  let successCount = 0;

  function handleResponse(response) {
    if (response.statusCode < 300) {
      successCount += 1;
      if (successCount === 30 || successCount === 90) proxy.cutConnections();
    } else {
      failures.push([response.statusCode, response.json().code, response.headers['retry-after']]);
      if (failures.length % 40 === 0) proxy.restoreConnections();
    }
  }
  const savedIds = await Promise.all(
    Array.from({ length: WRITER_COUNT }, () => saveDrawings(client, handleResponse)),
  );

  expect(new Set(failures.map(String))).toEqual(new Set(['503,service_unavailable,5']));
  expect((await listAllIds(client, '/items')).sort()).toEqual(savedIds.flat().sort());
});

test.each([
  ['while it runs', 'update "media_files"'],
  ['when it is marked as done', 'complete_job'],
])('a job that loses the database %s finishes afterwards', async (_description, statement) => {
  const coach = await createCoach(server);
  const sourceId = await uploadVideo(server, coach);
  await waitUntilJobsFinish(server);
  const logOffset = serverProcess.logLines.length;

  proxy.cutConnectionsOnText(statement);
  const clip = await createClip(coach, sourceId);
  await expect
    .poll(() => serverProcess.logLines.slice(logOffset).join())
    .toMatch(/Failed to (fail|complete) jobs/);
  proxy.restoreConnections();

  await waitUntilCut(createClient(serverProcess, coach.token), clip);
  await waitUntilJobsFinish(server);
});

test('the log of failed queries holds no token, e-mail address or message text', async () => {
  const coach = await createCoach(serverProcess);
  const chat = await openChat(serverProcess, coach, await createTeam(coach));
  const messageText = 'Practice is at the north rink';

  proxy.cutSenderOnText(messageText);
  chat.queueMessage(messageText);
  await chat.closeCode;
  proxy.cutSenderOnText(coach.email);
  expectStatus(await coach.post('/auth/passkey/options', { email: coach.email }), 503);

  const getLog = () => serverProcess.logLines.join('\n');
  await expect.poll(getLog).toMatch(/Storing chat messages failed.*Request failed/s);
  for (const secret of [coach.token, coach.email, messageText]) {
    expect(getLog()).not.toContain(secret);
  }
});
