import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTeamWithMembers } from '../../../test/builders.js';
import { getBodies, getMessagePage, openChat } from '../../../test/chat-socket.js';
import { expectStatus } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
const NOW = new Date('2024-03-04T12:00:00Z');
/** 6:00 PM on Tuesday in the team's time zone. */
const TOMORROW = new Date('2024-03-05T23:00:00Z');

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW });
});

afterEach(() => {
  vi.useRealTimers();
});

function createTimes(startsAt) {
  return { startsAt: startsAt.toISOString(), endsAt: addHours(startsAt, 1).toISOString() };
}

async function createPractice(startsAt = TOMORROW, recurrence?) {
  const { team, owner, player } = await createTeamWithMembers(server, {
    timeZone: 'America/Toronto',
  });
  const body = { title: 'Practice', type: 'practice', ...createTimes(startsAt) };
  const event = expectStatus(
    await owner.post(`/teams/${team.id}/events`, { ...body, recurrence }),
    201,
  );
  return {
    team,
    player,
    updateEvent: async (changes, scope = 'this') =>
      expectStatus(
        await owner.put(`/events/${event.id}?scope=${scope}`, { ...body, ...changes }),
        200,
      ),
    deleteEvent: async () => expectStatus(await owner.delete(`/events/${event.id}`), 204),
    listNotices: async () => getBodies((await getMessagePage(player, team)).data),
  };
}

test('a cancellation reaches an open socket as a notice', async () => {
  const { team, player, updateEvent } = await createPractice();
  const chat = await openChat(server, player, team);
  await updateEvent({ isCancelled: true });
  expect(await chat.waitForMessages()).toMatchObject([
    { kind: 'notice', body: 'Practice on Tue 5 Mar at 6:00 PM is cancelled.' },
  ]);
});

test.each([
  [createTimes(addHours(TOMORROW, 1)), 'has moved to 7:00 PM.'],
  [createTimes(addDays(TOMORROW, 2)), 'has moved to Thu 7 Mar at 6:00 PM.'],
  [{ endsAt: addHours(TOMORROW, 2).toISOString() }, 'now runs until 8:00 PM.'],
  [{ location: 'North field' }, 'is now at North field.'],
])("describes %j in the team's time zone", async (changes, expectedEnding) => {
  const { updateEvent, listNotices } = await createPractice();
  await updateEvent(changes);
  expect(await listNotices()).toEqual([`Practice on Tue 5 Mar at 6:00 PM ${expectedEnding}`]);
});

test('deleting an event counts as cancelling it', async () => {
  const { deleteEvent, listNotices } = await createPractice();
  await deleteEvent();
  expect(await listNotices()).toEqual([expect.stringContaining('is cancelled')]);
});

test('restoring a cancelled event posts a notice', async () => {
  const { updateEvent, listNotices } = await createPractice();
  await updateEvent({ isCancelled: true });
  await updateEvent({ isCancelled: false });
  expect((await listNotices())[1]).toContain('is back on');
});

test('an edit of a series posts one notice', async () => {
  const recurrence = { weekdays: [2, 4], until: '2024-03-14' };
  const { updateEvent, listNotices } = await createPractice(TOMORROW, recurrence);
  await updateEvent(createTimes(addHours(TOMORROW, 1)), 'following');
  expect(await listNotices()).toEqual([expect.stringContaining('the 3 after it')]);
});

test('moving a distant event into the next 7 days posts a notice', async () => {
  const { updateEvent, listNotices } = await createPractice(addDays(TOMORROW, 20));
  await updateEvent(createTimes(TOMORROW));
  expect(await listNotices()).toHaveLength(1);
});

test.each([
  ['a distant event', addDays(TOMORROW, 8), { isCancelled: true }],
  ['a past event', addDays(TOMORROW, -3), { isCancelled: true }],
  ['a change of notes', TOMORROW, { notes: 'Bring water' }],
])('%s posts no notice', async (_name, startsAt, changes) => {
  const { updateEvent, listNotices } = await createPractice(startsAt);
  await updateEvent(changes);
  expect(await listNotices()).toEqual([]);
});
