import { existsSync } from 'node:fs';
import { inArray } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus, getJson } from '../../../test/client.js';
import { shareItem } from '../../../test/item-builders.js';
import {
  createClip,
  createCutClip,
  createUpload,
  downloadMedia,
  getMediaPath,
  putClip,
  readFixture,
  uploadThumbnail,
  uploadVideo,
  uploadVoiceover,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { mediaFiles } from '../../db/schema/media.js';
import { enqueueJob } from '../../jobs/job.js';
import { deleteUnusedMediaJob } from './jobs/delete-unused-media-job.js';

const server = setUpTestServer();
let coach, sourceId;

beforeAll(async () => {
  coach = await createCoach(server);
  sourceId = await uploadVideo(server, coach);
});

async function filterStoredKeys(keys) {
  await server.runJobs();
  return keys.filter((key) => existsSync(getMediaPath(server, key)));
}

function scheduleSweep() {
  return enqueueJob(server.database, deleteUnusedMediaJob, {});
}

async function createNarratedClip(user, videoId) {
  const clip = await createCutClip(server, user, videoId, {
    voiceoverKey: await uploadVoiceover(server, user),
    voiceoverMs: 2000,
    thumbnailKey: await uploadThumbnail(server, user),
  });
  return { clip, keys: [clip.videoKey, clip.voiceoverKey, clip.thumbnailKey] };
}

describe('deleting a clip', () => {
  test("deletes its files and its revisions', and keeps the source", async () => {
    const { clip, keys } = await createNarratedClip(coach, sourceId);
    const { videoKey } = expectStatus(
      await putClip(coach, sourceId, { endMs: 5000 }, clip.id),
      200,
    );
    await server.runJobs();

    expectStatus(await coach.delete(`/items/${clip.id}`), 204);

    expect(await filterStoredKeys([...keys, videoKey, sourceId])).toEqual([sourceId]);
  });

  test('keeps the files that a copy uses', async () => {
    const { clip, keys } = await createNarratedClip(coach, sourceId);
    expectStatus(await coach.post(`/items/${clip.id}/duplicate`), 201);
    await coach.delete(`/items/${clip.id}`);
    expect(await filterStoredKeys(keys)).toEqual(keys);
  });
});

describe('deleting a source video', () => {
  test('frees its file, its thumbnail and its share of the quota', async () => {
    const user = await createCoach(server);
    const thumbnailKey = await uploadThumbnail(server, user);
    const id = await uploadVideo(server, user, { thumbnailKey });

    expectStatus(await user.delete(`/videos/${id}`), 204);

    expectStatus(await user.get(`/videos/${id}`), 404);
    expect(await filterStoredKeys([id, thumbnailKey])).toEqual([]);
    expect((await getJson(user, '/me/storage')).usedBytes).toBe(0);
  });

  test('first finishes a pending cut', async () => {
    const id = await uploadVideo(server, coach);
    const { videoKey } = await createClip(coach, id);

    await coach.delete(`/videos/${id}`);
    await deleteUnusedMediaJob.runJob(server, {});

    expect(await filterStoredKeys([id, videoKey])).toEqual([videoKey]);
  });

  test('leaves its clips editable', async () => {
    const id = await uploadVideo(server, coach);
    const clip = await createCutClip(server, coach, id);
    await coach.delete(`/videos/${id}`);
    await server.runJobs();

    const savedClip = expectStatus(await putClip(coach, id, { title: 'Renamed' }, clip.id), 200);

    expect(savedClip.videoStatus).toBe('ready');
  });
});

describe('the hourly sweep', () => {
  test('deletes unfinished and unused uploads after their retention, but no finished video', async () => {
    const keys = [
      await createUpload(coach, readFixture('silent.mp4')),
      await uploadVoiceover(server, coach),
      await uploadVideo(server, coach),
    ];
    await scheduleSweep();
    expect(await filterStoredKeys(keys)).toEqual(keys);

    await server.database
      .update(mediaFiles)
      .set({ retainedUntil: new Date(0) })
      .where(inArray(mediaFiles.id, keys));
    await scheduleSweep();

    expect(await filterStoredKeys(keys)).toEqual([keys[2]]);
  });

  test('keeps the files of a revision, so that restoring it plays', async () => {
    const { clip, keys } = await createNarratedClip(coach, sourceId);
    await putClip(coach, sourceId, { endMs: 5000 }, clip.id);
    await scheduleSweep();
    expect(await filterStoredKeys(keys)).toEqual(keys);

    const [revision] = (await getJson(coach, `/items/${clip.id}/revisions`)).data;
    const restoredClip = expectStatus(
      await coach.post(`/items/${clip.id}/revisions/${revision.id}/restore`),
      200,
    );

    expect(restoredClip).toMatchObject({
      videoKey: clip.videoKey,
      videoStatus: 'ready',
      voiceoverKey: clip.voiceoverKey,
    });
  });
});

describe('deleting an account', () => {
  test("removes the user's files from disk", async () => {
    const user = await createCoach(server);
    const thumbnailKey = await uploadThumbnail(server, user);
    const videoId = await uploadVideo(server, user, { thumbnailKey });
    const { keys } = await createNarratedClip(user, videoId);
    const unusedKeys = [
      await uploadVoiceover(server, user),
      await createUpload(user, Buffer.alloc(10)),
    ];

    expectStatus(await user.delete('/me'), 204);

    expect(await filterStoredKeys([videoId, thumbnailKey, ...keys, ...unusedKeys])).toEqual([]);
  });

  test('keeps the media of a copy that someone else holds', async () => {
    const { team, owner, staff } = await createTeamWithMembers(server);
    const videoId = await uploadVideo(server, staff);
    const { clip, keys } = await createNarratedClip(staff, videoId);
    await shareItem(staff, clip, team, 'staff');
    expectStatus(await owner.post(`/items/${clip.id}/duplicate`), 201);

    expectStatus(await staff.delete('/me'), 204);

    expect(await filterStoredKeys([videoId, ...keys])).toEqual(keys);
    expect((await downloadMedia(server, owner, clip.videoKey)).statusCode).toBe(200);
  });
});
