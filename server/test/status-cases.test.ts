import { beforeAll, expect, test } from 'vitest';
import { type CreateCaller, createScenario, STATUS_CASES } from '../../test/fakes/status-cases.js';
import { createUser } from './builders.js';
import { createClient } from './client.js';
import { setUpTestServer } from './test-server.js';

// The app's in-memory API runs the same cases, which keeps its status codes equal to these.
const server = setUpTestServer();

const createCaller: CreateCaller = async (role) => {
  const client = role
    ? await createUser(server, { role, displayName: role })
    : createClient(server);
  return async (method, path, body) => {
    const response = await client.callRoute(method, path, body);
    return { status: response.statusCode, body: JSON.parse(response.body || '{}') };
  };
};

let scenario;

beforeAll(async () => {
  scenario = await createScenario(createCaller);
});

test.each(STATUS_CASES)('%s answers %i', async (_name, status, code, sendRequest) => {
  const response = await sendRequest(scenario);

  expect([response.status, response.body.code]).toEqual([status, code]);
});
