import { expectStatus, getJson } from './client.js';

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
  return (await getJson(user, `/teams/${team.id}/events?${query}`)).data;
}

export function getEvent(user, { id }) {
  return getJson(user, `/events/${id}`);
}
