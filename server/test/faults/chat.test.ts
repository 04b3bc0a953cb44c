import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createTeamWithMembers } from '../builders.js';
import { createBodies, getBodies, getMessagePage, openChat } from '../chat-socket.js';
import { startDatabaseProxy } from '../database-proxy.js';
import { startServerProcess } from '../server-process.js';
import { setUpTestServer } from '../test-server.js';

const server = setUpTestServer();

test('after SIGKILL, resending 50 messages stores each once and repeats the acknowledgements', async () => {
  const { team, owner } = await createTeamWithMembers(server);
  const queue = createBodies(50).map((body) => ({ body, clientId: randomUUID() }));
  const serverProcess = await startServerProcess(server);
  const chat = await openChat(serverProcess, owner, team);
  for (const { body, clientId } of queue.slice(0, 30)) chat.queueMessage(body, { clientId });
  await chat.waitForFrames('message:ack');
  await serverProcess.stopServer('SIGKILL');
  await chat.closeCode;

  const reconnectedChat = await openChat(server, owner, team);
  for (const { body, clientId } of queue) reconnectedChat.queueMessage(body, { clientId });
  expect(await reconnectedChat.waitForFrames('message:ack', 50)).toEqual(
    expect.arrayContaining(chat.listFrames('message:ack')),
  );
  expect(getBodies((await getMessagePage(owner, team, 'limit=100')).data)).toEqual(
    getBodies(queue),
  );
});

test('SIGTERM closes the sockets and exits, also when a peer does not answer', async () => {
  const { team, owner, player } = await createTeamWithMembers(server);
  const serverProcess = await startServerProcess(server);
  const chat = await openChat(serverProcess, owner, team);
  (await openChat(serverProcess, player, team)).socket.pause();
  await chat.sendMessage('Hello');

  expect(await serverProcess.stopServer('SIGTERM')).toBe(0);
  expect(await chat.closeCode).not.toBe(1006);
});

test('an open socket gets what was written while its server had no database', async () => {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  onTestFinished(() => proxy.stopProxy());
  const { team, owner, player } = await createTeamWithMembers(server);
  const peer = await server.startPeer({ DATABASE_URL: proxy.url });
  const reader = await openChat(peer, player, team);
  const sender = await openChat(server, owner, team);
  await reader.sendMessage('Before');

  proxy.cutConnections();
  await sender.sendMessage('During');
  proxy.restoreConnections();
  expect(getBodies(await reader.waitForMessages(2))).toEqual(['Before', 'During']);
});
