import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import {
  createBlock,
  createDrawing,
  createPlan,
  createPlanBody,
  createPlaylist,
  editItem,
  getItem,
  postShare,
  publishItem,
  putItem,
  shareItem,
} from '../../../test/item-builders.js';
import { createCutClip, uploadVideo } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player, outsider;

beforeAll(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
  outsider = await createCoach(server);
});

async function createSharedPlan(children, audience = 'team') {
  const plan = await createPlan(owner, children);
  await shareItem(owner, plan, team, audience);
  return plan;
}

async function getStatuses(user, parent) {
  return (await getItem(user, parent)).children.map((child) => child.status);
}

describe('a child of the same owner', () => {
  test('is readable by the players who can read the plan', async () => {
    const drawing = await createDrawing(owner);
    const plan = await createSharedPlan([drawing]);

    expect((await getItem(player, plan)).drawings).toMatchObject([
      { id: drawing.id, frames: drawing.frames },
    ]);
    expect((await getItem(player, drawing)).canEdit).toBe(false);
  });

  test('is editable by the coaches who can edit the plan', async () => {
    const drawing = await createDrawing(owner);
    await createSharedPlan([drawing], 'staff');

    expectStatus(await putItem(staff, drawing, { title: 'Edited' }), 200);
  });

  test('stays hidden from players when the plan is for staff', async () => {
    const drawing = await createDrawing(owner);
    await createSharedPlan([drawing], 'staff');

    expectStatus(await player.get(`/items/${drawing.id}`), 403);
  });

  test('inherits from a playlist and from a block that attaches it as a clip', async () => {
    const videoId = await uploadVideo(server, owner);
    const clips = [
      await createCutClip(server, owner, videoId),
      await createCutClip(server, owner, videoId),
    ];
    const playlist = await createPlaylist(owner, [clips[0]]);
    await shareItem(owner, playlist, team);
    const plan = await createSharedPlan([clips[1]]);

    expect((await getItem(player, playlist)).clips).toMatchObject([{ id: clips[0].id }]);
    expect((await getItem(player, plan)).clips).toMatchObject([{ id: clips[1].id }]);
  });

  test('loses that access when it leaves the plan', async () => {
    const drawing = await createDrawing(owner);
    const plan = await createSharedPlan([drawing]);

    await editItem(owner, plan, { blocks: [createBlock()] });

    expectStatus(await player.get(`/items/${drawing.id}`), 403);
  });

  test('cannot be given a share of its own by a coach who only inherits access', async () => {
    const drawing = await createDrawing(owner);
    await createSharedPlan([drawing], 'staff');

    expectStatus(await postShare(staff, drawing, { audience: 'team', teamId: team.id }), 403);
  });

  test('inherits nothing through a field of another type', async () => {
    const privatePlan = await createPlan(owner);
    const plan = await createSharedPlan([{ id: privatePlan.id, itemType: 'drawing' }]);

    expect(await getStatuses(player, plan)).toEqual(['removed']);
    expectStatus(await player.get(`/items/${privatePlan.id}`), 403);
  });
});

describe('a child with a staff share', () => {
  let plan;

  beforeAll(async () => {
    const drawing = await createDrawing(owner, { title: 'Secret set piece' });
    await shareItem(owner, drawing, team, 'staff');
    plan = await createSharedPlan([drawing]);
    await publishItem(owner, plan);
  });

  test('is coaches-only for players and the public', async () => {
    expect(await getStatuses(player, plan)).toEqual(['coaches_only']);
    expect(await getStatuses(outsider, plan)).toEqual(['coaches_only']);
  });

  test('is readable by staff', async () => {
    expect(await getStatuses(staff, plan)).toEqual(['readable']);
  });

  test('appears in no detail or summary that a player or the public gets', async () => {
    const responses = [
      await player.get(`/items/${plan.id}`),
      await player.get(`/teams/${team.id}/items`),
      await player.get(`/teams/${team.id}/hub`),
      await outsider.get('/discover'),
    ];

    for (const response of responses) {
      expect(response.body).toContain(plan.id);
      expect(response.body).not.toContain('Secret set piece');
    }
  });
});

describe('a child of another owner', () => {
  test('needs a share of its own', async () => {
    const drawing = await createDrawing(staff);
    const plan = await createSharedPlan([drawing]);
    expect(await getStatuses(player, plan)).toEqual(['not_shared']);

    await shareItem(staff, drawing, team);

    expect(await getStatuses(player, plan)).toEqual(['readable']);
  });

  test('is not opened by naming its id in a plan', async () => {
    const plan = await createPlan(outsider, [await createDrawing(owner)]);

    expect(plan.drawings).toEqual([]);
  });
});

describe('saving a parent', () => {
  test('keeps the id of a deleted drill and marks it removed', async () => {
    const drawing = await createDrawing(owner);
    const plan = await createSharedPlan([drawing]);
    await owner.delete(`/items/${drawing.id}`);

    const savedPlan = await editItem(staff, plan, { title: 'Edited' });

    expect(savedPlan.blocks[0].drawingId).toBe(drawing.id);
    expect(savedPlan.children).toEqual([{ id: drawing.id, status: 'removed' }]);
  });

  test("refuses an editor who adds a private child of the plan's owner", async () => {
    const plan = await createSharedPlan([]);
    const { blocks } = createPlanBody([await createDrawing(owner)]);

    expectProblem(await putItem(staff, plan, { blocks }), 409, 'child_not_editable');
  });

  test('refuses an editor who can only read that child', async () => {
    const plan = await createSharedPlan([]);
    const drawing = await createDrawing(owner);
    await publishItem(owner, drawing);

    expectProblem(await putItem(staff, plan, createPlanBody([drawing])), 409, 'child_not_editable');
  });

  test('lets an editor add a child that they can edit', async () => {
    const plan = await createSharedPlan([]);
    const drawing = await createDrawing(owner);
    await shareItem(owner, drawing, team, 'staff');

    expectStatus(await putItem(staff, plan, createPlanBody([drawing])), 200);
  });

  test('refuses a restore that would bring back a child which is private by now', async () => {
    const plan = await createSharedPlan([await createDrawing(owner)]);
    await editItem(staff, plan, { title: 'By staff' });
    await editItem(owner, plan, { blocks: [createBlock()] });
    const [revision] = (await getJson(staff, `/items/${plan.id}/revisions`)).data;

    const response = await staff.post(`/items/${plan.id}/revisions/${revision.id}/restore`);

    expectProblem(response, 409, 'child_not_editable');
  });
});
