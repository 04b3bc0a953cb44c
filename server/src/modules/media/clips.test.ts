import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { shareItem } from '../../../test/item-builders.js';
import {
  createClip,
  createCutClip,
  createUpload,
  putClip,
  readFixture,
  sendChunk,
  uploadContent,
  uploadThumbnail,
  uploadVideo,
  uploadVoiceover,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
const video = readFixture('h264-gps.mp4');
let team, owner, staff, sourceId;

beforeAll(async () => {
  ({ team, owner, staff } = await createTeamWithMembers(server));
  sourceId = await uploadVideo(server, owner, { teamId: team.id });
});

async function getClipAfterJobs({ id }) {
  await server.runJobs();
  return getJson(owner, `/items/${id}`);
}

describe('saving a clip', () => {
  test('cuts a new file for a new range', async () => {
    const clip = await createCutClip(server, owner, sourceId);

    const trimmedClip = expectStatus(await putClip(owner, sourceId, { endMs: 6000 }, clip.id), 200);

    expect(trimmedClip.videoStatus).toBe('processing');
    expect(trimmedClip.videoKey).not.toBe(clip.videoKey);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('ready');
  });

  test('ignores a videoKey in the body', async () => {
    const clip = await createCutClip(server, owner, sourceId, { videoKey: sourceId });
    expect(clip.videoKey).not.toBe(sourceId);
  });

  test("refuses an end after the source's", async () => {
    const { errors } = expectStatus(await putClip(owner, sourceId, { endMs: 6001 }), 400);
    expect(errors[0].path).toBe('endMs');
  });

  test('refuses a missing source', async () => {
    expectProblem(await putClip(owner, null), 400, 'validation_failed');
  });

  test('refuses an unknown source', async () => {
    expectProblem(await putClip(owner, randomUUID()), 404, 'source_video_not_found');
  });

  test('refuses a failed source', async () => {
    const failedId = await uploadContent(server, owner, Buffer.from('not a video'));

    expectProblem(await putClip(owner, failedId), 409, 'source_video_failed');
  });

  test("refuses another user's voiceover", async () => {
    const voiceover = { voiceoverKey: await uploadVoiceover(server, staff), voiceoverMs: 2000 };
    expectProblem(await putClip(owner, sourceId, voiceover), 403, 'upload_not_owned');
  });

  test('refuses the source video as a thumbnail', async () => {
    expectStatus(await putClip(owner, sourceId, { thumbnailKey: sourceId }), 400);
  });

  test("accepts a stale edit that carries the owner's replaced thumbnail", async () => {
    const thumbnailKey = await uploadThumbnail(server, owner);
    const clip = await createCutClip(server, owner, sourceId, { thumbnailKey });
    await shareItem(owner, clip, team, 'staff');
    expectStatus(await putClip(owner, sourceId, { thumbnailKey: null }, clip.id), 200);

    expectStatus(await putClip(staff, sourceId, { thumbnailKey }, clip.id), 200);
  });
});

describe('a clip of a source that is still uploading', () => {
  async function saveEarlyClip(content, overrides = {}) {
    const uploadId = await createUpload(owner, content);
    return { uploadId, clip: await createClip(owner, uploadId, overrides) };
  }

  test('is cut when the upload finishes', async () => {
    const { uploadId, clip } = await saveEarlyClip(video);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('processing');

    await sendChunk(owner, uploadId, video);

    expect((await getClipAfterJobs(clip)).videoStatus).toBe('ready');
  });

  test.each([
    ['source_unavailable', Buffer.from('not a video'), {}],
    ['range_out_of_bounds', video, { endMs: 9000 }],
  ])('fails with %s', async (failureCode, content, overrides) => {
    const { uploadId, clip } = await saveEarlyClip(content, overrides);
    await sendChunk(owner, uploadId, content);
    expect(await getClipAfterJobs(clip)).toMatchObject({
      videoStatus: 'failed',
      video: { failureCode },
    });
  });

  test('fails when the upload is cancelled', async () => {
    const { uploadId, clip } = await saveEarlyClip(video);
    expectStatus(await owner.delete(`/videos/${uploadId}`), 204);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('failed');
  });
});

describe('a copy of a clip', () => {
  test('becomes ready with the pending cut of its original, and has no source', async () => {
    const clip = await createClip(owner, sourceId);
    const copy = expectStatus(await owner.post(`/items/${clip.id}/duplicate`), 201);
    expect(await getClipAfterJobs(copy)).toMatchObject({
      videoStatus: 'ready',
      videoKey: clip.videoKey,
      sourceVideoId: null,
    });
  });
});

describe('an account over its quota', () => {
  const fullServer = setUpTestServer({ STORAGE_QUOTA_BYTES: String(video.length) });

  test('gets no further cut until it frees space and saves again', async () => {
    const coach = await createCoach(fullServer);
    const videoId = await uploadVideo(fullServer, coach);
    const firstClip = await createCutClip(fullServer, coach, videoId);
    const { id, video: failedVideo } = await createCutClip(fullServer, coach, videoId);
    expect(failedVideo.failureCode).toBe('quota_reached');
    await coach.delete(`/items/${firstClip.id}`);
    await fullServer.runJobs();

    await putClip(coach, videoId, {}, id);
    await fullServer.runJobs();

    expect((await getJson(coach, `/items/${id}`)).videoStatus).toBe('ready');
  });

  test('can rename a refused clip after deleting its source', async () => {
    const coach = await createCoach(fullServer);
    const videoId = await uploadVideo(fullServer, coach);
    await createCutClip(fullServer, coach, videoId);
    const refusedClip = await createCutClip(fullServer, coach, videoId);
    expectStatus(await coach.delete(`/videos/${videoId}`), 204);

    const response = await putClip(coach, videoId, { title: 'Renamed' }, refusedClip.id);

    expect(expectStatus(response, 200)).toMatchObject({ title: 'Renamed', videoStatus: 'failed' });
  });
});

describe('listing the clips of a video', () => {
  test('returns the ranges of the caller’s own clips only', async () => {
    const videoId = await uploadVideo(server, owner, { teamId: team.id });
    const ownClip = await createClip(owner, videoId, { startMs: 1000, endMs: 3000 });
    await putClip(staff, videoId);
    await putClip(owner, sourceId);

    const { data } = await getJson(owner, `/videos/${videoId}/clips`);

    expect(data).toMatchObject([{ id: ownClip.id, startMs: 1000, endMs: 3000 }]);
  });
});
