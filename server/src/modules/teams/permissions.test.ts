import { beforeAll, describe, expect, test } from 'vitest';
import {
  addPlayer,
  createCoach,
  createStaffCode,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { createEvent, EVENT_BODY } from '../../../test/calendar-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
const ROLES = ['outsider', 'player', 'staff', 'owner'];

// Method, path, the lowest role that is allowed, its status, and the body.
const CASES = [
  ['GET', '/teams/:team', 'player', 200],
  ['GET', '/teams/:team/hub', 'player', 200],
  ['GET', '/teams/:team/members', 'player', 200],
  ['GET', '/teams/:team/events', 'player', 200],
  ['POST', '/teams/:team/calendar-feed', 'player', 200],
  ['GET', '/events/:event', 'player', 200],
  ['PUT', '/events/:event/rsvp', 'player', 204, { status: 'yes' }],
  ['PATCH', '/teams/:team', 'staff', 200, { name: 'Renamed' }],
  ['GET', '/teams/:team/join-requests', 'staff', 200],
  ['POST', '/teams/:team/join-requests/:requester/approve', 'staff', 200],
  ['DELETE', '/teams/:team/join-requests/:requester', 'staff', 204],
  ['POST', '/teams/:team/events', 'staff', 201, EVENT_BODY],
  ['PUT', '/events/:event', 'staff', 200, EVENT_BODY],
  ['GET', '/events/:event/rsvps', 'staff', 200],
  ['DELETE', '/events/:event', 'staff', 204],
  ['POST', '/teams/:team/invite-code', 'owner', 200],
  ['POST', '/teams/:team/staff-invites', 'owner', 201],
  ['GET', '/teams/:team/staff-invites', 'owner', 200],
  ['DELETE', '/teams/:team/staff-invites/:invite', 'owner', 204],
  ['PATCH', '/teams/:team/members/:member', 'owner', 200, { jerseyNumber: 9 }],
  ['DELETE', '/teams/:team/members/:member', 'owner', 204],
  ['GET', '/teams/:team/removed-members', 'owner', 200],
  ['DELETE', '/teams/:team/removed-members/:removed', 'owner', 204],
  ['POST', '/teams/:team/transfer', 'owner', 200, { userId: ':staff' }],
  ['DELETE', '/teams/:team', 'owner', 204],
];

async function createFixture() {
  const members = await createTeamWithMembers(server);
  const { team, owner } = members;
  const [member, removed, requester, outsider, event] = await Promise.all([
    addPlayer(server, team),
    addPlayer(server, team),
    createCoach(server),
    createCoach(server),
    createEvent(owner, team),
  ]);
  await owner.delete(`/teams/${team.id}/members/${removed.id}`);
  await owner.patch(`/teams/${team.id}`, { requiresApproval: true });
  await requester.post('/teams/join', { code: team.inviteCode });
  const invite = { id: await createStaffCode(owner, team) };
  return { ...members, invite, member, removed, requester, outsider, event };
}

async function getStatus(fixture, role, method, path, body) {
  const insertIds = (text) => text.replace(/:([a-z]+)/g, (_match, name) => fixture[name].id);
  const payload = body && JSON.parse(insertIds(JSON.stringify(body)));
  return (await fixture[role].callRoute(method, insertIds(path), payload)).statusCode;
}

let sharedFixture;
beforeAll(async () => {
  sharedFixture = await createFixture();
});

describe.each(CASES)('%s %s', (method, path, lowestRole, status, body) => {
  test.each(ROLES.slice(0, ROLES.indexOf(lowestRole)))('refuses %s', async (role) => {
    expect(await getStatus(sharedFixture, role, method, path, body)).toBe(403);
  });

  test(`allows ${lowestRole}`, async () => {
    const isDestructive = method === 'DELETE' || /approve|transfer/.test(path);
    const fixture = isDestructive ? await createFixture() : sharedFixture;
    expect(await getStatus(fixture, lowestRole, method, path, body)).toBe(status);
  });
});
