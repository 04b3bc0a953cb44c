import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  createCoach,
  createPlayer,
  createTeam,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
const body = { name: 'U14 Red', sport: 'soccer', level: 'youth' };

describe('POST /teams', () => {
  test('updates the first team when the request repeats its id', async () => {
    const coach = await createCoach(server);
    const { id, inviteCode } = await createTeam(coach, { id: randomUUID() });
    await createTeam(coach, { id, name: 'Wolves' });
    const { data: teams } = await getJson(coach, '/teams');
    expect(teams).toMatchObject([{ id, inviteCode, name: 'Wolves' }]);
  });

  test('changes nothing on a repeat once the team has other members', async () => {
    const { team, owner } = await createTeamWithMembers(server);
    expect((await createTeam(owner, { id: team.id, sport: 'hockey' })).sport).toBe(team.sport);
  });

  test('refuses the id of a team that the caller does not own', async () => {
    const { team, staff } = await createTeamWithMembers(server);
    expectProblem(await staff.post('/teams', { ...body, id: team.id }), 403, 'team_owner_required');
  });

  test('makes the coach the owner', async () => {
    const coach = await createCoach(server);
    const team = expectStatus(await coach.post('/teams', { ...body, name: '  U14 Red ' }), 201);
    expect(team).toMatchObject({
      ...body,
      ownerId: coach.id,
      role: 'owner',
      memberCount: 1,
      requiresApproval: false,
      timeZone: 'UTC',
    });
  });

  test('issues a code without look-alike characters', async () => {
    const team = await createTeam(await createCoach(server));
    expect(team.inviteCode).toMatch(/^[^01OILZ]{6}$/);
  });

  test('refuses a player account', async () => {
    const player = await createPlayer(server);
    expectProblem(await player.post('/teams', body), 403, 'coach_account_required');
  });

  test.each([
    ['name', '   '],
    ['name', 'x'.repeat(61)],
    ['sport', 'chess'],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+02:00'],
  ])('names the invalid field %s (%j)', async (path, value) => {
    const coach = await createCoach(server);
    const problem = expectProblem(
      await coach.post('/teams', { ...body, [path]: value }),
      400,
      'validation_failed',
    );
    expect(problem.errors).toEqual([{ path, message: expect.any(String) }]);
  });

  test('stores a name with a NUL character and a lone surrogate', async () => {
    const team = await createTeam(await createCoach(server), { name: 'Re\0d \ud83c' });
    expect(team.name).toBe('Red \ufffd');
  });
});

describe('GET /teams', () => {
  test("lists only the caller's teams, with the caller's role and the member count", async () => {
    const { team, staff } = await createTeamWithMembers(server);
    const ownTeam = await createTeam(staff);
    expect((await getJson(staff, '/teams')).data).toMatchObject([
      { id: team.id, role: 'staff', memberCount: 3 },
      { id: ownTeam.id, role: 'owner', memberCount: 1 },
    ]);
  });

  test('pages by cursor', async () => {
    const coach = await createCoach(server);
    const teams = [await createTeam(coach), await createTeam(coach), await createTeam(coach)];
    const first = await getJson(coach, '/teams?limit=2');
    const second = await getJson(coach, `/teams?limit=2&cursor=${first.nextCursor}`);
    expect([...first.data, ...second.data].map(({ id }) => id)).toEqual(teams.map(({ id }) => id));
    expect(second.nextCursor).toBeNull();
  });

  test.each(['cursor=abc', `cursor=${btoa('[1,2]')}`, 'limit=101', 'limit=0'])(
    'refuses %s',
    async (query) => {
      const coach = await createCoach(server);
      expectProblem(await coach.get(`/teams?${query}`), 400, 'validation_failed');
    },
  );
});

describe('reading a team', () => {
  let members;
  beforeAll(async () => {
    members = await createTeamWithMembers(server);
  });

  test('shows the invite code to staff', async () => {
    const { team, staff } = members;
    expect((await getJson(staff, `/teams/${team.id}`)).inviteCode).toBe(team.inviteCode);
  });

  test.each(['/teams', '/teams/:id', '/teams/:id/hub'])(
    'hides the invite code from a player in %s',
    async (path) => {
      const response = await members.player.get(path.replace(':id', members.team.id));
      expect(response.body).toContain(members.team.id);
      expect(response.body).not.toContain('inviteCode');
    },
  );

  test('gives 404 for an unknown team', async () => {
    expectProblem(await members.owner.get(`/teams/${randomUUID()}`), 404, 'not_found');
  });
});

describe('PATCH /teams/:id', () => {
  test('lets staff change name, level and time zone', async () => {
    const { team, staff } = await createTeamWithMembers(server);
    const changes = { name: 'U15 Red', level: 'club', timeZone: 'America/Toronto' };
    expect(expectStatus(await staff.patch(`/teams/${team.id}`, changes), 200)).toMatchObject(
      changes,
    );
  });

  test('keeps the approval setting for the owner', async () => {
    const { team, staff } = await createTeamWithMembers(server);
    expectProblem(
      await staff.patch(`/teams/${team.id}`, { requiresApproval: true }),
      403,
      'team_owner_required',
    );
  });

  test('never changes the sport', async () => {
    const coach = await createCoach(server);
    const team = await createTeam(coach);
    expect(expectStatus(await coach.patch(`/teams/${team.id}`, { sport: 'hockey' }), 200)).toEqual(
      team,
    );
  });
});

describe('DELETE /teams/:id', () => {
  test('removes the team for all members', async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    expectStatus(await owner.delete(`/teams/${team.id}`), 204);
    expectProblem(await player.get(`/teams/${team.id}`), 404, 'not_found');
  });
});
