import { beforeAll, describe, expect, test } from 'vitest';
import {
  addStaff,
  createCoach,
  createPlayer,
  createTeamWithMembers,
} from '../../../test/builders.js';
import { expectStatus } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  createPlaylist,
  getItem,
  postShare,
  publishItem,
  putItem,
  shareItem,
} from '../../../test/item-builders.js';
import { createClip, uploadVideo } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, callers, author, videoId;

beforeAll(async () => {
  const members = await createTeamWithMembers(server);
  team = members.team;
  author = await addStaff(server, members.owner, team, 'Avery Author');
  videoId = await uploadVideo(server, author);
  const coachAsPlayer = await createCoach(server);
  await coachAsPlayer.post('/teams/join', { code: team.inviteCode });
  callers = {
    'item owner': author,
    'team owner': members.owner,
    staff: members.staff,
    player: members.player,
    'coach account that plays': coachAsPlayer,
    'other coach': await createCoach(server),
    'other player': await createPlayer(server),
  };
});

const CREATE_BY_TYPE = {
  drawing: () => createDrawing(author),
  plan: () => createPlan(author),
  clip: async () => await createClip(author, videoId),
  playlist: () => createPlaylist(author),
};

function createShare(item, audience) {
  if (audience === 'none') return undefined;
  return audience === 'public'
    ? publishItem(author, item)
    : shareItem(author, item, team, audience);
}

// [read, edit, share, delete]. "share" repeats the existing share, or else shares to the team.
const OWNER_STATUSES = [200, 200, 201, 204];
const EDITOR_STATUSES = [200, 200, 201, 403];
const READER_STATUSES = [200, 403, 403, 403];
const FORBIDDEN_STATUSES = [403, 403, 403, 403];
const ACCESS_TABLE = {
  'item owner': {
    none: OWNER_STATUSES,
    staff: OWNER_STATUSES,
    team: OWNER_STATUSES,
    public: OWNER_STATUSES,
  },
  'team owner': {
    none: FORBIDDEN_STATUSES,
    staff: EDITOR_STATUSES,
    team: EDITOR_STATUSES,
    public: READER_STATUSES,
  },
  staff: {
    none: FORBIDDEN_STATUSES,
    staff: EDITOR_STATUSES,
    team: EDITOR_STATUSES,
    public: READER_STATUSES,
  },
  player: {
    none: FORBIDDEN_STATUSES,
    staff: FORBIDDEN_STATUSES,
    team: READER_STATUSES,
    public: FORBIDDEN_STATUSES,
  },
  'coach account that plays': {
    none: FORBIDDEN_STATUSES,
    staff: FORBIDDEN_STATUSES,
    team: READER_STATUSES,
    public: READER_STATUSES,
  },
  'other coach': {
    none: FORBIDDEN_STATUSES,
    staff: FORBIDDEN_STATUSES,
    team: FORBIDDEN_STATUSES,
    public: READER_STATUSES,
  },
  'other player': {
    none: FORBIDDEN_STATUSES,
    staff: FORBIDDEN_STATUSES,
    team: FORBIDDEN_STATUSES,
    public: FORBIDDEN_STATUSES,
  },
};
const CELLS = Object.entries(ACCESS_TABLE).flatMap(([callerName, row]) =>
  Object.entries(row).map(([audience, expected]) => ({ callerName, audience, expected })),
);

describe.each(Object.keys(CREATE_BY_TYPE))('access to a %s', (itemType) => {
  test.each(CELLS)(
    '$callerName with share $audience gets $expected',
    async ({ callerName, audience, expected }) => {
      const caller = callers[callerName];
      const item = await CREATE_BY_TYPE[itemType]();
      await createShare(item, audience);
      const shareFields =
        audience === 'public' ? { audience, level: 'club' } : { audience: 'team', teamId: team.id };

      const responses = [
        await caller.get(`/items/${item.id}`),
        await putItem(caller, item, { title: 'Edited' }),
        await postShare(caller, item, shareFields),
        await caller.delete(`/items/${item.id}`),
      ];

      expect(responses.map((response) => response.statusCode)).toEqual(expected);
    },
  );
});

describe('the routes that follow from edit access', () => {
  test.each(CELLS)(
    '$callerName with share $audience',
    async ({ callerName, audience, expected }) => {
      const caller = callers[callerName];
      const item = await createDrawing(author);
      await createShare(item, audience);
      const canEdit = expected[1] === 200;

      const responses = [
        await caller.get(`/items/${item.id}/revisions`),
        await caller.get(`/items/${item.id}/sharing`),
        await caller.post(`/items/${item.id}/duplicate`),
      ];

      expect(responses.map((response) => response.statusCode)).toEqual(
        canEdit ? [200, 200, 201] : [403, 403, 403],
      );
    },
  );
});

describe('removing a share', () => {
  test.each(CELLS.filter(({ audience }) => audience !== 'none'))(
    '$callerName with share $audience',
    async ({ callerName, audience, expected }) => {
      const share = await createShare(await createDrawing(author), audience);
      const canShare = expected[2] === 201;

      expectStatus(await callers[callerName].delete(`/shares/${share.id}`), canShare ? 204 : 403);
    },
  );
});

test('reports canEdit to a coach and not to a player', async () => {
  const drawing = await createDrawing(author);
  await shareItem(author, drawing, team);

  expect((await getItem(callers.staff, drawing)).canEdit).toBe(true);
  expect((await getItem(callers.player, drawing)).canEdit).toBe(false);
});
