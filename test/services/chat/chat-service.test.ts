import AsyncStorage from '@react-native-async-storage/async-storage';

import { LIMITS } from '@/contracts/limits.gen';
import { getDeliveryStatus } from '@/domain/chat/outgoing-message';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import { createPlannedEventsQuery } from '@/services/plans/planned-events';
import { teamKeys } from '@/services/teams/team-keys';

import { createFakeApi } from '../../fakes/fake-api';
import { addTeam } from '../../fakes/routes/teams';
import { buildUser } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { startTestApp } from '../../support/test-app';

const MAX_RETRY_DELAY_MS = 8000;
const teammate = buildUser({ displayName: 'Robin' });

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

/** Runs every promise callback, and the timers that expire. */
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const createBodies = (messageCount) =>
  Array.from({ length: messageCount }, (_, index) => `Message ${index + 1}`);

async function connectApp(options, team) {
  const app = await startTestApp(options);
  const { chat } = app.services;
  const teamChat = chat.getTeamChat(team.id);
  chat.setTeams([team.id]);
  await advanceTime();
  return {
    ...app,
    team,
    teamChat,
    server: app.api.state.chat,
    sendMessage: (body) => teamChat.sendMessage({ body, itemRef: null }),
    listBodies: () => teamChat.thread.getThread()?.messages.map(({ body }) => body),
    listStatuses: () => chat.outbox.list().map(getDeliveryStatus),
    postMessages: (bodies) =>
      bodies.map((body) => app.api.state.chat.postMessage(team.id, teammate, body)),
  };
}

function startChat(storedBodies = []) {
  const api = createFakeApi();
  const user = buildUser();
  const team = addTeam(api.state, user);
  storedBodies.forEach((body) => api.state.chat.postMessage(team.id, teammate, body));
  return connectApp({ api, user }, team);
}

describe('the outbox', () => {
  test('50 queued messages arrive once each and in order across a dropped socket and a restart', async () => {
    const app = await startChat();
    const bodies = createBodies(50);
    // The server stores the first 20, but the socket drops before their acknowledgements arrive.
    app.server.controls.isDroppingFrames = true;
    for (const body of bodies.slice(0, 20)) await app.sendMessage(body);
    app.device.setOnline(false);
    for (const body of bodies.slice(20)) await app.sendMessage(body);
    app.stopServices();

    app.server.controls.isDroppingFrames = false;
    const restartedApp = await connectApp({ api: app.api, device: app.device }, app.team);
    expect(restartedApp.listStatuses()).toEqual(Array(50).fill('pending'));
    app.device.setOnline(true);
    await advanceTime();

    expect(app.server.listMessages(app.team.id).map(({ body }) => body)).toEqual(bodies);
    expect(restartedApp.listBodies()).toEqual(bodies);
    expect(restartedApp.listStatuses()).toEqual([]);
  });

  test('a refused message is not resent until the user retries it', async () => {
    const app = await startChat();
    app.server.controls.refusalCode = 'validation_failed';
    await app.sendMessage('Refused');
    app.server.controls.refusalCode = undefined;
    await advanceTime();
    app.server.dropSockets();
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(app.listStatuses()).toEqual(['refused']);

    await app.teamChat.retryMessage(app.services.chat.outbox.list()[0].id);
    await advanceTime();
    expect(app.listBodies()).toEqual(['Refused']);
  });

  test('a message is still sent when the storage is full', async () => {
    const app = await startChat();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    await expect(app.sendMessage('Hello')).rejects.toMatchObject({ code: 'storage_full' });
    await advanceTime();
    expect(app.listBodies()).toEqual(['Hello']);
  });

  test('a pending message counts as unsynced work', async () => {
    const app = await startChat();
    app.device.setOnline(false);
    await app.sendMessage('Hello');
    expect(app.services.session.countUnsyncedChanges()).toBe(1);
  });

  test('leaving a team closes its socket and drops its thread and queue', async () => {
    const app = await startChat(['Private']);
    app.server.controls.isDroppingFrames = true;
    await app.sendMessage('Hello');
    app.services.chat.setTeams([]);
    expect([app.server.countSockets(), app.listBodies(), app.listStatuses()]).toEqual([
      0,
      undefined,
      [],
    ]);
  });
});

test('leaving a team drops the text that was typed for it', async () => {
  const { services, team } = await startChat();
  await services.chat.composerDrafts.put({ id: team.id, body: 'See you' });
  services.chat.setTeams([]);
  expect(services.chat.composerDrafts.list()).toEqual([]);
});

