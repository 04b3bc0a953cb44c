import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addPlayer, createCoach, createTeamWithMembers } from '../../../test/builders.js';
import {
  createBodies,
  getBodies,
  getMessagePage,
  openChat,
  postMessages,
} from '../../../test/chat-socket.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { createDrawing } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

/** A team whose staff coach has written `messageCount` messages. */
async function createTeamWithMessages(messageCount) {
  const members = await createTeamWithMembers(server);
  const acks = await postMessages(server, members.staff, members.team, createBodies(messageCount));
  return { ...members, messageIds: acks.map((ack) => ack.id) };
}

/** A team whose owner has written 10,000 messages. */
async function createTeamWithLongThread() {
  const members = await createTeamWithMembers(server);
  const { team, owner } = members;
  await server.database.execute(sql`
    with thread as (insert into chat_threads values (${team.id}, 10000))
    insert into messages (team_id, sequence_number, client_id, author_id, body)
    select ${team.id}, n, gen_random_uuid(), ${owner.id}, 'Hello' from generate_series(1, 10000) n`);
  return members;
}

async function getUnreadCount(user, team) {
  return (await getJson(user, `/teams/${team.id}/hub`)).unreadCount;
}

function listSequenceNumbers(page) {
  return page.data.map((message) => message.sequenceNumber);
}

describe('history', () => {
  test.each([
    ['limit=2', [4, 5], [2, 3]],
    ['limit=2&before=4', [2, 3], [1]],
    ['limit=2&after=1', [2, 3], [4, 5]],
  ])('pages with %s', async (query, firstNumbers, secondNumbers) => {
    const { team, player } = await createTeamWithMessages(5);
    const first = await getMessagePage(player, team, query);
    const second = await getMessagePage(player, team, `${query}&cursor=${first.nextCursor}`);
    expect([listSequenceNumbers(first), listSequenceNumbers(second)]).toEqual([
      firstNumbers,
      secondNumbers,
    ]);
  });

  test('a thread of 10,000 messages returns only its newest page', async () => {
    const { team, player } = await createTeamWithLongThread();
    const sequenceNumbers = listSequenceNumbers(await getMessagePage(player, team));
    expect([sequenceNumbers.length, sequenceNumbers.at(-1)]).toEqual([50, 10_000]);
  });

  test.each(['after=1&before=3', 'after=-1', 'before=99999999999', 'cursor=x'])(
    'refuses %s',
    async (query) => {
      const { team, player } = await createTeamWithMembers(server);
      expectStatus(await player.get(`/teams/${team.id}/messages?${query}`), 400);
    },
  );

  test('refuses an outsider', async () => {
    const { team } = await createTeamWithMembers(server);
    const outsider = await createCoach(server);
    expectStatus(await outsider.get(`/teams/${team.id}/messages`), 403);
    expectStatus(await outsider.put(`/teams/${team.id}/read-cursor`, { sequenceNumber: 0 }), 403);
  });

  test('keeps the messages of a deleted account, without an author', async () => {
    const { team, staff, player } = await createTeamWithMessages(1);
    expectStatus(await staff.delete('/me'), 204);
    expect((await getMessagePage(player, team)).data).toMatchObject([
      { authorId: null, authorName: 'Deleted user', body: 'Message 1' },
    ]);
  });
});

describe('deleting', () => {
  test("a coach clears a member's message and its row stays", async () => {
    const { team, staff, player } = await createTeamWithMembers(server);
    const chat = await openChat(server, player, team);
    const itemRef = { itemType: 'plan', itemId: randomUUID() };
    const { id } = await chat.sendMessage('Oops', { itemRef });
    expectStatus(await staff.delete(`/messages/${id}`), 204);

    expect(await chat.waitForFrames('message:deleted')).toMatchObject([{ id, deletionNumber: 1 }]);
    expect((await getMessagePage(player, team)).data).toMatchObject([
      { id, sequenceNumber: 1, body: '', itemRef: null, isDeleted: true },
    ]);
  });

  test('a player deletes their own message, idempotently', async () => {
    const { team, player } = await createTeamWithMembers(server);
    const [{ id }] = await postMessages(server, player, team, ['Oops']);
    expectStatus(await player.delete(`/messages/${id}`), 204);
    expectStatus(await player.delete(`/messages/${id}`), 204);
    expect((await getMessagePage(player, team)).latestDeletionNumber).toBe(1);
  });

  test("a player cannot delete another member's message", async () => {
    const { player, messageIds } = await createTeamWithMessages(1);
    expectProblem(await player.delete(`/messages/${messageIds[0]}`), 403, 'team_coach_required');
  });

  test('an unknown message gives 404', async () => {
    expectStatus(await (await createCoach(server)).delete(`/messages/${randomUUID()}`), 404);
  });

  test('a catch-up names the earlier messages that were deleted since the last one', async () => {
    const { team, staff, player, messageIds } = await createTeamWithMessages(3);
    for (const id of messageIds) await staff.delete(`/messages/${id}`);
    const page = await getMessagePage(player, team, 'after=2&afterDeletion=1');
    expect(page.deletedIds).toEqual([messageIds[1]]);
  });
});

