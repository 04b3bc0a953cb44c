import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FileStore } from '../src/modules/media/file-store.js';
import { createClient, expectStatus } from './client.js';

export function readFixture(name) {
  return readFileSync(new URL(`./fixtures/${name}`, import.meta.url));
}

export function getMediaPath(server, key) {
  return new FileStore(server.config).getPath(key);
}

export async function createUpload(user, content, overrides = {}) {
  const body = { kind: 'video', sizeBytes: content.length, ...overrides };
  return expectStatus(await user.post('/uploads', body), 201).id;
}

/** Sends the bytes of `content` from `start` up to, but not including, `end`. */
export function sendChunk(user, id, content, start = 0, end = content.length) {
  return user.send('PUT', `/uploads/${id}`, content.subarray(start, end), {
    'content-type': 'application/octet-stream',
    'content-range': `bytes ${start}-${end - 1}/${content.length}`,
  });
}

/** Uploads and probes `content`. Returns the id, which is also the storage key. */
export async function uploadContent(server, user, content, overrides = {}) {
  const id = await createUpload(user, content, overrides);
  expectStatus(await sendChunk(user, id, content), 204);
  await server.runJobs();
  return id;
}

/** A ready source video of 6 seconds. */
export function uploadVideo(server, user, overrides = {}) {
  return uploadContent(server, user, readFixture('h264-gps.mp4'), overrides);
}

export function uploadVoiceover(server, user) {
  return uploadContent(server, user, readFixture('voiceover.m4a'), { kind: 'voiceover' });
}

export function uploadThumbnail(server, user) {
  return uploadContent(server, user, readFixture('thumbnail.jpg'), { kind: 'thumbnail' });
}

export function saveClip(user, sourceVideoId, overrides = {}, id = randomUUID()) {
  const body = { itemType: 'clip', title: 'Breakout', sport: 'soccer', startMs: 2500, endMs: 4500 };
  return user.put(`/items/${id}`, { ...body, sourceVideoId, ...overrides });
}

/** Saves a clip, runs its cut and returns the stored item. */
export async function createCutClip(server, user, sourceVideoId, overrides = {}) {
  const { id } = expectStatus(await saveClip(user, sourceVideoId, overrides), 201);
  await server.runJobs();
  return expectStatus(await user.get(`/items/${id}`), 200);
}

/** Follows the signed URL without a token, as a video player does. */
export async function downloadMedia(server, user, key, headers = {}) {
  const { url } = expectStatus(await user.get(`/media/${key}`), 200);
  return createClient(server).send('GET', url, undefined, headers);
}
