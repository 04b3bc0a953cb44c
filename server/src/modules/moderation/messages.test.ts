import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import {
  ACCESS_REVOKED_CLOSE_CODE,
  getBodies,
  getMessagePage,
  openChat,
  postMessages,
} from '../../../test/chat-socket.js';
import { expectStatus } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { runOperatorCommand } from './operator/commands.js';

const server = setUpTestServer();

function reportMessage(user, id) {
  return user.post('/reports', { targetType: 'message', targetId: id, reason: 'harassment' });
}

async function createReportedMessage() {
  const members = await createTeamWithMembers(server);
  const [{ id: messageId }] = await postMessages(server, members.staff, members.team, ['Rude']);
  const report = expectStatus(await reportMessage(members.player, messageId), 201);
  return { ...members, messageId, report };
}

describe('a reported message', () => {
  test("is flagged to the team's coaches until the report is dismissed", async () => {
    const { team, owner, report } = await createReportedMessage();
    expect((await getMessagePage(owner, team)).data).toMatchObject([
      { body: 'Rude', isReported: true },
    ]);

    await runOperatorCommand(server, ['dismiss', report.id]);

    expect((await getMessagePage(owner, team)).data).toMatchObject([{ isReported: false }]);
  });

  test('is named in the catch-up of a coach, and not in that of a player', async () => {
    const { team, owner, player, messageId } = await createReportedMessage();
    await createReportedMessage();
    expect((await getMessagePage(owner, team, 'after=1')).reportedIds).toEqual([messageId]);
    expect((await getMessagePage(player, team, 'after=1')).reportedIds).toEqual([]);
  });

  test("is announced on the coaches' sockets only, as is the report's withdrawal", async () => {
    const { team, owner, staff, player } = await createTeamWithMembers(server);
    const [{ id }] = await postMessages(server, staff, team, ['Rude']);
    const [coachChat, playerChat] = await Promise.all(
      [owner, player].map((user) => openChat(server, user, team)),
    );

    const report = expectStatus(await reportMessage(player, id), 201);
    await coachChat.waitForFrames('reports:changed');
    await player.delete(`/reports/${report.id}`);
    await coachChat.waitForFrames('reports:changed', 2);

    // The acknowledgement follows every frame that was sent before it.
    await playerChat.sendMessage('Sorry');
    expect(playerChat.listFrames('reports:changed')).toEqual([]);
  });

  test('stays visible to a coach who has blocked its author, unlike their other messages', async () => {
    const { team, owner, staff } = await createReportedMessage();
    await postMessages(server, staff, team, ['Not reported']);

    await owner.put(`/me/blocks/${staff.id}`);

    expect((await getMessagePage(owner, team)).data).toMatchObject([
      { body: 'Rude', isReported: true },
    ]);
  });

  test('reaches the operator although its author deletes it', async () => {
    const { staff, messageId } = await createReportedMessage();

    expectStatus(await staff.delete(`/messages/${messageId}`), 204);

    expect(JSON.parse(await runOperatorCommand(server, ['reports']))).toContainEqual(
      expect.objectContaining({ messageId, authorId: staff.id, excerpt: 'Rude' }),
    );
  });

  test('is erased for everyone by take-down-message', async () => {
    const { team, owner, messageId } = await createReportedMessage();

    await runOperatorCommand(server, ['take-down-message', messageId]);

    expect(getBodies((await getMessagePage(owner, team)).data)).not.toContain('Rude');
  });

  test('has its report closed by take-down-message', async () => {
    const { messageId } = await createReportedMessage();

    await runOperatorCommand(server, ['take-down-message', messageId]);

    expect(await runOperatorCommand(server, ['reports'])).not.toContain(messageId);
  });
});

test('refuses a report from outside the team', async () => {
  const { messageId } = await createReportedMessage();

  expectStatus(await reportMessage(await createCoach(server), messageId), 403);
});

test("hides a blocked user's messages from a player, also the reported ones", async () => {
  const { team, owner, staff, player } = await createTeamWithMembers(server);
  const [{ id }] = await postMessages(server, staff, team, ['Rude']);
  await reportMessage(owner, id);

  await player.put(`/me/blocks/${staff.id}`);

  expect(getBodies((await getMessagePage(player, team)).data)).not.toContain('Rude');
});

test('gives 404 for a report of an unknown message', async () => {
  expectStatus(await reportMessage(await createCoach(server), randomUUID()), 404);
});

test("closes a suspended user's chat socket", async () => {
  const { team, staff } = await createTeamWithMembers(server);
  const chat = await openChat(server, staff, team);
  // Otherwise the access check that follows the handshake could close the socket instead.
  await chat.sendMessage('Hello');

  await runOperatorCommand(server, ['suspend', staff.id]);

  expect(await chat.closeCode).toBe(ACCESS_REVOKED_CLOSE_CODE);
});