describe('the socket', () => {
  test('retries with growing delays while the server is down', async () => {
    const app = await startChat();
    app.server.controls.isUnreachable = true;
    app.server.dropSockets();
    await advanceTime(60_000);
    // A constant delay of 500 ms would make 120 attempts.
    expect(app.server.controls.handshakeCount).toBeGreaterThan(8);
    expect(app.server.controls.handshakeCount).toBeLessThan(22);
  });

  test('reconnects without delay when the network returns', async () => {
    const app = await startChat();
    app.device.setOnline(false);
    expect(app.server.countSockets()).toBe(0);
    app.device.setOnline(true);
    expect(app.server.countSockets()).toBe(1);
  });

  test('is replaced when heartbeats stop', async () => {
    const app = await startChat();
    await advanceTime(3 * LIMITS.chatHeartbeatIntervalMs);
    expect(app.server.controls.handshakeCount).toBe(2);
  });

  test('stays open while heartbeats arrive', async () => {
    const app = await startChat();
    for (let messageCount = 0; messageCount < 5; messageCount += 1) {
      app.server.broadcastFrame(app.team.id, {
        type: 'heartbeat',
        sequenceNumber: 0,
        deletionNumber: 0,
      });
      await advanceTime(LIMITS.chatHeartbeatIntervalMs);
    }
    expect(app.server.controls.handshakeCount).toBe(1);
  });

  test('is replaced within 10 s when a message gets no response', async () => {
    const app = await startChat();
    app.server.controls.isDroppingFrames = true;
    await app.sendMessage('Hello');
    app.server.controls.isDroppingFrames = false;
    await advanceTime(10_000);
    expect([app.listBodies(), app.listStatuses()]).toEqual([['Hello'], []]);
  });

  test('ignores a frame of an unknown type', async () => {
    const app = await startChat();
    app.server.broadcastFrame(app.team.id, { type: 'typing' });
    app.postMessages(['Hello']);
    await advanceTime();
    expect(app.listBodies()).toEqual(['Hello']);
  });
});

describe('catching up', () => {
  test('fetches the messages and deletions missed while offline', async () => {
    const app = await startChat(createBodies(80));
    app.device.setOnline(false);
    app.server.deleteMessage(app.server.listMessages(app.team.id)[0].id);
    app.postMessages(['Missed']);
    app.device.setOnline(true);
    await advanceTime();
    expect(app.listBodies()).toEqual(['', ...createBodies(80).slice(1), 'Missed']);
  });

  test.each([
    ['a later message', (app) => app.postMessages(['Later'])],
    [
      'a heartbeat',
      (app) =>
        app.server.broadcastFrame(app.team.id, {
          type: 'heartbeat',
          sequenceNumber: 1,
          deletionNumber: 0,
        }),
    ],
  ])('fetches a lost message when %s reveals the gap', async (_name, revealGap) => {
    const app = await startChat();
    app.server.controls.isDroppingFrames = true;
    app.postMessages(['Lost']);
    app.server.controls.isDroppingFrames = false;
    revealGap(app);
    await advanceTime();
    expect(app.listBodies()[0]).toBe('Lost');
  });

  test('starts from the newest page after a long absence, and pages back without a gap', async () => {
    const app = await startChat(['Old']);
    app.device.setOnline(false);
    app.postMessages(createBodies(150));
    app.device.setOnline(true);
    await advanceTime();
    expect(app.listBodies()).toHaveLength(LIMITS.pageMaxSize);
    await app.teamChat.thread.loadOlderMessages();
    expect(app.listBodies()).toEqual(['Old', ...createBodies(150)]);
  });

  test('saves a read cursor that was moved offline', async () => {
    const app = await startChat(['Hello']);
    app.device.setOnline(false);
    app.teamChat.thread.markThreadRead();
    await advanceTime();
    app.device.setOnline(true);
    await advanceTime();
    expect([...app.server.readCursors.values()]).toEqual([1]);
  });

  test('a reload also replaces the messages that a catch-up does not read again', async () => {
    const app = await startChat(createBodies(80));
    app.server.listMessages(app.team.id)[0].body = 'Replaced';
    app.services.chat.reloadThreads();
    await advanceTime();
    expect(app.listBodies()[0]).toBe('Replaced');
  });
});

test('a team change replaces the name of an author who deleted their account', async () => {
  const app = await startChat();
  const message = app.server.postMessage(app.team.id, teammate, 'Hello');
  await advanceTime();
  Object.assign(message, { authorId: null, authorName: 'Deleted user' });
  app.server.broadcastFrame(app.team.id, { type: 'team:changed' });
  await advanceTime();
  const { thread } = app.services.chat.getTeamChat(app.team.id);
  expect(thread.getThread()?.messages).toMatchObject([{ authorName: 'Deleted user' }]);
});

test('a report flags a loaded message that is older than those a catch-up reads again', async () => {
  const app = await startChat(createBodies(80));
  app.server.listMessages(app.team.id)[0].isReported = true;
  app.server.broadcastFrame(app.team.id, { type: 'reports:changed' });
  await advanceTime();
  expect(app.teamChat.thread.getThread().messages[0].isReported).toBe(true);
});

test("a notice that was missed offline invalidates the team's queries", async () => {
  const app = await startChat();
  const { queryClient } = app.services;
  const queryKey = teamKeys.hub(app.team.id);
  queryClient.setQueryData(queryKey, {});
  app.device.setOnline(false);
  app.server.postMessage(app.team.id, teammate, 'Practice is cancelled.', { kind: 'notice' });
  app.device.setOnline(true);
  await advanceTime();
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test.each([
  ['the calendar', ({ team }) => calendarKeys.recent(team.id)],
  ['the planned events', ({ services }) => createPlannedEventsQuery(services.api).queryKey],
])("a teammate's answer updates the counts of %s without a refetch", async (_name, getQueryKey) => {
  const app = await startChat();
  const { queryClient } = app.services;
  const queryKey = getQueryKey(app);
  const event = buildEvent({ teamId: app.team.id });
  queryClient.setQueryData(queryKey, [event]);
  const rsvpCounts = { yes: 1, maybe: 0, no: 0, unanswered: 3 };
  app.server.broadcastFrame(app.team.id, { type: 'rsvps:changed', eventId: event.id, rsvpCounts });
  await advanceTime();
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: [{ rsvpCounts }],
    isInvalidated: false,
  });
});
