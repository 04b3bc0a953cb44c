import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createCoach, createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { createClient, expectStatus, getJson, listAllIds } from '../../../test/client.js';
import {
  createBlock,
  createDrawing,
  createPlan,
  createPlaylist,
  createShape,
  listTitles,
  publishItem,
  shareItem,
} from '../../../test/item-builders.js';
import {
  createCutClip,
  readFixture,
  uploadThumbnail,
  uploadVideo,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

describe('My Library', () => {
  let coach, drill, clip;

  beforeAll(async () => {
    coach = await createCoach(server);
    await createDrawing(await createCoach(server), { title: 'Of another coach', tags: ['Other'] });
    drill = await createDrawing(coach, {
      title: 'Drill',
      tags: ['Défense', 'Passing'],
      frames: [{ shapes: [createShape()] }, { shapes: [] }],
    });
    await createDrawing(coach, {
      title: 'System',
      kind: 'system',
      sport: 'hockey',
      tags: ['Défense'],
    });
    const blocks = [
      createBlock({ minutes: 20, drawingId: drill.id }),
      createBlock({ minutes: 25 }),
    ];
    await createPlan(coach, [], { title: 'Plan', blocks, tags: ['defense'] });
    clip = await createCutClip(server, coach, await uploadVideo(server, coach), {
      title: 'Clip',
      thumbnailKey: await uploadThumbnail(server, coach),
      annotations: [{ atMs: 500, holdMs: 3000, shapes: [] }],
    });
    await createPlaylist(coach, [clip], { title: 'Playlist' });
  });

  async function getSummary(query) {
    return (await getJson(coach, '/items', query)).data[0];
  }

  test.each([
    [{}, ['Playlist', 'Clip', 'Plan', 'System', 'Drill']],
    [{ itemType: 'drawing' }, ['System', 'Drill']],
    [{ kind: 'drill' }, ['Drill']],
    [{ sport: 'hockey' }, ['System']],
    [{ tag: 'DEFENSE' }, ['Plan', 'System', 'Drill']],
    [{ tag: 'defense', sport: 'soccer', itemType: 'drawing' }, ['Drill']],
  ])('filters by %j, newest first', async (query, expected) => {
    expect(await listTitles(coach, '/items', query)).toEqual(expected);
  });

  test('pages through every item once', async () => {
    expect(await listAllIds(coach, '/items', { limit: 2 })).toEqual(
      await listAllIds(coach, '/items'),
    );
  });

  test('gives a drawing its first frame only', async () => {
    const summary = await getSummary({ kind: 'drill' });

    expect(summary).toMatchObject({ firstFrame: drill.frames[0], frameCount: 2 });
    expect(summary).not.toHaveProperty('frames');
  });

  test('gives a plan its minutes and drill thumbnails', async () => {
    expect(await getSummary({ itemType: 'plan' })).toMatchObject({
      blockMinutes: [20, 25],
      totalMinutes: 45,
      drawings: [{ firstFrame: drill.frames[0] }],
    });
  });

  test.each(['clip', 'playlist'])(
    'gives a %s its played length and a thumbnail URL',
    async (itemType) => {
      const { durationMs, thumbnailUrl } = await getSummary({ itemType });

      expect(durationMs).toBe(5000);
      expect((await createClient(server).get(thumbnailUrl)).rawPayload).toEqual(
        readFixture('thumbnail.jpg'),
      );
    },
  );

  test('counts the items by type', async () => {
    expect(await getJson(coach, '/items/counts')).toEqual({
      drills: 1,
      systems: 1,
      plans: 1,
      clips: 1,
      playlists: 1,
    });
  });

  test('lists the tags, most used first, in their commonest spelling', async () => {
    expect((await getJson(coach, '/items/tags')).data).toEqual([
      { tag: 'Défense', itemCount: 3 },
      { tag: 'Passing', itemCount: 1 },
    ]);
  });
});

describe('the team library', () => {
  let team, owner, staff, player, path;

  beforeAll(async () => {
    ({ team, owner, staff, player } = await createTeamWithMembers(server));
    path = `/teams/${team.id}/items`;
    await createDrawing(owner, { title: 'Private' });
    await shareItem(
      owner,
      await createDrawing(owner, { title: 'For another team' }),
      await createTeam(owner),
    );
    await shareItem(owner, await createPlan(owner, [], { title: 'For staff' }), team, 'staff');
    await shareItem(staff, await createDrawing(staff, { title: 'For everyone' }), team);
  });

  test('shows coaches every share, newest first', async () => {
    expect(await listTitles(staff, path)).toEqual(['For everyone', 'For staff']);
  });

  test('hides staff shares from players, also in a search', async () => {
    expect(await listTitles(player, path)).toEqual(['For everyone']);
    expect(await listTitles(player, path, { search: 'staff' })).toEqual([]);
  });

  test('supplies the recent items of the hub', async () => {
    expect((await getJson(player, `/teams/${team.id}/hub`)).recentItems).toMatchObject([
      { title: 'For everyone' },
    ]);
  });

  test('refuses a non-member', async () => {
    expectStatus(await (await createCoach(server)).get(path), 403);
  });
});

test('runs as many queries for many items and children as for one', async () => {
  const coach = await createCoach(server);
  const team = await createTeam(coach);

  async function countQueries(size) {
    const drawings = await Promise.all(Array.from({ length: size }, () => createDrawing(coach)));
    const plan = await createPlan(coach, drawings);
    for (const item of [...drawings, plan])
      await Promise.all([shareItem(coach, item, team), publishItem(coach, item)]);

    const query = vi.spyOn(server.database.$client, 'query');
    const paths = [
      '/items',
      `/teams/${team.id}/items`,
      '/discover',
      `/items/${plan.id}`,
      `/items/${plan.id}/sharing`,
    ];
    for (const path of paths) await getJson(coach, path);
    const queryCount = query.mock.calls.length;
    query.mockRestore();
    return queryCount;
  }

  const smallCount = await countQueries(1);

  expect(smallCount).toBeGreaterThan(0);
  expect(await countQueries(6)).toBe(smallCount);
});
