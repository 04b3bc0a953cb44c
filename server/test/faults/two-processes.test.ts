import { expect, test } from 'vitest';
import { createAuthenticator } from '../authenticator.js';
import {
  addPlayer,
  createCoach,
  createEmail,
  createPlayer,
  createTeam,
  requestSignInOptions,
} from '../builders.js';
import { ACCESS_REVOKED_CLOSE_CODE, getBodies, openChat } from '../chat-socket.js';
import {
  createClient,
  expectProblem,
  expectStatus,
  getJson,
  getSortedStatuses,
} from '../client.js';
import { createClip, createUpload, readFixture, sendChunk } from '../media-builders.js';
import { setUpServerProcess } from '../server-process.js';
import { setUpTestServer } from '../test-server.js';
import { waitUntilCut } from './support.js';

const server = setUpTestServer({ WRONG_INVITE_CODES_PER_ACCOUNT: '3' });
const first = setUpServerProcess(server);
const second = setUpServerProcess(server);

/** The owner uses the first process and the player the second. */
async function createSplitTeam() {
  const owner = await createCoach(first);
  const team = await createTeam(owner);
  return { team, owner, player: await addPlayer(second, team) };
}

test('a sign-in that starts on one process finishes on the other', async () => {
  const email = createEmail();
  const { challengeId, options } = await requestSignInOptions(first, email);
  const response = await createClient(second).post('/auth/passkey/register', {
    challengeId,
    credential: createAuthenticator().createCredential(options),
    displayName: 'Casey Coach',
    role: 'coach',
  });

  const client = createClient(first, expectStatus(response, 201).token);
  expect((await getJson(client, '/me')).email).toBe(email);
});

test('a sign-out on one process ends the session on the other', async () => {
  const coach = await createCoach(first);
  expectStatus(await coach.get('/me'), 200);
  expectStatus(await createClient(second, coach.token).delete('/auth/session'), 204);
  expectProblem(await coach.get('/me'), 401, 'unauthenticated');
});

test('messages reach the sockets of both processes in one order', async () => {
  const { team, owner, player } = await createSplitTeam();
  const chats = [await openChat(first, owner, team), await openChat(second, player, team)];
  await chats[0].sendMessage('Question');
  await chats[1].sendMessage('Answer');

  for (const chat of chats) {
    expect(getBodies(await chat.waitForMessages(2))).toEqual(['Question', 'Answer']);
  }
});

test('a removal on one process closes the socket and ends access on the other', async () => {
  const { team, owner, player } = await createSplitTeam();
  const chat = await openChat(second, player, team);
  expectStatus(await owner.delete(`/teams/${team.id}/members/${player.id}`), 204);

  expect(await chat.closeCode).toBe(ACCESS_REVOKED_CLOSE_CODE);
  expectProblem(await player.get(`/teams/${team.id}/hub`), 403, 'team_membership_required');
});

test('a video whose chunks are sent to both processes at once is stored once and cut', async () => {
  const coach = await createCoach(first);
  const clients = [coach, createClient(second, coach.token)];
  const content = readFixture('h264-gps.mp4');
  const id = await createUpload(coach, content);
  const clip = await createClip(coach, id);

  for (let start = 0; start < content.length; start += 20_000) {
    const end = Math.min(start + 20_000, content.length);
    const responses = await Promise.all(
      clients.map((client) => sendChunk(client, id, content, start, end)),
    );
    expect(getSortedStatuses(responses)).toEqual([204, 409]);
  }

  await waitUntilCut(coach, clip);
  const { url } = await getJson(coach, `/media/${id}`);
  expect((await createClient(second).get(url)).rawPayload.equals(content)).toBe(true);
});

test('the limit on wrong invite codes counts both processes together', async () => {
  const { token } = await createPlayer(first);
  const responses = await Promise.all(
    [first, second, first, second, first].map((target) =>
      createClient(target, token).post('/teams/join', { code: 'ZZZZZZ' }),
    ),
  );
  expect(getSortedStatuses(responses)).toEqual([404, 404, 404, 429, 429]);
});
