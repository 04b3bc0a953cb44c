import { randomUUID } from 'node:crypto';

// This file runs under Jest against the in-memory API and under Vitest against the real server,
// so it imports nothing from either.

type Send = (
  method: string,
  path: string,
  body?: object,
) => Promise<{ status: number; body: Record<string, string> }>;

/** Returns a client for a new account with `role`, or one without a session. */
export type CreateCaller = (role?: 'coach' | 'player') => Promise<Send>;

const TEAM = { name: 'U14 Red', sport: 'soccer', level: 'youth' };
const EVENT = {
  title: 'Practice',
  type: 'practice',
  startsAt: '2099-03-03T18:00',
  endsAt: '2099-03-03T19:00',
};
const DRILL = {
  itemType: 'drawing',
  kind: 'drill',
  surface: 'half',
  title: 'Rondo',
  sport: 'soccer',
  description: '',
  tags: [],
  frames: [{ shapes: [] }],
};

/** A team with its owner and a player, an outsider, and the owner's drills in each state. */
export async function createScenario(createCaller: CreateCaller) {
  const [owner, player, outsider, anonymous] = [
    await createCaller('coach'),
    await createCaller('player'),
    await createCaller('coach'),
    await createCaller(),
  ];
  const { body: team } = await owner('POST', '/teams', TEAM);
  await player('POST', '/teams/join', { code: team.inviteCode });

  const { body: event } = await owner('POST', `/teams/${team.id}/events`, EVENT);

  const buildShare = (itemId: string, audience = 'team') => ({
    itemType: 'drawing',
    itemId,
    teamId: team.id,
    audience,
  });

  async function createDrill(audience?: string) {
    const id = randomUUID();
    await owner('PUT', `/items/${id}`, DRILL);
    const share = audience ? await owner('POST', '/shares', buildShare(id, audience)) : undefined;
    return { id, path: `/items/${id}`, sharePath: `/shares/${share?.body.id}` };
  }

  const deletedDrill = await createDrill();
  await owner('DELETE', deletedDrill.path);
  const [teamDrill, staffDrill] = [await createDrill('team'), await createDrill('staff')];
  return {
    owner,
    player,
    outsider,
    anonymous,
    team,
    event,
    teamDrill,
    staffDrill,
    deletedDrill,
    createDrill,
    buildShare,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

type StatusCase = [
  name: string,
  status: number,
  code: string | undefined,
  sendRequest: (scenario: Scenario) => ReturnType<Send>,
];

const NO_CODE = undefined;

/** No case changes what another one reads, so all share one scenario. */
// prettier-ignore
export const STATUS_CASES: StatusCase[] = [
  ['sign-in options', 200, NO_CODE, ({ anonymous }) => anonymous('POST', '/auth/passkey/options', { email: 'new@example.test' })],
  ['sign-in with a malformed address', 400, 'validation_failed', ({ anonymous }) => anonymous('POST', '/auth/passkey/options', { email: 'new' })],
  ['own profile', 200, NO_CODE, ({ owner }) => owner('GET', '/me')],
  ['no session', 401, 'unauthenticated', ({ anonymous }) => anonymous('GET', '/me')],

  ['list teams', 200, NO_CODE, ({ player }) => player('GET', '/teams')],
  ['create a team', 201, NO_CODE, ({ outsider }) => outsider('POST', '/teams', TEAM)],
  ['create a team without a name', 400, 'validation_failed', ({ owner }) => owner('POST', '/teams', { ...TEAM, name: ' ' })],
  ['player creates a team', 403, 'coach_account_required', ({ player }) => player('POST', '/teams', TEAM)],
  ['join twice', 200, NO_CODE, ({ player, team }) => player('POST', '/teams/join', { code: team.inviteCode })],
  ['join with an unknown code', 404, 'invite_code_not_found', ({ player }) => player('POST', '/teams/join', { code: 'ZZZZZZ' })],
  ['outsider reads a team', 403, 'team_membership_required', ({ outsider, team }) => outsider('GET', `/teams/${team.id}`)],
  ['unknown team', 404, 'not_found', ({ owner }) => owner('GET', `/teams/${randomUUID()}`)],

  ['list events', 200, NO_CODE, ({ player, team }) => player('GET', `/teams/${team.id}/events`)],
  ['create an event', 201, NO_CODE, ({ owner, team }) => owner('POST', `/teams/${team.id}/events`, EVENT)],
  ['player creates an event', 403, 'team_coach_required', ({ player, team }) => player('POST', `/teams/${team.id}/events`, EVENT)],
  ['replace an event', 200, NO_CODE, ({ owner, event }) => owner('PUT', `/events/${event.id}`, EVENT)],
  ['answer an event', 204, NO_CODE, ({ player, event }) => player('PUT', `/events/${event.id}/rsvp`, { status: 'yes' })],
  ['unknown event', 404, 'not_found', ({ owner }) => owner('GET', `/events/${randomUUID()}`)],

  ['list own items', 200, NO_CODE, ({ owner }) => owner('GET', '/items')],
  ['list team items', 200, NO_CODE, ({ player, team }) => player('GET', `/teams/${team.id}/items`)],
  ['outsider lists team items', 403, 'team_membership_required', ({ outsider, team }) => outsider('GET', `/teams/${team.id}/items`)],
  ['create an item', 201, NO_CODE, ({ owner }) => owner('PUT', `/items/${randomUUID()}`, DRILL)],
  ['replace an item', 200, NO_CODE, ({ owner, teamDrill }) => owner('PUT', teamDrill.path, DRILL)],
  ['save without a title', 400, 'validation_failed', ({ owner, teamDrill }) => owner('PUT', teamDrill.path, { ...DRILL, title: '' })],
  ['player creates an item', 403, 'coach_account_required', ({ player }) => player('PUT', `/items/${randomUUID()}`, DRILL)],
  ['outsider replaces an item', 403, 'forbidden', ({ outsider, teamDrill }) => outsider('PUT', teamDrill.path, DRILL)],
  ['save a deleted item', 410, 'item_deleted', ({ owner, deletedDrill }) => owner('PUT', deletedDrill.path, DRILL)],
  ['player reads a team item', 200, NO_CODE, ({ player, teamDrill }) => player('GET', teamDrill.path)],
  ['player reads a staff item', 403, 'forbidden', ({ player, staffDrill }) => player('GET', staffDrill.path)],
  ['unknown item', 404, 'not_found', ({ owner }) => owner('GET', `/items/${randomUUID()}`)],
  ['read a deleted item', 410, 'item_deleted', ({ owner, deletedDrill }) => owner('GET', deletedDrill.path)],
  ['delete an item', 204, NO_CODE, async ({ owner, createDrill }) => owner('DELETE', (await createDrill()).path)],
  ['player deletes an item', 403, 'forbidden', ({ player, teamDrill }) => player('DELETE', teamDrill.path)],
  ['duplicate an item', 201, NO_CODE, ({ owner, teamDrill }) => owner('POST', `${teamDrill.path}/duplicate`)],

  ['read sharing', 200, NO_CODE, ({ owner, teamDrill }) => owner('GET', `${teamDrill.path}/sharing`)],
  ['share again', 201, NO_CODE, ({ owner, teamDrill, buildShare }) => owner('POST', '/shares', buildShare(teamDrill.id))],
  ['outsider shares an item', 403, 'forbidden', ({ outsider, teamDrill, buildShare }) => outsider('POST', '/shares', buildShare(teamDrill.id))],
  ['remove a share', 204, NO_CODE, async ({ owner, createDrill }) => owner('DELETE', (await createDrill('team')).sharePath)],
  ['remove an unknown share', 404, 'not_found', ({ owner }) => owner('DELETE', `/shares/${randomUUID()}`)],

  ['register an upload', 201, NO_CODE, ({ owner }) => owner('POST', '/uploads', { id: randomUUID(), kind: 'video', sizeBytes: 1 })],
  ['unknown upload', 404, 'not_found', ({ owner }) => owner('GET', `/uploads/${randomUUID()}`)],
  ['list videos', 200, NO_CODE, ({ owner }) => owner('GET', '/videos')],
  ['unknown video', 404, 'source_video_not_found', ({ owner }) => owner('GET', `/videos/${randomUUID()}`)],
  ['delete an unknown video', 404, 'not_found', ({ owner }) => owner('DELETE', `/videos/${randomUUID()}`)],
  ['unknown media', 404, 'not_found', ({ owner }) => owner('GET', `/media/${randomUUID()}`)],
];
