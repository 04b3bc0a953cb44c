import { describe, expect, test } from 'vitest';
import {
  addPlayer,
  createCoach,
  createTeam,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { createEvent, listEvents } from '../../../test/calendar-builders.js';
import { getMessagePage, openChat } from '../../../test/chat-socket.js';
import { expectStatus, getJson } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  createPlaylist,
  getItem,
  postShare,
  publishItem,
  shareItem,
} from '../../../test/item-builders.js';
import { createCutClip, downloadMedia, uploadVideo } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

async function listLibrary(user, team) {
  return (await getJson(user, `/teams/${team.id}/items`)).data;
}

function removeStaff({ team, owner, staff }) {
  return owner.delete(`/teams/${team.id}/members/${staff.id}`);
}

describe('when a coach departs', () => {
  test.each([
    ['leaves', ({ team, staff }) => staff.delete(`/teams/${team.id}/members/${staff.id}`)],
    ['is removed', removeStaff],
    [
      'becomes a player',
      ({ team, owner, staff }) =>
        owner.patch(`/teams/${team.id}/members/${staff.id}`, { role: 'player' }),
    ],
  ])('and %s, the team keeps a copy that its owner owns', async (_name, endCoachRole) => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff, player } = members;
    const plan = await createPlan(staff, [await createDrawing(staff)]);
    await shareItem(staff, plan, team);

    await endCoachRole(members);
    await staff.delete(`/items/${plan.drawings[0].id}`);

    const [copy] = await listLibrary(player, team);
    expect(await getItem(player, copy)).toMatchObject({
      title: plan.title,
      ownerId: owner.id,
      credit: { authorName: staff.displayName },
      drawings: [{ ownerId: owner.id, title: 'Rondo' }],
    });
    expectStatus(await owner.get(`/items/${plan.id}`), 403);
    expectStatus(await staff.get(`/items/${plan.id}`), 200);
  });

  test('their other shares stay as they are', async () => {
    const members = await createTeamWithMembers(server);
    const { team, staff } = members;
    const otherTeam = await createTeam(staff);
    const drawing = await createDrawing(staff);
    await shareItem(staff, drawing, team);
    await shareItem(staff, drawing, otherTeam);

    await removeStaff(members);

    expect(await listLibrary(staff, otherTeam)).toMatchObject([{ id: drawing.id }]);
  });

  test("a colleague's plan points at the one copy of their drill", async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff, player } = members;
    const drawing = await createDrawing(staff);
    const plan = await createPlan(owner, [drawing]);
    await shareItem(staff, drawing, team);
    await shareItem(staff, await createPlan(staff, [drawing]), team);
    await shareItem(owner, plan, team);

    await removeStaff(members);

    const copies = (await getJson(owner, '/items', { itemType: 'drawing' })).data;
    expect(copies).toHaveLength(1);
    expect((await getItem(player, plan)).children).toEqual([
      { id: copies[0].id, status: 'readable' },
    ]);
  });

  test("the team's events and chat cards point at the copy", async () => {
    const members = await createTeamWithMembers(server);
    const { team, staff, player } = members;
    const plan = await createPlan(staff);
    await shareItem(staff, plan, team);
    await createEvent(staff, team, { planId: plan.id });
    const chat = await openChat(server, staff, team);
    await chat.sendMessage('Tonight', { itemRef: { itemType: 'plan', itemId: plan.id } });

    await removeStaff(members);

    const [copy] = await listLibrary(player, team);
    expect(await listEvents(player, team)).toMatchObject([{ planId: copy.id }]);
    expect((await getMessagePage(player, team)).data).toMatchObject([
      { itemRef: { itemId: copy.id } },
    ]);
  });

  test('the copy of a playlist still plays', async () => {
    const members = await createTeamWithMembers(server);
    const { team, staff, player } = members;
    const clip = await createCutClip(server, staff, await uploadVideo(server, staff));
    await shareItem(staff, await createPlaylist(staff, [clip]), team);

    await removeStaff(members);

    const { clips } = await getItem(player, (await listLibrary(player, team))[0]);
    expect((await downloadMedia(server, player, clips[0].videoKey)).statusCode).toBe(200);
  });

  test('a staff share stays hidden from players', async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff, player } = members;
    await shareItem(staff, await createDrawing(staff), team, 'staff');

    await removeStaff(members);

    expect(await listLibrary(owner, team)).toHaveLength(1);
    expect(await listLibrary(player, team)).toEqual([]);
  });

  test("a child that is coaches-only through another team's share stays so", async () => {
    const members = await createTeamWithMembers(server);
    const { team, staff, player } = members;
    const drawing = await createDrawing(staff);
    await shareItem(staff, drawing, await createTeam(staff), 'staff');
    await shareItem(staff, await createPlan(staff, [drawing]), team);

    await removeStaff(members);

    const [copy] = await listLibrary(player, team);
    expect((await getItem(player, copy)).children).toMatchObject([{ status: 'coaches_only' }]);
  });

  test("a private drill of the team's owner is not opened by the copy of a plan that names it", async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff, player } = members;
    const privateDrawing = await createDrawing(owner);
    await shareItem(staff, await createPlan(staff, [privateDrawing]), team);

    await removeStaff(members);

    expectStatus(await player.get(`/items/${privateDrawing.id}`), 403);
  });

  describe("and a plan of the team's owner has their drill", () => {
    async function createOwnerPlan() {
      const members = await createTeamWithMembers(server);
      const drawing = await createDrawing(members.staff);
      const plan = await createPlan(members.owner, [drawing]);
      await shareItem(members.staff, drawing, members.team);
      await shareItem(members.owner, plan, members.team);
      return { ...members, drawing, plan };
    }

    test('the published plan does not publish the drill', async () => {
      const fixture = await createOwnerPlan();
      await publishItem(fixture.owner, fixture.plan);
      await removeStaff(fixture);

      expect((await getItem(await createCoach(server), fixture.plan)).drawings).toEqual([]);
    });

    test('another team that has the plan does not get the drill', async () => {
      const fixture = await createOwnerPlan();
      const otherTeam = await createTeam(fixture.owner);
      await shareItem(fixture.owner, fixture.plan, otherTeam);
      await removeStaff(fixture);

      const otherPlayer = await addPlayer(server, otherTeam);
      expect((await getItem(otherPlayer, fixture.plan)).drawings).toEqual([]);
    });

    test('the published plan gets the copy of a published drill', async () => {
      const fixture = await createOwnerPlan();
      await publishItem(fixture.owner, fixture.plan);
      await publishItem(fixture.staff, fixture.drawing);
      await removeStaff(fixture);

      expect((await getItem(fixture.player, fixture.plan)).drawings).toMatchObject([
        { ownerId: fixture.owner.id },
      ]);
    });
  });

  test('the copy of a reported item stays hidden from the reporter', async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff, player } = members;
    const drawing = await createDrawing(staff);
    await shareItem(staff, drawing, team);
    await player.post('/reports', { targetType: 'item', targetId: drawing.id, reason: 'privacy' });
    await removeStaff(members);

    expect(await listLibrary(owner, team)).toHaveLength(1);
    expect(await listLibrary(player, team)).toEqual([]);
  });

  test("the team library lists the copy for the team's owner, who had reported the item", async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff } = members;
    const drawing = await createDrawing(staff);
    await shareItem(staff, drawing, team);
    await owner.post('/reports', { targetType: 'item', targetId: drawing.id, reason: 'privacy' });

    await removeStaff(members);

    expect(await listLibrary(owner, team)).toMatchObject([{ ownerId: owner.id }]);
  });

  test('a share concurrent with the removal is either copied or refused', async () => {
    const members = await createTeamWithMembers(server);
    const { team, owner, staff } = members;
    const drawing = await createDrawing(staff);

    const [response] = await Promise.all([
      postShare(staff, drawing, { audience: 'team', teamId: team.id }),
      removeStaff(members),
    ]);

    const ownerIds = (await listLibrary(owner, team)).map((item) => item.ownerId);
    expect(ownerIds).toEqual(response.statusCode === 201 ? [owner.id] : []);
  });
});

test('makes no copies when ownership is transferred', async () => {
  const { team, owner, staff } = await createTeamWithMembers(server);
  const drawing = await createDrawing(owner);
  await shareItem(owner, drawing, team);

  await owner.post(`/teams/${team.id}/transfer`, { userId: staff.id });

  expect(await listLibrary(staff, team)).toMatchObject([{ id: drawing.id }]);
});
