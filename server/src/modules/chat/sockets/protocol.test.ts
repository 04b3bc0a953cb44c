import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../../test/builders.js';
import {
  createBodies,
  createSocket,
  getBodies,
  getMessagePage,
  openChat,
} from '../../../../test/chat-socket.js';
import { setUpTestServer } from '../../../../test/test-server.js';
import { serverFrameSchema } from '../schemas.js';

const server = setUpTestServer({ LOG_LEVEL: 'fatal' });

async function openTeamChats() {
  const { team, owner, player } = await createTeamWithMembers(server);
  const sender = await openChat(server, owner, team);
  const reader = await openChat(server, player, team);
  return { team, owner, player, sender, reader };
}

describe('handshake', () => {
  async function getHandshakeError(teamId, token?) {
    const [error] = await once(createSocket(await server.listen(), teamId, token), 'error');
    return error.message;
  }

  test('selects the bearer subprotocol and not the token', async () => {
    const { sender } = await openTeamChats();
    expect(sender.socket.protocol).toBe('bearer');
  });

  test.each([undefined, 'unknown-token'])('refuses the token %s with 401', async (token) => {
    expect(await getHandshakeError(randomUUID(), token)).toContain('401');
  });

  test('refuses an outsider with 403', async () => {
    const { team } = await createTeamWithMembers(server);
    expect(await getHandshakeError(team.id, (await createCoach(server)).token)).toContain('403');
  });

  test('refuses a malformed team id with 400', async () => {
    expect(await getHandshakeError('red', (await createCoach(server)).token)).toContain('400');
  });
});

describe('sending', () => {
  test('acknowledges a message and delivers it to the team as history shows it', async () => {
    const { team, owner, player, sender, reader } = await openTeamChats();
    const itemRef = { itemType: 'plan', itemId: randomUUID() };
    const { type: _type, ...ack } = await sender.sendMessage(' Bring both kits 🟥 ', { itemRef });

    const [frame] = await reader.waitForFrames('message:new');
    expect(serverFrameSchema.parse(frame)).toEqual(frame);
    expect(frame.message).toMatchObject({
      ...ack,
      sequenceNumber: 1,
      authorId: owner.id,
      authorName: owner.displayName,
      body: 'Bring both kits 🟥',
      itemRef,
    });
    expect((await getMessagePage(player, team)).data).toEqual([frame.message]);
  });

  test('delivers nothing to another team', async () => {
    const [first, second] = [await openTeamChats(), await openTeamChats()];
    await first.sender.sendMessage('First team');
    await second.sender.sendMessage('Second team');
    expect(getBodies(await second.reader.waitForMessages())).toEqual(['Second team']);
  });

  test('answers a resend with the first acknowledgement and stores nothing', async () => {
    const { sender, reader } = await openTeamChats();
    const ack = await sender.sendMessage('Once');
    expect(await sender.sendMessage('Twice', { clientId: ack.clientId })).toEqual(ack);
    await sender.sendMessage('Next');
    expect(getBodies(await reader.waitForMessages(2))).toEqual(['Once', 'Next']);
  });

  test('stores a message once when one batch contains it twice', async () => {
    const { team, owner, sender } = await openTeamChats();
    sender.queueMessage('First');
    sender.queueMessage('Second', { clientId: sender.queueMessage('Second') });
    const acks = await sender.waitForFrames('message:ack', 3);
    expect(acks.map((ack) => ack.sequenceNumber)).toEqual([1, 2, 2]);
    expect((await getMessagePage(owner, team)).latestSequenceNumber).toBe(2);
  });

  test('stores the messages of two authors that have the same clientId', async () => {
    const { sender, reader } = await openTeamChats();
    const { clientId } = await sender.sendMessage('Coach');
    expect((await reader.sendMessage('Player', { clientId })).sequenceNumber).toBe(2);
  });

  test('50 queued messages arrive once each and in order across a dropped socket', async () => {
    const { team, owner, sender, reader } = await openTeamChats();
    const bodies = createBodies(50);
    const clientIds = bodies.map(() => randomUUID());
    const queueFirstMessages = (chat, messageCount) =>
      clientIds
        .slice(0, messageCount)
        .forEach((clientId, index) => chat.queueMessage(bodies[index], { clientId }));

    queueFirstMessages(sender, 30);
    await sender.waitForFrames('message:ack');
    sender.socket.terminate();
    const reconnectedChat = await openChat(server, owner, team);
    queueFirstMessages(reconnectedChat, 50);

    await reconnectedChat.waitForFrames('message:ack', 50);
    expect(getBodies(await reader.waitForMessages(50))).toEqual(bodies);
    expect((await getMessagePage(owner, team)).latestSequenceNumber).toBe(50);
  });

  test('delivers a burst over the rate limit completely and in order', async () => {
    const { sender, reader } = await openTeamChats();
    const bodies = createBodies(server.config.CHAT_MESSAGES_PER_MINUTE + 6);
    for (const body of bodies) sender.queueMessage(body);
    expect(getBodies(await reader.waitForMessages(bodies.length))).toEqual(bodies);
  });

  test('closes the socket when a write fails, so that no later message is stored first', async () => {
    const { team, owner, sender } = await openTeamChats();
    await server.database.execute(sql`alter table messages add check (body <> 'Unstorable')`);
    sender.queueMessage('Unstorable');
    sender.queueMessage('Later');
    expect(await sender.closeCode).toBe(1013);
    expect((await getMessagePage(owner, team)).latestSequenceNumber).toBe(0);
  });

  test('stores text with a NUL character and a lone surrogate', async () => {
    const { sender, reader } = await openTeamChats();
    await sender.sendMessage('a\0b\ud800');
    expect(getBodies(await reader.waitForMessages())).toEqual(['ab\ufffd']);
  });
});

describe('invalid frames', () => {
  test.each([
    ['a blank body', { body: '  ' }, 'validation_failed'],
    ['a body over the limit', { body: 'x'.repeat(4001) }, 'message_too_long'],
    ['a client id that is no UUID', { clientId: 'one' }, 'validation_failed'],
    ['an unknown item type', { itemRef: { itemType: 'map' } }, 'validation_failed'],
  ])('refuses %s by its client id', async (_name, fields, code) => {
    const { sender } = await openTeamChats();
    const clientId = sender.queueMessage('Hello', fields);
    expect(await sender.waitForFrames('message:error')).toMatchObject([{ clientId, code }]);
  });

  test('a malformed frame closes no socket', async () => {
    const { sender, reader } = await openTeamChats();
    const frames = ['{', 'null', '[]', '{"type":"dance"}', Buffer.from([0xff, 0])];
    for (const frame of frames) sender.socket.send(frame);
    await sender.sendMessage('Still here');
    expect(sender.listFrames('message:error')).toHaveLength(frames.length);
    expect(getBodies(await reader.waitForMessages())).toEqual(['Still here']);
  });

  test('an oversized frame closes only its own socket', async () => {
    const { sender, reader } = await openTeamChats();
    sender.queueMessage('x'.repeat(100_000));
    expect(await sender.closeCode).toBe(1009);
    expect((await reader.sendMessage('Still here')).sequenceNumber).toBe(1);
  });
});
