import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus } from '../../../test/client.js';
import {
  createCutClip,
  createUpload,
  readFixture,
  saveClip,
  sendChunk,
  uploadContent,
  uploadThumbnail,
  uploadVideo,
  uploadVoiceover,
} from '../../../test/media.js';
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
  return expectStatus(await owner.get(`/items/${id}`), 200);
}

describe('saving a clip', () => {
  it('cuts a new file for a new range', async () => {
    const clip = await createCutClip(server, owner, sourceId);

    const trimmed = expectStatus(await saveClip(owner, sourceId, { endMs: 6000 }, clip.id), 200);

    expect(trimmed.videoStatus).toBe('processing');
    expect(trimmed.videoKey).not.toBe(clip.videoKey);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('ready');
  });

  it('ignores a videoKey in the body', async () => {
    const clip = await createCutClip(server, owner, sourceId, { videoKey: sourceId });
    expect(clip.videoKey).not.toBe(sourceId);
  });

  it("refuses an end after the source's", async () => {
    const { errors } = expectStatus(await saveClip(owner, sourceId, { endMs: 6001 }), 400);
    expect(errors[0].path).toBe('endMs');
  });

  it('refuses a missing, unknown or failed source', async () => {
    const failedId = await uploadContent(server, owner, Buffer.from('not a video'));
    expectStatus(await saveClip(owner, null), 400);
    expectProblem(await saveClip(owner, randomUUID()), 404, 'source_video_not_found');
    expectProblem(await saveClip(owner, failedId), 409, 'source_video_failed');
  });

  it("refuses another user's voiceover", async () => {
    const voiceover = { voiceoverKey: await uploadVoiceover(server, staff), voiceoverMs: 2000 };
    expectProblem(await saveClip(owner, sourceId, voiceover), 403, 'upload_not_owned');
  });

  it('refuses the source video as a thumbnail', async () => {
    expectStatus(await saveClip(owner, sourceId, { thumbnailKey: sourceId }), 400);
  });

  it("accepts a stale edit that carries the owner's replaced thumbnail", async () => {
    const thumbnailKey = await uploadThumbnail(server, owner);
    const clip = await createCutClip(server, owner, sourceId, { thumbnailKey });
    await owner.post('/shares', {
      itemType: 'clip',
      itemId: clip.id,
      teamId: team.id,
      audience: 'staff',
    });
    expectStatus(await saveClip(owner, sourceId, { thumbnailKey: null }, clip.id), 200);

    expectStatus(await saveClip(staff, sourceId, { thumbnailKey }, clip.id), 200);
  });
});

describe('a clip of a source that is still uploading', () => {
  async function saveEarlyClip(content, overrides = {}) {
    const uploadId = await createUpload(owner, content);
    return { uploadId, clip: expectStatus(await saveClip(owner, uploadId, overrides), 201) };
  }

  it('is cut when the upload finishes', async () => {
    const { uploadId, clip } = await saveEarlyClip(video);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('processing');

    await sendChunk(owner, uploadId, video);

    expect((await getClipAfterJobs(clip)).videoStatus).toBe('ready');
  });

  it.each([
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

  it('fails when the upload is cancelled', async () => {
    const { uploadId, clip } = await saveEarlyClip(video);
    expectStatus(await owner.delete(`/videos/${uploadId}`), 204);
    expect((await getClipAfterJobs(clip)).videoStatus).toBe('failed');
  });
});

describe('a copy of a clip', () => {
  it('becomes ready with the pending cut of its original, and has no source', async () => {
    const clip = expectStatus(await saveClip(owner, sourceId), 201);
    const copy = expectStatus(await owner.post(`/items/${clip.id}/duplicate`), 201);
    expect(await getClipAfterJobs(copy)).toMatchObject({
      videoStatus: 'ready',
      videoKey: clip.videoKey,
      sourceVideoId: null,
    });
  });
});

describe("a clip of a colleague's video", () => {
  it('cannot be published', async () => {
    const clip = await createCutClip(server, staff, sourceId);
    const share = {
      itemType: 'clip',
      itemId: clip.id,
      audience: 'public',
      level: 'youth',
      hasVideoConsent: true,
    };

    expect((await staff.post('/shares', share)).json().code).toBe('clip_not_publishable');
  });
});

describe('an account over its quota', () => {
  const fullServer = setUpTestServer({ STORAGE_QUOTA_BYTES: String(video.length) });

  it('gets no further cut until it frees space and saves again', async () => {
    const coach = await createCoach(fullServer);
    const videoId = await uploadVideo(fullServer, coach);
    const firstClip = await createCutClip(fullServer, coach, videoId);
    const { id, video: failedVideo } = await createCutClip(fullServer, coach, videoId);
    expect(failedVideo.failureCode).toBe('quota_reached');
    await coach.delete(`/items/${firstClip.id}`);
    await fullServer.runJobs();

    await saveClip(coach, videoId, {}, id);
    await fullServer.runJobs();

    expect(expectStatus(await coach.get(`/items/${id}`), 200).videoStatus).toBe('ready');
  });
});

describe('listing the clips of a video', () => {
  it('returns the ranges of the caller’s own clips only', async () => {
    const videoId = await uploadVideo(server, owner, { teamId: team.id });
    const own = expectStatus(await saveClip(owner, videoId, { startMs: 1000, endMs: 3000 }), 201);
    await saveClip(staff, videoId);
    await saveClip(owner, sourceId);

    const { data } = expectStatus(await owner.get(`/videos/${videoId}/clips`), 200);

    expect(data).toMatchObject([{ id: own.id, startMs: 1000, endMs: 3000 }]);
  });
});
