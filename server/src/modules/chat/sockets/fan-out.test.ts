import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createTeamWithMembers, logIn } from '../../../../test/builders.js';
import {
  ACCESS_REVOKED_CLOSE_CODE,
  createBodies,
  getBodies,
  getMessagePage,
  openChat,
  storeMessage,
} from '../../../../test/chat-socket.js';
import { expectStatus } from '../../../../test/client.js';
import { setUpTestServer } from '../../../../test/test-server.js';
import { LIMITS } from '../../../limits.js';

const server = setUpTestServer({ CHAT_MESSAGES_PER_MINUTE: '100000' });
let peer;

beforeAll(async () => {
  // Heartbeats repair missed signals, so they run only where a test asks for one.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  peer = await server.startPeer();
});

afterAll(() => {
  vi.useRealTimers();
});

/** The owner's socket is on one server and the player's on the other. */
async function openTeamChats() {
  const members = await createTeamWithMembers(server);
  const sender = await openChat(server, members.owner, members.team);
  const reader = await openChat(peer, members.player, members.team);
  return { ...members, sender, reader };
}

async function terminateListenConnections() {
  const { rowCount } = await server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'drillside-chat-listener'`);
  expect(rowCount).toBeGreaterThan(0);
}

describe('two servers on one database', () => {
  test('deliver concurrent messages to both sockets in one gapless order', async () => {
    const { sender, reader } = await openTeamChats();
    for (const body of createBodies(150)) {
      sender.queueMessage(body);
      reader.queueMessage(body);
    }
    const messages = await sender.waitForMessages(300);
    expect(messages.map((message) => message.sequenceNumber)).toEqual(
      Array.from({ length: 300 }, (_, index) => index + 1),
    );
    expect(await reader.waitForMessages(300)).toEqual(messages);
  });

  test('store a queue once when both receive it at the same time', async () => {
    const { team, owner, sender } = await openTeamChats();
    const duplicate = await openChat(peer, owner, team);
    const bodies = createBodies(40);
    for (const body of bodies) {
      duplicate.queueMessage(body, { clientId: sender.queueMessage(body) });
    }
    expect(await duplicate.waitForFrames('message:ack', 40)).toEqual(
      await sender.waitForFrames('message:ack', 40),
    );
    expect(getBodies((await getMessagePage(owner, team)).data)).toEqual(bodies);
  });

  test('deliver the messages and deletions that a dropped LISTEN connection missed', async () => {
    const { owner, sender, reader } = await openTeamChats();
    const { id } = await sender.sendMessage('Before');
    await reader.waitForMessages();

    await terminateListenConnections();
    await sender.sendMessage('During');
    await owner.delete(`/messages/${id}`);
    expect(await reader.waitForFrames('message:deleted')).toMatchObject([{ id }]);

    await sender.sendMessage('After');
    expect(getBodies(await reader.waitForMessages(3))).toEqual(['Before', 'During', 'After']);
  });
});

describe('a socket on the other server closes', () => {
  test.each([
    [
      'on removal',
      ({ owner, team, player }) => owner.delete(`/teams/${team.id}/members/${player.id}`),
    ],
    ['on leaving', ({ team, player }) => player.delete(`/teams/${team.id}/members/${player.id}`)],
    ['on sign-out', ({ player }) => player.delete('/auth/session')],
    ['on account deletion', ({ player }) => player.delete('/me')],
    ['on team deletion', ({ owner, team }) => owner.delete(`/teams/${team.id}`)],
  ])('%s', async (_name, revokeAccess) => {
    const chats = await openTeamChats();
    await chats.reader.sendMessage('Connected');
    expectStatus(await revokeAccess(chats), 204);
    expect(await chats.reader.closeCode).toBe(ACCESS_REVOKED_CLOSE_CODE);
  });

  test('on a removal that a dropped LISTEN connection missed', async () => {
    const { team, owner, player, reader } = await openTeamChats();
    await terminateListenConnections();
    await owner.delete(`/teams/${team.id}/members/${player.id}`);
    expect(await reader.closeCode).toBe(ACCESS_REVOKED_CLOSE_CODE);
  });
});

test("sign-out leaves the socket of the user's other session open", async () => {
  const { team, player, reader } = await openTeamChats();
  const otherSessionChat = await openChat(
    peer,
    expectStatus(await logIn(server, player), 200),
    team,
  );
  await player.delete('/auth/session');
  await reader.closeCode;
  expect((await otherSessionChat.sendMessage('Still here')).sequenceNumber).toBe(1);
});

test('a draft of a former member is not stored', async () => {
  const { team, owner, player } = await createTeamWithMembers(server);
  await owner.delete(`/teams/${team.id}/members/${player.id}`);
  const result = await storeMessage(server, player, team, 'Late');
  expect(result).toEqual({ inserted: [], stored: [undefined] });
});

describe('heartbeats', () => {
  test('carry the latest numbers', async () => {
    const { team, owner } = await createTeamWithMembers(server);
    const chat = await openChat(server, owner, team);
    await chat.sendMessage('Hello');
    vi.advanceTimersByTime(LIMITS.chatHeartbeatIntervalMs);
    expect(await chat.waitForFrames('heartbeat')).toEqual([
      { type: 'heartbeat', sequenceNumber: 1, deletionNumber: 0 },
    ]);
  });

  test('deliver a message whose commit was never published', async () => {
    const { team, owner } = await createTeamWithMembers(server);
    const chat = await openChat(server, owner, team);
    await chat.sendMessage('Announced');
    await storeMessage(server, owner, team, 'Unannounced');
    vi.advanceTimersByTime(LIMITS.chatHeartbeatIntervalMs);
    expect(getBodies(await chat.waitForMessages(2))).toEqual(['Announced', 'Unannounced']);
  });

  test('drop a socket that does not answer', async () => {
    const { team, owner } = await createTeamWithMembers(server);
    const chat = await openChat(server, owner, team, { autoPong: false });
    vi.advanceTimersByTime(2 * LIMITS.chatHeartbeatIntervalMs);
    expect(await chat.closeCode).toBe(1006);
  });
});

test('a socket that is not read is dropped instead of being buffered', async () => {
  const { team, owner, player } = await createTeamWithMembers(server);
  const isolatedServer = await server.startPeer();
  const sender = await openChat(isolatedServer, owner, team);
  const slowReader = await openChat(isolatedServer, player, team);
  slowReader.socket.pause();
  const { server: httpServer } = isolatedServer.app;
  const countConnections = promisify(httpServer.getConnections.bind(httpServer));

  // The operating system buffers several MiB before the server's own buffer starts to grow.
  const body = '語'.repeat(LIMITS.messageMaxLength);
  let sentCount = 0;
  while ((await countConnections()) === 2 && sentCount < 4000) {
    for (let index = 0; index < 100; index += 1) sender.queueMessage(body);
    sentCount += 100;
    await sender.waitForMessages(sentCount);
  }
  expect(await countConnections()).toBe(1);
  expect(sender.socket.readyState).toBe(sender.socket.OPEN);
});
