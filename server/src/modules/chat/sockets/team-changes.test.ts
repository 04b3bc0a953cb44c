import { expect, test } from 'vitest';

import { addPlayer, createTeamWithMembers } from '../../../../test/builders.js';
import { createEvent } from '../../../../test/calendar-builders.js';
import { openChat } from '../../../../test/chat-socket.js';
import { createDrawing, shareItem } from '../../../../test/item-builders.js';
import { setUpTestServer } from '../../../../test/test-server.js';

const server = setUpTestServer();

test.each([
  ['a join', ({ team }) => addPlayer(server, team)],
  ['a new event', ({ team, owner }) => createEvent(owner, team)],
  ['a new share', async ({ team, owner }) => shareItem(owner, await createDrawing(owner), team)],
  ['a new team name', ({ team, owner }) => owner.patch(`/teams/${team.id}`, { name: 'Wolves' })],
  [
    'a jersey number',
    ({ team, owner, staff }) =>
      owner.patch(`/teams/${team.id}/members/${staff.id}`, { jerseyNumber: 7 }),
  ],
  [
    'a transfer',
    ({ team, owner, staff }) => owner.post(`/teams/${team.id}/transfer`, { userId: staff.id }),
  ],
  ['a removal', ({ team, owner, staff }) => owner.delete(`/teams/${team.id}/members/${staff.id}`)],
  ["a member's new name", ({ staff }) => staff.patch('/me', { displayName: 'Robin' })],
  ['a deleted account', ({ staff }) => staff.delete('/me')],
])('%s reaches an open socket as team:changed', async (_name, applyChange) => {
  const members = await createTeamWithMembers(server);
  const chat = await openChat(server, members.player, members.team);
  // Lets the signals of the joins above arrive first.
  await chat.sendMessage('Hello');
  const earlierCount = chat.listFrames('team:changed').length;

  await applyChange(members);

  const frames = await chat.waitForFrames('team:changed', earlierCount + 1);
  expect(frames.at(-1)).toEqual({ type: 'team:changed' });
});

test('a removed share reaches an open socket as team:changed', async () => {
  const { team, owner, player } = await createTeamWithMembers(server);
  const share = await shareItem(owner, await createDrawing(owner), team);
  const chat = await openChat(server, player, team);
  // Lets the signal of the share above arrive first.
  await chat.sendMessage('Hello');
  const earlierCount = chat.listFrames('team:changed').length;

  await owner.delete(`/shares/${share.id}`);

  const frames = await chat.waitForFrames('team:changed', earlierCount + 1);
  expect(frames.at(-1)).toEqual({ type: 'team:changed' });
});
