import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createCoach, createTeam } from '../builders.js';
import { createClient, expectStatus, listAllIds } from '../client.js';
import { createDrawing } from '../item-builders.js';
import {
  createClip,
  createCutClip,
  createUpload,
  downloadMedia,
  getMediaPath,
  getUploadOffset,
  openChunkRequest,
  sendChunk,
  uploadVideo,
} from '../media-builders.js';
import { startServerProcess } from '../server-process.js';
import { setUpTestServer } from '../test-server.js';
import { lockRows, waitUntilCut, waitUntilJobsFinish } from './support.js';

// Some tests start two processes, one after the other.
vi.setConfig({ testTimeout: 150_000 });

const MEBIBYTE = 1024 ** 2;
// It has no job runner, so a job that it enqueues waits for a server process.
const server = setUpTestServer();

async function killDuringJob(mediaKey) {
  const lock = await lockRows(server, 'media_files', 'id', mediaKey);
  const serverProcess = await startServerProcess(server);
  await lock.waitUntilBlocking();
  await serverProcess.stopServer('SIGKILL');
  await lock.releaseLocks();
}

test('an upload that is killed inside a chunk resumes to the same bytes', async () => {
  const serverProcess = await startServerProcess(server);
  const coach = await createCoach(server);
  const client = createClient(serverProcess, coach.token);
  const content = randomBytes(12 * MEBIBYTE);
  const id = await createUpload(client, content);
  expectStatus(await sendChunk(client, id, content, 0, MEBIBYTE), 204);

  const chunkRequest = await openChunkRequest(serverProcess, coach, id, content, MEBIBYTE);
  chunkRequest.write(content.subarray(MEBIBYTE, -1));
  await expect.poll(() => getUploadOffset(coach, id)).toBeGreaterThan(MEBIBYTE);
  await Promise.all([once(chunkRequest, 'error'), serverProcess.stopServer('SIGKILL')]);

  expectStatus(await sendChunk(coach, id, content, await getUploadOffset(coach, id)), 204);
  expect(readFileSync(getMediaPath(server, id)).equals(content)).toBe(true);
});

test('a cut that is killed before its commit finishes after a restart', async () => {
  const coach = await createCoach(server);
  const sourceId = await uploadVideo(server, coach);
  const uninterruptedClip = await createCutClip(server, coach, sourceId);
  const clip = await createClip(coach, sourceId);

  await killDuringJob(clip.videoKey);
  await startServerProcess(server);

  await waitUntilCut(coach, clip);
  const { rawPayload } = await downloadMedia(server, coach, clip.videoKey);
  expect(rawPayload).toHaveLength(uninterruptedClip.video.sizeBytes);
});

test('an account deletion that is killed before its commit deletes nothing', async () => {
  const coach = await createCoach(server);
  const team = await createTeam(coach);
  const drawing = await createDrawing(coach);
  // The sessions are deleted after the teams and items.
  const lock = await lockRows(server, 'sessions', 'user_id', coach.id);
  const serverProcess = await startServerProcess(server);

  const deletion = createClient(serverProcess, coach.token).delete('/me');
  await lock.waitUntilBlocking();
  await Promise.all([expect(deletion).rejects.toThrow(), serverProcess.stopServer('SIGKILL')]);
  await lock.releaseLocks();

  expect(await listAllIds(coach, '/teams')).toEqual([team.id]);
  expect(await listAllIds(coach, '/items')).toEqual([drawing.id]);
  expectStatus(await coach.delete('/me'), 204);
});

test("a deleted account's files are removed after a restart, when their removal was killed", async () => {
  const coach = await createCoach(server);
  const sourceId = await uploadVideo(server, coach);
  const { videoKey } = await createCutClip(server, coach, sourceId);
  expectStatus(await coach.delete('/me'), 204);

  await killDuringJob(sourceId);
  expect(existsSync(getMediaPath(server, sourceId))).toBe(true);
  await startServerProcess(server);

  await waitUntilJobsFinish(server);
  expect([sourceId, videoKey].filter((key) => existsSync(getMediaPath(server, key)))).toEqual([]);
});
