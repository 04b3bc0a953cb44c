import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { createCoach } from '../builders.js';
import { getDatabaseUrl } from '../databases.js';
import { createUpload, getUploadOffset, openChunkRequest } from '../media-builders.js';
import { startServerProcess } from '../server-process.js';
import { setUpTestServer } from '../test-server.js';

const server = setUpTestServer();

test.each([
  ['MEDIA_DIRECTORY', fileURLToPath(import.meta.url)],
  ['DATABASE_URL', getDatabaseUrl('drillside_test_missing')],
])('an unusable %s stops the process with its name', async (name, value) => {
  await expect(startServerProcess(server, { [name]: value })).rejects.toThrow(name);
});

test('SIGTERM finishes a running request and does not wait for its keep-alive connection', async () => {
  const serverProcess = await startServerProcess(server);
  const coach = await createCoach(server);
  const content = randomBytes(12 * 1024 ** 2);
  const id = await createUpload(coach, content);
  const chunkRequest = await openChunkRequest(serverProcess, coach, id, content);
  chunkRequest.write(content.subarray(0, -1));
  await expect.poll(() => getUploadOffset(coach, id)).toBeGreaterThan(0);

  const exitCode = serverProcess.stopServer('SIGTERM');
  await expect.poll(() => serverProcess.logLines.join()).toContain('Shutting down');
  const [response] = await once(chunkRequest.end(content.subarray(-1)), 'response');

  // The response is not read, so only the server can close the connection.
  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
