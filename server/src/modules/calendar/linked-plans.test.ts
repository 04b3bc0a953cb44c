import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCoach, createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { createEvent, EVENT_BODY, getEvent } from '../../../test/calendar-builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { createPlan, shareItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server, {
    timeZone: 'America/Toronto',
  }));
});

const leaveTeam = async (user) =>
  expectStatus(await user.delete(`/teams/${team.id}/members/${user.id}`), 204);

describe('a linked plan', () => {
  const linkPlan = async (coach, audience?) => {
    const plan = await createPlan(coach, [], { title: 'Pressing day' });
    if (audience) await shareItem(coach, plan, team, audience);
    return createEvent(coach, team, { planId: plan.id });
  };

  test('shows its title and summary to a reader', async () => {
    const event = await linkPlan(owner, 'team');
    const hub = await getJson(player, `/teams/${team.id}/hub`);
    expect(hub.upcomingEvents[0].planTitle).toBe('Pressing day');
    expect(hub.nextEventPlan.id).toBe(event.planId);
  });

  test('gives a player neither title nor content of a staff plan', async () => {
    const event = await linkPlan(owner, 'staff');
    expect((await getEvent(player, event)).planTitle).toBeNull();
    expect((await player.get(`/teams/${team.id}/hub`)).body).not.toContain('Pressing day');
    expectStatus(await player.get(`/items/${event.planId}`), 403);
  });

  test('survives an edit by a coach who cannot read it', async () => {
    const event = await linkPlan(owner);
    const editedEvent = expectStatus(
      await staff.put(`/events/${event.id}`, { ...event, title: 'Renamed' }),
      200,
    );
    expect(editedEvent).toMatchObject({ planId: event.planId, planTitle: null });
  });

  test('must exist', async () => {
    expectProblem(
      await owner.post(`/teams/${team.id}/events`, { ...EVENT_BODY, planId: randomUUID() }),
      400,
      'plan_not_linkable',
    );
  });

  test('must belong to a coach of the team, not to one who plays in it', async () => {
    const otherCoach = await createCoach(server);
    await createTeam(otherCoach);
    await otherCoach.post('/teams/join', { code: team.inviteCode });
    const body = { ...EVENT_BODY, planId: (await createPlan(otherCoach)).id };
    const event = await createEvent(owner, team);
    expectProblem(await owner.put(`/events/${event.id}`, body), 400, 'plan_not_linkable');
  });

  test('is unlinked when deleted', async () => {
    const event = await linkPlan(owner, 'team');
    await owner.delete(`/items/${event.planId}`);
    expect((await getEvent(owner, event)).planId).toBeNull();
  });

  test.each([
    ['leaves', () => leaveTeam(staff)],
    ['is removed', () => owner.delete(`/teams/${team.id}/members/${staff.id}`)],
    [
      'becomes a player',
      () => owner.patch(`/teams/${team.id}/members/${staff.id}`, { role: 'player' }),
    ],
  ])("becomes the owner's copy when its author %s", async (_action, endCoachRole) => {
    const event = await linkPlan(staff, 'team');
    await endCoachRole();
    const { planId } = await getEvent(player, event);
    expect(await getJson(player, `/items/${planId}`)).toMatchObject({
      title: 'Pressing day',
      ownerId: owner.id,
    });
  });

  test('is unlinked when its author leaves without having shared it', async () => {
    const event = await linkPlan(staff);
    await leaveTeam(staff);
    expect((await getEvent(owner, event)).planId).toBeNull();
  });
});
