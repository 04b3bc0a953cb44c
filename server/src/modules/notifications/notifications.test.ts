import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import Fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  addPlayer,
  createCoach,
  createPlayer,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { openChat, postMessages, storeMessage } from '../../../test/chat-socket.js';
import { expectStatus, getJson } from '../../../test/client.js';
import { createDrawing, shareItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { sendPushJob } from './push-job.js';
import { sendToRelay } from './relay.js';

let requests = [];
let respondToRequest;

// A stand-in for gorush.
const relay = Fastify().post('/api/push', (request, reply) => {
  requests.push(request.body.notifications);
  return respondToRequest(request.body.notifications, reply);
});

const server = setUpTestServer(async () => ({
  PUSH_RELAY_URL: await relay.listen({ host: '127.0.0.1', port: 0 }),
  IOS_APP_IDS: 'TEAM123456.app.example.drillside',
}));

beforeEach(() => {
  respondToRequest = () => ({ counts: 1, logs: [], success: 'ok' });
});

afterAll(() => relay.close());

async function registerToken(user, token, platform = 'android') {
  expectStatus(await user.put('/me/push-token', { token, platform }), 204);
}

/** Each member's token is their role. The notifications of their joins are already sent. */
async function createRegisteredTeam() {
  const members = await createTeamWithMembers(server);
  await server.runJobs();
  for (const role of ['owner', 'staff', 'player']) await registerToken(members[role], role);
  requests = [];
  return members;
}

async function listSentEntries() {
  await server.runJobs();
  return requests.flat();
}

async function listNotifiedTokens() {
  return (await listSentEntries()).flatMap((entry) => entry.tokens).sort();
}

/** Runs the job that a socket enqueues after a commit, once the test has changed the recipients. */
async function runMessageJob(team, lastSequenceNumber = 1) {
  const trigger = { teamId: team.id, firstSequenceNumber: 1, lastSequenceNumber };
  await sendPushJob.runJob(server.app, { subject: 'message', ...trigger });
  return requests.flat();
}

describe('messages', () => {
  async function storeMessages(author, team, bodies) {
    const rows = [];
    for (const body of bodies)
      rows.push(...(await storeMessage(server, author, team, body)).inserted);
    return rows;
  }

  test("notify the other members in gorush's format", async () => {
    const { team, owner, player } = await createRegisteredTeam();
    await registerToken(player, 'player', 'ios');
    await (await openChat(server, owner, team)).sendMessage('Bring water');

    await expect.poll(listNotifiedTokens).toEqual(['player', 'staff']);
    expect(requests.flat()).toContainEqual({
      notif_id: expect.any(String),
      tokens: ['player'],
      platform: 1,
      topic: 'app.example.drillside',
      sound: 'default',
      title: team.name,
      message: `${owner.displayName}: Bring water`,
      data: { subject: 'message', teamId: team.id },
    });
  });

  test.each([
    [
      'muted the team',
      ({ team, player }) =>
        player.put(`/teams/${team.id}/notification-settings`, { isMuted: true }),
    ],
    [
      'has read it',
      ({ team, player }) => player.put(`/teams/${team.id}/read-cursor`, { sequenceNumber: 1 }),
    ],
    ['signed out', ({ player }) => player.delete('/auth/session')],
    [
      'was removed',
      ({ team, owner, player }) => owner.delete(`/teams/${team.id}/members/${player.id}`),
    ],
    ['blocked the author', ({ owner, player }) => player.put(`/me/blocks/${owner.id}`)],
    [
      'gave their phone to another user',
      async () => registerToken(await createPlayer(server), 'player'),
    ],
  ])('do not notify a member who %s', async (_name, applyChange) => {
    const members = await createRegisteredTeam();
    await storeMessages(members.owner, members.team, ['Hello']);
    await applyChange(members);
    expect(await runMessageJob(members.team)).toMatchObject([{ tokens: ['staff'] }]);
  });

  test('a burst notifies once, with the newest message that still exists, shortened', async () => {
    const { team, owner } = await createRegisteredTeam();
    const rows = await storeMessages(owner, team, ['First', 'x'.repeat(4000), 'Deleted']);
    await owner.delete(`/messages/${rows[2].id}`);
    const message = expect.stringMatching(/: x{200,240}…$/);
    expect(await runMessageJob(team, 3)).toMatchObject([{ message }, { message }]);
  });
});

describe('shared items', () => {
  async function createDrillSharer(owner, team) {
    const drill = await createDrawing(owner);
    return (audience) => shareItem(owner, drill, team, audience);
  }

  test.each([
    ['team', ['player', 'staff']],
    ['staff', ['staff']],
  ])('a share with %s notifies %j, and repeating it nobody', async (audience, expectedTokens) => {
    const { team, owner } = await createRegisteredTeam();
    const shareDrill = await createDrillSharer(owner, team);
    await shareDrill(audience);
    await shareDrill(audience);
    expect(await listNotifiedTokens()).toEqual(expectedTokens);
  });

  test('a share that is narrowed before the job runs does not reach players', async () => {
    const { team, owner } = await createRegisteredTeam();
    const shareDrill = await createDrillSharer(owner, team);
    await shareDrill('team');
    await shareDrill('staff');
    expect(await listNotifiedTokens()).toEqual(['staff']);
  });
});

test('a cancelled event notifies the other members, however distant it is', async () => {
  const { team, owner } = await createRegisteredTeam();
  const startsAt = addDays(new Date(), 30);
  const body = { title: 'Final', type: 'game', startsAt, endsAt: addHours(startsAt, 2) };
  const event = expectStatus(await owner.post(`/teams/${team.id}/events`, body), 201);
  await owner.put(`/events/${event.id}`, { ...body, isCancelled: true });
  expect(await listNotifiedTokens()).toEqual(['player', 'staff']);
  expect(requests[0][0].data).toEqual({ subject: 'event', teamId: team.id, eventId: event.id });
});

test('a join notifies the coaches', async () => {
  const { team } = await createRegisteredTeam();
  await addPlayer(server, team, 'Robin');
  expect(await listNotifiedTokens()).toEqual(['owner', 'staff']);
  expect(requests[0][0].message).toBe('Robin joined the team');
});

test('a join request notifies the coaches', async () => {
  const { team, owner } = await createRegisteredTeam();
  await owner.patch(`/teams/${team.id}`, { requiresApproval: true });
  await (await createPlayer(server, 'Robin')).post('/teams/join', { code: team.inviteCode });
  const message = 'Robin asked to join the team';
  expect(await listSentEntries()).toMatchObject([{ message }, { message }]);
});

describe('the relay', () => {
  function sendNotifications(notificationCount) {
    const device = { sessionId: randomUUID(), token: 'token', platform: 'android' };
    const notifications = Array(notificationCount).fill({
      device,
      title: 'Team',
      message: 'Hello',
      data: { subject: 'join', teamId: randomUUID() },
    });
    return sendToRelay(server.app, server.config.PUSH_RELAY_URL, notifications);
  }

  test('gets at most 100 entries a request', async () => {
    requests = [];
    await sendNotifications(150);
    expect(requests.map((entries) => entries.length)).toEqual([100, 50]);
  });

  test('fails the job with an error status, so that it is retried', async () => {
    respondToRequest = (_entries, reply) => reply.code(503).send();
    await expect(sendNotifications(1)).rejects.toThrow('status 503');
  });

  test('removes a token that it reports as unregistered, and no other', async () => {
    const { team } = await createRegisteredTeam();
    respondToRequest = (entries) => ({
      logs: entries.map(({ notif_id, tokens }) => ({
        notif_id,
        error: tokens[0] === 'staff' ? 'Unregistered' : 'TooManyRequests',
      })),
    });
    await addPlayer(server, team);
    await server.runJobs();
    requests = [];
    await addPlayer(server, team);
    expect(await listNotifiedTokens()).toEqual(['owner']);
  });
});

test('a reported message notifies the coaches other than its author', async () => {
  const { team, staff, player } = await createRegisteredTeam();
  const [{ id: targetId }] = await postMessages(server, staff, team, ['Rude']);

  await player.post('/reports', { targetType: 'message', targetId, reason: 'harassment' });

  const entries = (await listSentEntries()).filter(({ message }) => message.includes('reported'));
  expect(entries.flatMap(({ tokens }) => tokens)).toEqual(['owner']);
});

describe('settings', () => {
  test('a team can be muted and unmuted', async () => {
    const { team, player } = await createTeamWithMembers(server);
    const url = `/teams/${team.id}/notification-settings`;
    for (const isMuted of [true, true, false]) {
      expectStatus(await player.put(url, { isMuted }), 200);
      expect(await getJson(player, url)).toEqual({ isMuted });
    }
  });

  test('an outsider cannot mute a team', async () => {
    const { team } = await createTeamWithMembers(server);
    const url = `/teams/${team.id}/notification-settings`;
    expectStatus(await (await createCoach(server)).put(url, { isMuted: true }), 403);
  });
});