describe('unread counts', () => {
  test('follow the read cursor, on the hub and in the team list', async () => {
    const { team, player } = await createTeamWithMessages(3);
    expectStatus(await player.put(`/teams/${team.id}/read-cursor`, { sequenceNumber: 1 }), 204);
    expect(await getUnreadCount(player, team)).toBe(2);
    expect((await getJson(player, '/teams')).data[0].unreadCount).toBe(2);
  });

  test('are capped at 999', async () => {
    const { team, player } = await createTeamWithLongThread();
    expect(await getUnreadCount(player, team)).toBe(999);
  });

  test('leave out own and deleted messages', async () => {
    const { team, staff, player, messageIds } = await createTeamWithMessages(2);
    await staff.delete(`/messages/${messageIds[0]}`);
    expect([await getUnreadCount(staff, team), await getUnreadCount(player, team)]).toEqual([0, 1]);
  });

  test('leave out what was written before the member joined', async () => {
    const { team } = await createTeamWithMessages(2);
    expect(await getUnreadCount(await addPlayer(server, team), team)).toBe(0);
  });

  test('the cursor moves neither past the end nor back', async () => {
    const { team, player } = await createTeamWithMessages(2);
    await player.put(`/teams/${team.id}/read-cursor`, { sequenceNumber: 50 });
    await player.put(`/teams/${team.id}/read-cursor`, { sequenceNumber: 1 });
    expect((await getMessagePage(player, team)).readSequenceNumber).toBe(2);
  });
});

describe('blocks and reports', () => {
  test("a blocked author is absent from the blocker's history and unread count", async () => {
    const { team, staff, player } = await createTeamWithMessages(1);
    expectStatus(await player.put(`/me/blocks/${staff.id}`), 204);
    expect(await getMessagePage(player, team)).toMatchObject({ data: [], latestSequenceNumber: 1 });
    expect(await getUnreadCount(player, team)).toBe(0);
  });

  test("a blocked author is not delivered to the blocker's socket on any server", async () => {
    const { team, owner, staff, player } = await createTeamWithMembers(server);
    expectStatus(await player.put(`/me/blocks/${staff.id}`), 204);
    const peer = await server.startPeer();
    const readers = [await openChat(server, player, team), await openChat(peer, player, team)];
    await postMessages(server, staff, team, ['Blocked']);
    await postMessages(server, owner, team, ['Visible']);
    for (const reader of readers) {
      expect(getBodies(await reader.waitForMessages())).toEqual(['Visible']);
    }
  });

  test('a reported message is hidden from its reporter and flagged only to coaches', async () => {
    const { team, owner, player, messageIds } = await createTeamWithMessages(1);
    const otherPlayer = await addPlayer(server, team);
    const report = { targetType: 'message', targetId: messageIds[0], reason: 'spam' };
    expectStatus(await player.post('/reports', report), 201);
    expect((await getMessagePage(player, team)).data).toEqual([]);
    expect((await getMessagePage(owner, team)).data).toMatchObject([{ isReported: true }]);
    expect((await getMessagePage(otherPlayer, team)).data).toMatchObject([{ isReported: false }]);
  });
});

test('a card gives a reader neither the title nor the item', async () => {
  const { team, staff, player } = await createTeamWithMembers(server);
  const drill = await createDrawing(staff, { title: 'Rondo' });
  const itemRef = { itemType: drill.itemType, itemId: drill.id };
  await (await openChat(server, staff, team)).sendMessage('', { itemRef });
  expect(JSON.stringify(await getMessagePage(player, team))).not.toContain('Rondo');
  expectStatus(await player.get(`/items/${itemRef.itemId}`), 403);
});
