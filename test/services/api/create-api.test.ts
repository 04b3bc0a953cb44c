import { createApi } from '@/services/api/create-api';
import { getErrorMessage } from '@/services/api/error-messages';
import { unwrap } from '@/services/api/unwrap';

function createClient(fetch) {
  const session = { getToken: jest.fn(() => 'first-token'), expireToken: jest.fn(async () => {}) };
  const api = createApi({ baseUrl: 'https://api.drillside.test', fetch, session });
  return { session, getMe: () => unwrap(api.GET('/me')) };
}

afterEach(() => jest.useRealTimers());

test('throws the status and code of a problem document', async () => {
  const problem = { status: 404, code: 'invite_code_not_found', detail: 'No team has this code' };
  const { getMe } = createClient(async () => Response.json(problem, { status: 404 }));

  const error = await getMe().catch((rejection) => rejection);

  expect(error).toMatchObject({ status: 404, code: 'invite_code_not_found' });
  expect(getErrorMessage(error)).toBe('Code not found');
});

test('never shows the body of a proxy error page', async () => {
  const { getMe } = createClient(async () => new Response('<h1>nginx</h1>', { status: 503 }));

  expect(await getMe().catch(getErrorMessage)).toMatch(/unavailable right now/);
});

test('reports a failed connection as network_error', async () => {
  const { getMe } = createClient(() => Promise.reject(new TypeError('Network request failed')));

  await expect(getMe()).rejects.toMatchObject({ code: 'network_error' });
});

test('aborts a request that gets no response', async () => {
  jest.useFakeTimers();
  const { getMe } = createClient(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const outcome = getMe().catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('timeout');
});

test('times out on a body that never settles and ignores the abort signal', async () => {
  jest.useFakeTimers();
  const { getMe } = createClient(async () => ({ status: 200, text: () => new Promise(() => {}) }));

  const outcome = getMe().catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('timeout');
});

test('a 401 for a replaced token does not expire the new session', async () => {
  const { getMe, session } = createClient(async () => {
    session.getToken.mockReturnValue('second-token');
    return new Response(null, { status: 401 });
  });

  await expect(getMe()).rejects.toMatchObject({ code: 'session_changed' });

  expect(session.expireToken).not.toHaveBeenCalled();
});
