import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import {
  createBlock,
  createDrawing,
  createPlan,
  createPlaylist,
  editItem,
  getItem,
  postShare,
  publishItem,
  saveFromDiscover,
  shareItem,
} from '../../../test/item-builders.js';
import { createClip, createCutClip, uploadVideo } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, reader, videoId;

beforeAll(async () => {
  ({ team, owner, staff } = await createTeamWithMembers(server));
  reader = await createCoach(server);
  videoId = await uploadVideo(server, owner, { teamId: team.id });
});

const PUBLIC_SHARE = { audience: 'public', level: 'youth' };

async function getDiscoverSharing(user, item) {
  return (await getJson(user, `/items/${item.id}/sharing`)).discover;
}

describe('video consent', () => {
  test.each([
    ['clip', (clip) => clip],
    ['playlist', (clip) => createPlaylist(owner, [clip])],
    ['plan with a clip', (clip) => createPlan(owner, [clip])],
  ])('is required to publish a %s', async (_name, createPublishedItem) => {
    const item = await createPublishedItem(await createClip(owner, videoId));

    expect((await getDiscoverSharing(owner, item)).needsVideoConsent).toBe(true);
    expectProblem(await postShare(owner, item, PUBLIC_SHARE), 400, 'video_consent_required');
  });

  test('is not asked for an item without video', async () => {
    const plan = await createPlan(owner, [await createDrawing(owner)]);

    expectStatus(await postShare(owner, plan, PUBLIC_SHARE), 201);
  });

  test('keeps a clip that was added later private until the owner confirms again', async () => {
    const playlist = await createPlaylist(owner, [await createClip(owner, videoId)]);
    await publishItem(owner, playlist);
    await editItem(owner, playlist, {
      clipIds: [...playlist.clipIds, (await createClip(owner, videoId)).id],
    });
    expect((await getItem(reader, playlist)).clips).toHaveLength(1);

    await publishItem(owner, playlist);

    expect((await getItem(reader, playlist)).clips).toHaveLength(2);
  });

  test('ends when the clip gets another source video', async () => {
    const clip = await createClip(owner, videoId);
    await publishItem(owner, clip);

    await editItem(owner, clip, { sourceVideoId: await uploadVideo(server, owner) });

    expectStatus(await reader.get(`/items/${clip.id}`), 403);
  });

  test.each([{ startMs: 0 }, { endMs: 3000 }])('ends when the clip grows by %o', async (range) => {
    const clip = await createClip(owner, videoId, { startMs: 500, endMs: 2500 });
    await publishItem(owner, clip);

    await editItem(owner, clip, range);

    expectStatus(await reader.get(`/items/${clip.id}`), 403);
  });

  test('remains when the clip is shortened', async () => {
    const clip = await createClip(owner, videoId, { startMs: 500, endMs: 2500 });
    await publishItem(owner, clip);

    await editItem(owner, clip, { startMs: 1000 });

    expectStatus(await reader.get(`/items/${clip.id}`), 200);
  });

  test('remains after the deletion of the source video', async () => {
    const sourceVideoId = await uploadVideo(server, owner);
    const clip = await createCutClip(server, owner, sourceVideoId);
    await publishItem(owner, clip);
    expectStatus(await owner.delete(`/videos/${sourceVideoId}`), 204);

    await editItem(owner, await getItem(owner, clip), { title: 'Renamed' });

    expect((await getItem(reader, clip)).title).toBe('Renamed');
  });
});

describe("a clip of someone else's video", () => {
  test('cannot be published', async () => {
    const clip = await createClip(staff, videoId);

    expect((await getDiscoverSharing(staff, clip)).refusal).toBe('clip_not_publishable');
    expectProblem(
      await postShare(staff, clip, { ...PUBLIC_SHARE, hasVideoConsent: true }),
      403,
      'clip_not_publishable',
    );
  });

  test('does not become public through a playlist', async () => {
    const clip = await createClip(staff, videoId);
    const playlist = await createPlaylist(staff, [clip]);

    await publishItem(staff, playlist);

    expect((await getDiscoverSharing(staff, playlist)).children).toMatchObject([
      { visibility: 'not_publishable' },
    ]);
    expectStatus(await reader.get(`/items/${clip.id}`), 403);
  });

  test('includes a copy saved from Discover', async () => {
    const clip = await createClip(owner, videoId);
    await publishItem(owner, clip);
    const copy = await saveFromDiscover(reader, clip);

    expectProblem(
      await postShare(reader, copy, { ...PUBLIC_SHARE, hasVideoConsent: true }),
      403,
      'clip_not_publishable',
    );
  });
});

test("publishes nothing of a plan's team", async () => {
  const plan = await createPlan(owner, [], {
    date: '2027-03-02',
    blocks: [createBlock({ leaderName: 'Sam Staff' })],
  });
  await shareItem(owner, plan, team);
  await publishItem(owner, plan);

  const responses = [
    await reader.get('/discover?itemType=plan'),
    await reader.get(`/discover/${plan.id}`),
    await reader.get(`/items/${plan.id}`),
    await reader.post(`/discover/${plan.id}/save`),
  ];

  for (const { body } of responses) {
    expect(body).toContain('Tuesday');
    for (const secret of ['Sam Staff', '2027-03-02', team.name, team.id, owner.email])
      expect(body).not.toContain(secret);
  }
});
