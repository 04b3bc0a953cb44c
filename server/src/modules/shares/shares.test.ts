import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  getItem,
  postShare,
  shareItem,
} from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeAll(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
});

async function getSharing(user, item) {
  const { teams, discover } = await getJson(user, `/items/${item.id}/sharing`);
  return { teams, discover, team: teams.find(({ teamId }) => teamId === team.id) };
}

describe('POST /shares', () => {
  test("replaces the item's share for that team", async () => {
    const drawing = await createDrawing(owner);
    const first = await shareItem(owner, drawing, team, 'team');

    const second = await shareItem(staff, drawing, team, 'staff');

    expect(second).toEqual({ ...first, audience: 'staff' });
    expectStatus(await player.get(`/items/${drawing.id}`), 403);
  });

  test('refuses a team in which the owner only plays', async () => {
    const coach = await createCoach(server);
    await coach.post('/teams/join', { code: team.inviteCode });

    const response = await postShare(coach, await createDrawing(coach), {
      audience: 'team',
      teamId: team.id,
    });

    expectProblem(response, 403, 'team_coach_required');
  });

  test.each(['team', 'public'])(
    "refuses an editor who widens a colleague's item to a new %s audience",
    async (audience) => {
      const drawing = await createDrawing(owner);
      await shareItem(owner, drawing, team, 'staff');
      const otherTeam = await createTeam(staff);

      expectStatus(
        await postShare(staff, drawing, { audience, teamId: otherTeam.id, level: 'youth' }),
        403,
      );
    },
  );

  test.each([
    ['teamId', { audience: 'team' }],
    ['level', { audience: 'public' }],
    ['itemType', { audience: 'public', level: 'youth', itemType: 'plan' }],
  ])('names a missing or wrong %s', async (path, fields) => {
    const problem = expectStatus(await postShare(owner, await createDrawing(owner), fields), 400);

    expect(problem.errors).toMatchObject([{ path }]);
  });
});

describe('DELETE /shares/:id', () => {
  test('ends the access at once', async () => {
    const drawing = await createDrawing(owner);
    const share = await shareItem(owner, drawing, team);

    expectStatus(await owner.delete(`/shares/${share.id}`), 204);

    expectStatus(await player.get(`/items/${drawing.id}`), 403);
  });

  test('answers 404 for an unknown share', async () => {
    expectStatus(await owner.delete(`/shares/${randomUUID()}`), 404);
  });
});

describe('GET /items/:id/sharing', () => {
  test('gives the owner the member counts of each team share', async () => {
    const members = await createTeamWithMembers(server);
    const drawing = await createDrawing(members.owner);

    const { teams } = await getSharing(members.owner, drawing);

    expect(teams).toMatchObject([
      { teamName: 'U14 Red', coachCount: 2, playerCount: 1, share: null },
    ]);
  });

  test('shows another editor only the shares that they may change', async () => {
    const drawing = await createDrawing(owner);
    const share = await shareItem(owner, drawing, team);
    await shareItem(owner, drawing, await createTeam(owner));
    await createTeam(staff);

    expect(await getSharing(staff, drawing)).toMatchObject({ teams: [{ share }], discover: null });
  });

  test('predicts which children the players will read', async () => {
    const children = await Promise.all(
      [owner, owner, staff, staff].map((user) => createDrawing(user)),
    );
    await shareItem(owner, children[1], team, 'staff');
    await shareItem(staff, children[3], team, 'team');
    const plan = await createPlan(owner, children);

    const sharing = await getSharing(owner, plan);
    await shareItem(owner, plan, team);

    expect(sharing.team.children.map((child) => child.visibility)).toEqual([
      'visible',
      'coaches_only',
      'needs_own_share',
      'visible',
    ]);
    expect((await getItem(player, plan)).children.map((child) => child.status)).toEqual([
      'readable',
      'coaches_only',
      'not_shared',
      'readable',
    ]);
  });

  test('withholds the title of a child that the caller may not read', async () => {
    const plan = await createPlan(owner, [await createDrawing(staff), await createDrawing(owner)]);

    expect((await getSharing(owner, plan)).team.children).toMatchObject([
      { title: null },
      { title: 'Rondo' },
    ]);
  });

  test('names the shared plans through which a drill is visible', async () => {
    const drawing = await createDrawing(owner);
    await createPlan(owner, [drawing], { title: 'Private' });
    await shareItem(owner, await createPlan(owner, [drawing]), team);

    const sharing = await getSharing(owner, drawing);

    expect(sharing.team.parents).toMatchObject([{ title: 'Tuesday', audience: 'team' }]);
    expect(sharing.discover.parents).toEqual([]);
  });
});
