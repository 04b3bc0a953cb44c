import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addStaff, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson, getSortedStatuses } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
});

const getMemberPath = (user) => `/teams/${team.id}/members/${user.id}`;
const transferTeam = (user) => owner.post(`/teams/${team.id}/transfer`, { userId: user.id });

async function getRoles() {
  const { data } = await getJson(player, `/teams/${team.id}/members`);
  return Object.fromEntries(data.map(({ userId, role }) => [userId, role]));
}

describe('GET /teams/:id/members', () => {
  test('lists every member with their role', async () => {
    expect(await getRoles()).toEqual({
      [owner.id]: 'owner',
      [staff.id]: 'staff',
      [player.id]: 'player',
    });
  });

  test('shows display names and no e-mail address', async () => {
    const { body } = await owner.get(`/teams/${team.id}/members`);
    expect(body).toContain(player.displayName);
    expect(body).not.toContain(player.email);
  });
});

describe('PATCH /teams/:id/members/:userId', () => {
  test.each([0, 99, null])('sets the jersey number to %j', async (jerseyNumber) => {
    await owner.patch(getMemberPath(player), { jerseyNumber: 7 });
    expectStatus(await owner.patch(getMemberPath(player), { jerseyNumber }), 200);
    const { data } = await getJson(player, `/teams/${team.id}/members`);
    expect(data.find(({ userId }) => userId === player.id).jerseyNumber).toBe(jerseyNumber);
  });

  test.each([
    { jerseyNumber: -1 },
    { jerseyNumber: 100 },
    { jerseyNumber: 1.5 },
    { role: 'owner' },
  ])('refuses %j', async (body) => {
    expectProblem(await owner.patch(getMemberPath(staff), body), 400, 'validation_failed');
  });

  test('changes the role and keeps the jersey number', async () => {
    await owner.patch(getMemberPath(staff), { jerseyNumber: 4 });
    expect(
      expectStatus(await owner.patch(getMemberPath(staff), { role: 'player' }), 200).jerseyNumber,
    ).toBe(4);
    expect((await getRoles())[staff.id]).toBe('player');
  });

  test('promotes a player only once they have a coach account', async () => {
    expectProblem(
      await owner.patch(getMemberPath(player), { role: 'staff' }),
      409,
      'member_not_coach_account',
    );
    await player.patch('/me', { role: 'coach' });
    expectStatus(await owner.patch(getMemberPath(player), { role: 'staff' }), 200);
  });

  test("does not change the owner's role", async () => {
    expectProblem(
      await owner.patch(getMemberPath(owner), { role: 'staff' }),
      409,
      'ownership_transfer_required',
    );
  });

  test('gives 404 for a user outside the team', async () => {
    expectProblem(await owner.patch(getMemberPath({ id: randomUUID() }), {}), 404, 'not_found');
  });
});

describe('DELETE /teams/:id/members/:userId', () => {
  test('lets a member leave and join again', async () => {
    expectStatus(await player.delete(getMemberPath(player)), 204);
    expectStatus(await player.get(`/teams/${team.id}`), 403);
    expectStatus(await player.post('/teams/join', { code: team.inviteCode }), 200);
  });

  test('does not let the owner leave', async () => {
    expectProblem(await owner.delete(getMemberPath(owner)), 409, 'ownership_transfer_required');
  });
});

describe('POST /teams/:id/transfer', () => {
  test('makes the former owner staff', async () => {
    expect(expectStatus(await transferTeam(staff), 200)).toMatchObject({
      ownerId: staff.id,
      role: 'staff',
    });
    expect(await getRoles()).toMatchObject({ [owner.id]: 'staff', [staff.id]: 'owner' });
  });

  test('changes nothing for a transfer to the owner', async () => {
    expect(expectStatus(await transferTeam(owner), 200)).toMatchObject({
      ownerId: owner.id,
      role: 'owner',
    });
  });

  test('refuses a player account', async () => {
    expectProblem(await transferTeam(player), 409, 'member_not_coach_account');
  });

  test('accepts one of two simultaneous transfers', async () => {
    const responses = await Promise.all(
      [staff, await addStaff(server, owner, team)].map(transferTeam),
    );
    expect(getSortedStatuses(responses)).toEqual([200, 403]);
  });

  test.each([
    ['leaves', () => staff.delete(getMemberPath(staff))],
    ['deletes their account', () => staff.delete('/me')],
  ])(
    'leaves the team with an owner when the recipient %s at the same time',
    async (_action, endMembership) => {
      const responses = await Promise.all([transferTeam(staff), endMembership()]);
      expect([
        [200, 409],
        [404, 204],
      ]).toContainEqual(responses.map((response) => response.statusCode));
      expect(Object.values(await getRoles())).toContain('owner');
    },
  );
});
