import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { createEvent } from '../../../test/calendar-builders.js';
import { openChat } from '../../../test/chat-socket.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { createPlan, publishItem, shareItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player, plan;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
  plan = await createPlan(owner);
  await shareItem(owner, plan, team, 'staff');
});

describe('PUT /events/:id/plan', () => {
  const linkPlan = (user, event, planId = plan.id) =>
    user.put(`/events/${event.id}/plan`, { planId });

  test('sets the plan and no other field', async () => {
    const event = await createEvent(owner, team, { location: 'Rink 2', notes: 'Bring water' });
    expect(expectStatus(await linkPlan(staff, event), 200)).toEqual({
      ...event,
      planId: plan.id,
      planTitle: plan.title,
    });
  });

  test('reaches an open socket as team:changed', async () => {
    const event = await createEvent(owner, team);
    const chat = await openChat(server, player, team);
    // The acknowledgement follows the frames of the earlier changes.
    await chat.sendMessage('Hello');
    const earlierCount = chat.listFrames('team:changed').length;

    await linkPlan(staff, event);

    await expect.poll(() => chat.listFrames('team:changed')).toHaveLength(earlierCount + 1);
  });

  test('refuses a player', async () => {
    expectStatus(await linkPlan(player, await createEvent(owner, team)), 403);
  });

  test('refuses the plan of a coach outside the team', async () => {
    const foreignPlan = await createPlan(await createCoach(server));
    const response = await linkPlan(owner, await createEvent(owner, team), foreignPlan.id);
    expectProblem(response, 400, 'plan_not_linkable');
  });

  test('answers 404 for an unknown event', async () => {
    expectStatus(await linkPlan(owner, { id: randomUUID() }), 404);
  });
});

describe('GET /me/planned-events', () => {
  const listEventIds = async (user) =>
    (await getJson(user, '/me/planned-events')).data.map(({ id }) => id);

  test('leaves out events that have no plan, are cancelled or are long past', async () => {
    const planId = plan.id;
    const event = await createEvent(owner, team, { planId });
    await createEvent(owner, team);
    await createEvent(owner, team, { planId, isCancelled: true });
    const pastTimes = { startsAt: '2020-03-04T18:00', endsAt: '2020-03-04T19:00' };
    await createEvent(owner, team, { planId, ...pastTimes });

    expect(await listEventIds(staff)).toEqual([event.id]);
  });

  test('leaves out a plan that the caller may not read', async () => {
    await createEvent(owner, team, { planId: plan.id });
    expect(await listEventIds(player)).toEqual([]);
  });

  test('leaves out the events of other teams, also when their plan is readable', async () => {
    await publishItem(owner, plan);
    await createEvent(owner, team, { planId: plan.id });
    expect(await listEventIds(await createCoach(server))).toEqual([]);
  });
});
