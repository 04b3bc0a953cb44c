import { beforeAll, describe, expect, test } from 'vitest';
import { addStaff, createCoach, createTeam } from '../builders.js';
import { createClient, expectStatus } from '../client.js';
import { setUpTestServer } from '../test-server.js';
import { listCases, OPERATIONS, sendInput } from './operations.js';
import { createScenario, PRIVATE_TEXT } from './scenario.js';

/** Every other request that names one of the team's resources must get 403. */
const STATUS_EXCEPTIONS = {
  // These look only among the caller's own rows.
  'DELETE /me/passkeys/{id}': 404,
  'DELETE /reports/{id}': 404,
  'GET /videos/{id}/clips': 200,
  // Any user can be blocked.
  'PUT /me/blocks/{id}': 204,
  'DELETE /me/blocks/{id}': 204,
};

const server = setUpTestServer();
const protectedOperations = OPERATIONS.filter(({ isPublic }) => !isPublic);
let scenario;

beforeAll(async () => {
  scenario = await createScenario(server);
});

test('only the intended routes are public', () => {
  expect(OPERATIONS.filter(({ isPublic }) => isPublic).map(({ name }) => name)).toEqual([
    'GET /health/live',
    'GET /health/ready',
    'POST /auth/passkey/options',
    'POST /auth/passkey/register',
    'POST /auth/passkey/login',
    'GET /calendar-feeds/{token}/events.ics',
    'GET /media/{key}/content',
    'GET /policies',
  ]);
});

test.each(listCases(protectedOperations))(
  '%s gives 401 without a token',
  async (_name, operation) => {
    const input = operation.createInput(scenario);
    expectStatus(await sendInput(createClient(server), operation, input), 401);
  },
);

async function createOtherTeamOwner() {
  const coach = await createCoach(server);
  await createTeam(coach);
  return coach;
}

async function createRemovedCoach() {
  const { owner, team } = scenario;
  const coach = await addStaff(server, owner, team);
  expectStatus(await owner.delete(`/teams/${team.id}/members/${coach.id}`), 204);
  return coach;
}

describe.each([
  ["another team's owner", createOtherTeamOwner],
  ['a removed coach', createRemovedCoach],
])('%s', (_description, createOutsider) => {
  let outsider;

  // These two would end the outsider's session.
  const operations = protectedOperations.filter(
    ({ name }) => name !== 'DELETE /auth/session' && name !== 'DELETE /me',
  );

  beforeAll(async () => {
    outsider = await createOutsider();
  });

  test.each(listCases(operations))(
    "gets none of the team's data from %s",
    async (_name, operation) => {
      const { team, members, fieldIds, pathIds } = scenario;
      const ids = [...Object.values(fieldIds), ...Object.values(pathIds)];
      // Without filters, a list returns all that it can.
      const input = { ...operation.createInput(scenario), query: {} };
      const referencesTeamResource = ids.some((id) => JSON.stringify(input).includes(id));
      const response = await sendInput(outsider, operation, input);

      if (referencesTeamResource) expectStatus(response, STATUS_EXCEPTIONS[operation.name] ?? 403);
      for (const secret of [PRIVATE_TEXT, team.inviteCode, ...members.map(({ email }) => email)]) {
        expect(response.body).not.toContain(secret);
      }
    },
  );
});

test.each(listCases(protectedOperations.filter(({ method }) => method === 'GET')))(
  "%s shows the owner no other member's e-mail address",
  async (_name, operation) => {
    const [owner, ...otherMembers] = scenario.members;
    const input = operation.createInput(scenario);
    const { body } = await sendInput(owner, operation, { ...input, query: {} });
    for (const { email } of otherMembers) expect(body).not.toContain(email);
  },
);
