import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { onTestFinished } from 'vitest';
import { FileStore } from '../src/modules/media/file-store.js';
import { createClient, expectStatus, getJson } from './client.js';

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
  return user.callRoute('PUT', `/uploads/${id}`, content.subarray(start, end), {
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

export function putClip(user, sourceVideoId, overrides = {}, id = randomUUID()) {
  const body = { itemType: 'clip', title: 'Breakout', sport: 'soccer', startMs: 2500, endMs: 4500 };
  return user.put(`/items/${id}`, { ...body, sourceVideoId, ...overrides });
}

/** Returns the clip before its cut has run. */
export async function createClip(user, sourceVideoId, overrides = {}) {
  return expectStatus(await putClip(user, sourceVideoId, overrides), 201);
}

/** Saves a clip, runs its cut and returns the stored item. */
export async function createCutClip(server, user, sourceVideoId, overrides = {}) {
  const { id } = await createClip(user, sourceVideoId, overrides);
  await server.runJobs();
  return getJson(user, `/items/${id}`);
}

/** Follows the signed URL without a token, as a video player does. */
export async function downloadMedia(server, user, key, headers = {}) {
  const { url } = await getJson(user, `/media/${key}`);
  return createClient(server).callRoute('GET', url, undefined, headers);
}

export async function getUploadOffset(user, uploadId) {
  return Number((await user.callRoute('HEAD', `/uploads/${uploadId}`)).headers['upload-offset']);
}

/**
 * Opens a request over a real socket for all of `content` from `start`, with chunked transfer
 * encoding. The caller writes its body.
 */
export async function openChunkRequest(server, user, uploadId, content, start = 0) {
  const chunkRequest = request(`${await server.listen()}/uploads/${uploadId}`, {
    method: 'PUT',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/octet-stream',
      'content-range': `bytes ${start}-${content.length - 1}/${content.length}`,
    },
  });
  onTestFinished(() => void chunkRequest.destroy());
  // Tests interrupt this request on purpose.
  return chunkRequest.on('error', () => undefined);
}
