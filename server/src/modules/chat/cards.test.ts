import { expect, test } from 'vitest';

import { createTeamWithMembers } from '../../../test/builders.js';
import { getMessagePage, openChat } from '../../../test/chat-socket.js';
import { expectStatus } from '../../../test/client.js';
import { createDrawing } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

/** The staff coach posts a card of their private drill. */
async function postCard() {
  const members = await createTeamWithMembers(server);
  const drill = await createDrawing(members.staff, { title: 'Rondo' });
  const itemRef = { itemType: drill.itemType, itemId: drill.id };
  await (await openChat(server, members.staff, members.team)).sendMessage('', { itemRef });
  return { ...members, itemRef };
}

test('a card gives a reader neither the title nor the item', async () => {
  const { team, player, itemRef } = await postCard();
  expect(JSON.stringify(await getMessagePage(player, team))).not.toContain('Rondo');
  expectStatus(await player.get(`/items/${itemRef.itemId}`), 403);
});

test("a departed coach's card points at the team's copy", async () => {
  const { team, owner, staff, player, itemRef } = await postCard();
  await staff.post('/shares', { ...itemRef, teamId: team.id, audience: 'team' });
  await owner.delete(`/teams/${team.id}/members/${staff.id}`);

  const [message] = (await getMessagePage(player, team)).data;
  const copy = expectStatus(await player.get(`/items/${message.itemRef.itemId}`), 200);
  expect(copy).toMatchObject({ title: 'Rondo', ownerId: owner.id });
});
