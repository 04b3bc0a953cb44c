import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createEmail } from '../test/builders.js';
import { createClient, expectProblem, expectStatus } from '../test/client.js';
import { setUpTestServer } from '../test/test-server.js';

const server = setUpTestServer({ CORS_ORIGINS: 'https://preview.test', LOG_LEVEL: 'info' });
const anonymousClient = createClient(server);
let coach;

beforeAll(async () => {
  coach = await createCoach(server);
});

describe('authentication', () => {
  test('gives 401 for an unknown token', async () => {
    expectProblem(await createClient(server, 'unknown').get('/me'), 401, 'unauthenticated');
  });
});

describe('errors', () => {
  const postText = (payload, contentType = 'application/json') =>
    coach.callRoute('POST', '/teams', payload, { 'content-type': contentType });

  test('are problem+json with a request id', async () => {
    const response = await anonymousClient.get('/unknown');
    expect(response.headers['content-type']).toMatch(/^application\/problem\+json/);
    expect(response.json()).toEqual({
      status: 404,
      code: 'not_found',
      detail: expect.any(String),
      requestId: expect.any(String),
    });
  });

  test.each([
    ['malformed JSON', '{"name":'],
    ['an empty body', ''],
    ['null', 'null'],
    ['deep nesting', `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ])('give 400 for %s', async (_description, payload) => {
    expectProblem(await postText(payload), 400, 'validation_failed');
  });

  test.each(['/teams/123', '/teams/%E0%A4%A', '/teams/%00', `/teams/${'a'.repeat(200)}`])(
    'give 400 for the path %s',
    async (path) => {
      expectProblem(await coach.get(path), 400, 'validation_failed');
    },
  );

  test('name the limit for an oversized body', async () => {
    const response = await postText(JSON.stringify({ name: 'x'.repeat(1024 ** 2) }));
    expect(expectProblem(response, 413, 'payload_too_large').detail).toContain('1048576');
  });

  test('give 415 for another content type', async () => {
    expectProblem(await postText('<team/>', 'application/xml'), 415, 'unsupported_media_type');
  });
});

describe('rate limits', () => {
  test('count the requests of an account across routes', async () => {
    const peer = await server.startPeer({ REQUESTS_PER_MINUTE: '2' });
    const client = createClient(peer, coach.token);
    await client.get('/me');
    await client.get('/teams');
    const response = await client.get('/me');
    expectProblem(response, 429, 'rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('count each account separately', async () => {
    const peer = await server.startPeer({ REQUESTS_PER_MINUTE: '1' });
    await createClient(peer, coach.token).get('/me');

    expectStatus(await (await createCoach(peer)).get('/me'), 200);
  });

  test('count the sign-in routes of an address together', async () => {
    const peer = await server.startPeer({ SIGN_IN_REQUESTS_PER_MINUTE: '2' });
    await createCoach(peer);
    expectProblem(await createClient(peer).post('/auth/passkey/login', {}), 429, 'rate_limited');
  });

  test.each([
    ['ignore X-Forwarded-For by default', '', 429],
    ['follow X-Forwarded-For from a trusted proxy', '127.0.0.1', 200],
  ])('%s', async (_description, TRUST_PROXY, expectedStatus) => {
    const client = createClient(
      await server.startPeer({ SIGN_IN_REQUESTS_PER_MINUTE: '1', TRUST_PROXY }),
    );
    const sendRequestFrom = (address) =>
      client.callRoute(
        'POST',
        '/auth/passkey/options',
        { email: createEmail() },
        { 'x-forwarded-for': address },
      );
    await sendRequestFrom('192.0.2.1');
    expectStatus(await sendRequestFrom('192.0.2.2'), expectedStatus);
  });
});

describe('caching', () => {
  test('is forbidden for an API response', async () => {
    expect((await coach.get('/me')).headers['cache-control']).toBe('no-store');
  });
});

describe('CORS', () => {
  const sendPreflight = (origin) =>
    anonymousClient.callRoute('OPTIONS', '/me', undefined, {
      origin,
      'access-control-request-method': 'PATCH',
    });

  test('allows a configured origin', async () => {
    const { headers } = await sendPreflight('https://preview.test');
    expect(headers['access-control-allow-origin']).toBe('https://preview.test');
    expect(headers['access-control-allow-methods']).toContain('PATCH');
  });

  test('allows no other origin', async () => {
    expect((await sendPreflight('https://other.test')).headers).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });
});

describe('logs', () => {
  test('contain the cause of a failed query and not its parameters', async () => {
    const query = sql`insert into users (email, display_name, role) values (${coach.email}, 'Duplicate', 'coach')`;
    await server.database
      .execute(query)
      .catch((error) => server.app.log.warn({ err: error }, 'Query failed'));
    expect(server.logLines.at(-1)).toContain('users_email_unique');
    expect(server.logLines.at(-1)).not.toContain(coach.email);
  });
});
