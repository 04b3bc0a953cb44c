import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { addStaff, createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { createClient, expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { shareItem } from '../../../test/item-builders.js';
import {
  createCutClip,
  createUpload,
  downloadMedia,
  putClip,
  readFixture,
  uploadThumbnail,
  uploadVideo,
  uploadVoiceover,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { signMediaUrl } from './signed-url.js';

const server = setUpTestServer();
const video = readFixture('h264-gps.mp4');
let team, owner, staff, player, outsider, privateId;

beforeAll(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server));
  outsider = await createCoach(server);
  privateId = await uploadVideo(server, owner);
});

async function createSharedClip(overrides = {}) {
  const clip = await createCutClip(server, owner, privateId, overrides);
  return { clip, share: await shareItem(owner, clip, team) };
}

async function getMediaStatuses(users, key) {
  const responses = await Promise.all(users.map((user) => user.get(`/media/${key}`)));
  return responses.map((response) => response.statusCode);
}

async function listVideoIds(user) {
  return (await getJson(user, '/videos')).data.map(({ id }) => id);
}

describe('a source video', () => {
  test('is readable only by its owner, even when a clip of it is shared', async () => {
    await createSharedClip();
    expect(await getMediaStatuses([owner, staff, player, outsider], privateId)).toEqual([
      200, 403, 403, 403,
    ]);
    expectStatus(await staff.get(`/videos/${privateId}`), 403);
    expect(await listVideoIds(staff)).not.toContain(privateId);
  });

  test('is readable, with its thumbnail, by the coaches of the team that it is opened to', async () => {
    const thumbnailKey = await uploadThumbnail(server, owner);
    const id = await uploadVideo(server, owner, { thumbnailKey });

    expectStatus(await owner.patch(`/videos/${id}`, { teamId: team.id }), 200);

    expect(await getMediaStatuses([staff, player, outsider], id)).toEqual([200, 403, 403]);
    expect(await getMediaStatuses([staff, player, outsider], thumbnailKey)).toEqual([
      200, 403, 403,
    ]);
    expect(await listVideoIds(staff)).toContain(id);
  });

  test('is private again after its team is cleared', async () => {
    const id = await uploadVideo(server, owner, { teamId: team.id });
    expectStatus(await owner.patch(`/videos/${id}`, { teamId: null }), 200);
    expectStatus(await staff.get(`/media/${id}`), 403);
  });

  test('is closed to a team that its owner has left', async () => {
    const departingCoach = await addStaff(server, owner, team);
    const id = await uploadVideo(server, departingCoach, { teamId: team.id });
    expectStatus(
      await departingCoach.delete(`/teams/${team.id}/members/${departingCoach.id}`),
      204,
    );
    expectStatus(await owner.get(`/media/${id}`), 403);
  });

  test('is neither changed nor deleted by another coach', async () => {
    const id = await uploadVideo(server, owner, { teamId: team.id });
    expectStatus(await staff.patch(`/videos/${id}`, { fileName: 'Mine' }), 403);
    expectStatus(await staff.delete(`/videos/${id}`), 403);
  });

  test('is renamed by its owner', async () => {
    const id = await createUpload(owner, video);

    const response = await owner.patch(`/videos/${id}`, { fileName: ' Period 1 ' });

    expect(expectStatus(response, 200).fileName).toBe('Period 1');
  });

  test('is listed newest first, page by page', async () => {
    const coach = await createCoach(server);
    const ids = [await uploadVideo(server, coach), await createUpload(coach, video)];

    const firstPage = await getJson(coach, '/videos?limit=1');
    const secondPage = await getJson(coach, `/videos?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.data, ...secondPage.data]).toMatchObject([
      { id: ids[1], status: 'uploading' },
      { id: ids[0], status: 'ready', durationMs: 6000, sizeBytes: video.length },
    ]);
  });

  test('cannot be clipped without access', async () => {
    expectProblem(await putClip(outsider, privateId), 403, 'source_video_forbidden');
  });

  test.each([
    ['start', { startMs: 0 }],
    ['end', { endMs: 6000 }],
    ['end while omitting the source', { endMs: 6000, sourceVideoId: null }],
  ])("keeps an editor without access from changing a clip's %s", async (_name, changes) => {
    const { clip } = await createSharedClip();
    expectProblem(await putClip(staff, privateId, changes, clip.id), 403, 'source_video_forbidden');
  });

  test("is not needed to change a clip's title", async () => {
    const { clip } = await createSharedClip();
    const savedClip = expectStatus(
      await putClip(staff, privateId, { title: 'Renamed' }, clip.id),
      200,
    );
    expect(savedClip).toMatchObject({ videoKey: clip.videoKey, videoStatus: 'ready' });
  });
});

describe("a clip's files", () => {
  test('are readable exactly while the clip is', async () => {
    const attachments = {
      voiceoverKey: await uploadVoiceover(server, owner),
      voiceoverMs: 2000,
      thumbnailKey: await uploadThumbnail(server, owner),
    };
    const { clip, share } = await createSharedClip(attachments);
    const keys = [clip.videoKey, clip.voiceoverKey, clip.thumbnailKey];
    for (const key of keys)
      expect(await getMediaStatuses([player, outsider], key)).toEqual([200, 403]);

    expectStatus(await owner.delete(`/shares/${share.id}`), 204);

    for (const key of keys) expectStatus(await player.get(`/media/${key}`), 403);
  });
});

describe('a signed URL', () => {
  test('serves a range', async () => {
    const response = await downloadMedia(server, owner, privateId, { range: 'bytes=100-199' });
    expect(response.statusCode).toBe(206);
    expect(response.rawPayload).toEqual(video.subarray(100, 200));
    expect(response.headers['cache-control']).toMatch(/^private/);
  });

  test('answers a range past the end with 416', async () => {
    const response = await downloadMedia(server, owner, privateId, {
      range: `bytes=${video.length}-`,
    });
    expectProblem(response, 416, 'range_not_satisfiable');
    expect(response.headers['content-range']).toBe(`bytes */${video.length}`);
  });

  test('answers an If-Match that does not hold with 412', async () => {
    const response = await downloadMedia(server, owner, privateId, { 'if-match': '"other"' });
    expectProblem(response, 412, 'precondition_failed');
  });

  test('is refused 15 minutes after it was issued', async () => {
    const { url } = signMediaUrl(
      server.config.MEDIA_SIGNING_SECRET,
      privateId,
      new Date(Date.now() - 15 * 60_000),
    );
    expectStatus(await createClient(server).get(url), 403);
  });

  test('is refused with another key, expiry or signature', async () => {
    const { url } = await getJson(owner, `/media/${privateId}`);
    const alteredUrls = [
      url.replace(privateId, randomUUID()),
      url.replace('expires=', 'expires=1'),
      `${url}x`,
    ];
    for (const alteredUrl of alteredUrls)
      expectStatus(await createClient(server).get(alteredUrl), 403);
  });

  test('is not issued for an unfinished upload', async () => {
    expectProblem(
      await owner.get(`/media/${await createUpload(owner, video)}`),
      409,
      'media_not_ready',
    );
  });
});
