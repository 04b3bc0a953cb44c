import { expect } from 'vitest';
import type { TestServer } from './test-server.js';

/** Sends requests to a test server or a server process, with the bearer token if one is given. */
export function createClient(server: Pick<TestServer, 'sendRequest'>, token?: string) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  const callRoute = (method, url, payload?, headers = {}) =>
    server.sendRequest({ method, url, payload, headers: { ...authorization, ...headers } });

  return {
    callRoute,
    get: (url) => callRoute('GET', url),
    post: (url, body?) => callRoute('POST', url, body),
    put: (url, body?) => callRoute('PUT', url, body),
    patch: (url, body?) => callRoute('PATCH', url, body),
    delete: (url) => callRoute('DELETE', url),
  };
}

/** Asserts the status, showing the body on failure, and returns the parsed body. */
export function expectStatus(response, status) {
  expect(response.statusCode, response.body).toBe(status);
  return response.body === '' ? undefined : response.json();
}

export function expectProblem(response, status, code) {
  const problem = expectStatus(response, status);
  expect(problem.code).toBe(code);
  return problem;
}

/** Expects 200 and returns the parsed body. */
export async function getJson(client, path, query?) {
  const search = query ? `?${new URLSearchParams(query).toString()}` : '';
  return expectStatus(await client.get(path + search), 200);
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.statusCode).sort();
}

/** Follows `nextCursor` to the end, awaiting `onPageRead` before each further page. */
export async function listAllIds(user, path, query = {}, onPageRead = async () => {}) {
  let page = await getJson(user, path, query);
  const rows = [...page.data];
  while (page.nextCursor) {
    await onPageRead();
    page = await getJson(user, path, { ...query, cursor: page.nextCursor });
    rows.push(...page.data);
  }
  return rows.map((row) => row.id);
}
