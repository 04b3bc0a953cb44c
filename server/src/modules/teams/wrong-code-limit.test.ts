import { subMinutes } from 'date-fns/subMinutes';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createCoach, createPlayer, createTeam } from '../../../test/builders.js';
import { expectProblem, expectStatus } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { inviteCodeFailures } from '../../db/schema/teams.js';

const server = setUpTestServer({
  WRONG_INVITE_CODES_PER_ACCOUNT: '3',
  WRONG_INVITE_CODES_PER_ADDRESS: '5',
});
let team, peer;

beforeAll(async () => {
  team = await createTeam(await createCoach(server));
  peer = await server.startPeer();
});
beforeEach(async () => {
  await server.database.delete(inviteCodeFailures);
});

function joinTeam(user, code, { target = server, remoteAddress = '192.0.2.1' } = {}) {
  const headers = { authorization: `Bearer ${user.token}` };
  return target.app.inject({
    method: 'POST',
    url: '/teams/join',
    payload: { code },
    headers,
    remoteAddress,
  });
}

/** Alternates between the two servers. Returns how many attempts were answered with 404. */
async function sendWrongCodes(users) {
  const responses = await Promise.all(
    users.map((user, index) => joinTeam(user, 'ZZZZZZ', { target: index % 2 ? peer : server })),
  );
  return responses.filter((response) => response.statusCode === 404).length;
}

test('holds the account limit under simultaneous attempts on two servers', async () => {
  expect(await sendWrongCodes(Array(6).fill(await createPlayer(server)))).toBe(3);
});

test('holds the address limit under simultaneous attempts on two servers', async () => {
  const players = await Promise.all(Array.from({ length: 7 }, () => createPlayer(server)));
  expect(await sendWrongCodes(players)).toBe(5);
});

test('refuses even a valid code over the limit, with the retry delay', async () => {
  const player = await createPlayer(server);
  await sendWrongCodes(Array(3).fill(player));
  const response = await joinTeam(player, team.inviteCode, { remoteAddress: '192.0.2.2' });
  expectProblem(response, 429, 'too_many_wrong_codes');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('limits no other address', async () => {
  await sendWrongCodes([
    ...Array(3).fill(await createPlayer(server)),
    ...Array(3).fill(await createPlayer(server)),
  ]);
  expectStatus(
    await joinTeam(await createPlayer(server), team.inviteCode, { remoteAddress: '192.0.2.2' }),
    200,
  );
});

test('stops counting a wrong code after 15 minutes', async () => {
  const player = await createPlayer(server);
  await sendWrongCodes(Array(3).fill(player));
  await server.database.update(inviteCodeFailures).set({ failedAt: subMinutes(new Date(), 15) });
  expectStatus(await joinTeam(player, team.inviteCode), 200);
});
