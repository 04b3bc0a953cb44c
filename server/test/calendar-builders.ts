import { randomUUID } from 'node:crypto';

import { expectStatus } from './client.js';

/** 4 March 2098 is a Tuesday; North America's clocks go forward on the 9th. */
export const EVENT_BODY = {
  title: 'Practice',
  type: 'practice',
  startsAt: '2098-03-04T18:00',
  endsAt: '2098-03-04T19:30',
};

export async function createEvent(coach, team, overrides = {}) {
  return expectStatus(
    await coach.post(`/teams/${team.id}/events`, { ...EVENT_BODY, ...overrides }),
    201,
  );
}

export async function listEvents(user, team, query = '') {
  return expectStatus(await user.get(`/teams/${team.id}/events?${query}`), 200).data;
}

export async function createPlan(coach, share?) {
  const blocks = [{ id: 'warm-up', name: 'Warm-up', minutes: 10 }];
  const body = {
    itemType: 'plan',
    title: 'Pressing day',
    sport: 'soccer',
    targetMinutes: 60,
    blocks,
  };
  const plan = expectStatus(await coach.put(`/items/${randomUUID()}`, body), 201);
  if (share)
    expectStatus(await coach.post('/shares', { itemType: 'plan', itemId: plan.id, ...share }), 201);
  return plan;
}
