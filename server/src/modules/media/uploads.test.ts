import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFile, open, readFile } from 'node:fs/promises';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createCoach, createPlayer, createTeam } from '../../../test/builders.js';
import {
  createClient,
  expectProblem,
  expectStatus,
  getJson,
  getSortedStatuses,
} from '../../../test/client.js';
import {
  createUpload,
  getMediaPath,
  getUploadOffset,
  openChunkRequest,
  readFixture,
  sendChunk,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { LIMITS } from '../../limits.js';

const MEBIBYTE = 1024 ** 2;
const QUOTA_BYTES = 3 * 1024 * MEBIBYTE;

const server = setUpTestServer({ STORAGE_QUOTA_BYTES: String(QUOTA_BYTES) });
const video = readFixture('h264-gps.mp4');
let coach;

beforeAll(async () => {
  coach = await createCoach(server);
});
afterEach(() => vi.restoreAllMocks());

async function getStatus(id) {
  await server.runJobs();
  return (await getJson(coach, `/uploads/${id}`)).status;
}

async function expectStoredContent(id, expected) {
  expect((await readFile(getMediaPath(server, id))).equals(expected)).toBe(true);
}

describe('POST /uploads', () => {
  test('keeps the stored bytes when it is repeated with the same id', async () => {
    const id = await createUpload(coach, video, { id: randomUUID() });
    await sendChunk(coach, id, video, 0, 100);

    expect(await createUpload(coach, video, { id })).toBe(id);
    expect(await getUploadOffset(coach, id)).toBe(100);
  });

  test("refuses the id of another user's upload", async () => {
    const id = await createUpload(await createCoach(server), video);
    expectProblem(
      await coach.post('/uploads', { id, kind: 'video', sizeBytes: video.length }),
      409,
      'conflict',
    );
  });

  test.each([
    [{ kind: 'video', sizeBytes: LIMITS.videoMaxBytes + 1 }, 'upload_too_large'],
    [{ kind: 'thumbnail', sizeBytes: LIMITS.thumbnailMaxBytes + 1 }, 'upload_too_large'],
    [{ kind: 'video', sizeBytes: 1, durationMs: 3_601_000 }, 'upload_too_long'],
  ])('refuses %o with 413', async (body, code) => {
    expectProblem(await coach.post('/uploads', body), 413, code);
  });

  test('accepts 2 GiB and a duration a few frames over 60 minutes', async () => {
    const body = { kind: 'video', sizeBytes: LIMITS.videoMaxBytes, durationMs: 3_600_180 };
    expectStatus(await (await createCoach(server)).post('/uploads', body), 201);
  });

  test('lets only one of two concurrent uploads through the quota', async () => {
    const user = await createCoach(server);
    const body = { kind: 'video', sizeBytes: LIMITS.videoMaxBytes };

    const responses = await Promise.all([user.post('/uploads', body), user.post('/uploads', body)]);

    expect(getSortedStatuses(responses)).toEqual([201, 413]);
    expect(await getJson(user, '/me/storage')).toEqual({
      usedBytes: LIMITS.videoMaxBytes,
      quotaBytes: QUOTA_BYTES,
    });
  });

  test('refuses a player account', async () => {
    const response = await (
      await createPlayer(server)
    ).post('/uploads', { kind: 'video', sizeBytes: 1 });
    expectProblem(response, 403, 'coach_account_required');
  });

  test('refuses a team that the caller does not coach', async () => {
    const team = await createTeam(await createCoach(server));
    expectStatus(
      await coach.post('/uploads', { kind: 'video', sizeBytes: 1, teamId: team.id }),
      403,
    );
  });
});

describe('PUT /uploads/:id', () => {
  test('resumes an upload that was cut mid-chunk to a byte-identical file', async () => {
    const content = randomBytes(6 * MEBIBYTE);
    const id = await createUpload(coach, content);
    const chunkRequest = await openChunkRequest(server, coach, id, content);
    chunkRequest.write(content.subarray(0, 3 * MEBIBYTE));
    await expect.poll(() => getUploadOffset(coach, id)).toBeGreaterThanOrEqual(2 * MEBIBYTE);
    chunkRequest.destroy();

    expectStatus(await sendChunk(coach, id, content, await getUploadOffset(coach, id)), 204);

    await expectStoredContent(id, content);
  });

  test('refuses the rest of a stalled chunk after another request has resumed', async () => {
    const content = randomBytes(4 * MEBIBYTE);
    const id = await createUpload(coach, content);
    const stalledRequest = await openChunkRequest(server, coach, id, content);
    stalledRequest.write(content.subarray(0, 3 * MEBIBYTE));
    await expect.poll(() => getUploadOffset(coach, id)).toBeGreaterThanOrEqual(2 * MEBIBYTE);
    expectStatus(await sendChunk(coach, id, content, await getUploadOffset(coach, id)), 204);

    const [response] = await once(stalledRequest.end(Buffer.alloc(MEBIBYTE)), 'response');

    expect(response.resume().statusCode).toBe(409);
    await expectStoredContent(id, content);
  });

  test.each([0, 200])('answers a chunk at byte %i with 409 and the offset', async (start) => {
    const id = await createUpload(coach, video);
    expect((await sendChunk(coach, id, video, 0, 100)).headers['upload-offset']).toBe('100');

    const response = await sendChunk(coach, id, video, start, start + 100);

    expectProblem(response, 409, 'upload_offset_mismatch');
    expect(response.headers['upload-offset']).toBe('100');
  });

  test('stores exactly one of two chunks that two servers receive concurrently', async () => {
    const contents = [randomBytes(MEBIBYTE), randomBytes(MEBIBYTE)];
    const id = await createUpload(coach, contents[0]);
    const clients = [coach, createClient(await server.startPeer(), coach.token)];

    const responses = await Promise.all(
      clients.map((client, index) => sendChunk(client, id, contents[index])),
    );

    const statuses = responses.map((response) => response.statusCode);
    expect([...statuses].sort()).toEqual([204, 409]);
    await expectStoredContent(id, contents[statuses.indexOf(204)]);
  });

  test.each(['bytes 0-9/11', 'bytes 5-4/10', 'bytes 1-10/10', 'bytes 0-4/10', '0-9'])(
    'refuses Content-Range "%s" for 10 bytes',
    async (contentRange) => {
      const content = Buffer.alloc(10);
      const id = await createUpload(coach, content);
      const headers = { 'content-type': 'application/octet-stream', 'content-range': contentRange };
      expectStatus(await coach.callRoute('PUT', `/uploads/${id}`, content, headers), 400);
    },
  );

  test.each([5, 15])(
    'stores nothing of a streamed body of %i bytes for a range of 10',
    async (length) => {
      const id = await createUpload(coach, Buffer.alloc(10));
      const chunkRequest = await openChunkRequest(server, coach, id, Buffer.alloc(10));
      chunkRequest.write(Buffer.alloc(length));

      const [response] = await once(chunkRequest.end(), 'response');

      expect(response.resume().statusCode).toBe(400);
      expect(await getUploadOffset(coach, id)).toBe(0);
    },
  );

  test('refuses a JSON body', async () => {
    const id = await createUpload(coach, Buffer.alloc(2));
    expectStatus(
      await coach.callRoute('PUT', `/uploads/${id}`, {}, { 'content-range': 'bytes 0-1/2' }),
      400,
    );
  });

  test('refuses a chunk over 16 MiB', async () => {
    const content = Buffer.alloc(LIMITS.uploadChunkMaxBytes + 1);
    expectStatus(await sendChunk(coach, await createUpload(coach, content), content), 413);
  });

  test("refuses another user's upload", async () => {
    const id = await createUpload(await createCoach(server), video);
    expectStatus(await sendChunk(coach, id, video), 403);
    expectStatus(await coach.get(`/uploads/${id}`), 403);
    expect((await coach.callRoute('HEAD', `/uploads/${id}`)).statusCode).toBe(403);
  });

  test('reports a full disk, stays unfinished and resumes once there is space', async () => {
    const id = await createUpload(coach, video);
    const handle = await open(getMediaPath(server, id));
    const prototype = Object.getPrototypeOf(handle);
    await handle.close();
    const { write } = prototype;
    vi.spyOn(prototype, 'write')
      .mockImplementationOnce(function (data, offset, _length, position) {
        return write.call(this, data, offset, 1000, position);
      })
      .mockRejectedValueOnce(
        Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }),
      );
    vi.spyOn(console, 'error').mockImplementation(() => {});

    expectProblem(await sendChunk(coach, id, video), 507, 'server_storage_full');
    expect(await getStatus(id)).toBe('uploading');

    expectStatus(await sendChunk(coach, id, video, await getUploadOffset(coach, id)), 204);
    expect(await getStatus(id)).toBe('ready');
    await expectStoredContent(id, video);
  });
});

describe('HEAD /uploads/:id', () => {
  test('finishes an upload whose process was killed after writing the last byte', async () => {
    const id = await createUpload(coach, video);
    await appendFile(getMediaPath(server, id), video);

    expect(await getUploadOffset(coach, id)).toBe(video.length);
    expect(await getStatus(id)).toBe('ready');
  });
});
