import { buildUser } from '../support/builders';
import { createFakeApi, FAKE_API_URL } from './fake-api';
import { type CreateCaller, createScenario, STATUS_CASES } from './status-cases';

const api = createFakeApi();

const createCaller: CreateCaller = async (role) => {
  const token = role && api.createToken(buildUser({ role }));
  return async (method, path, body) => {
    const headers = {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    };
    const response = await api.fetch(
      new Request(FAKE_API_URL + path, { method, headers, body: JSON.stringify(body) }),
    );
    return { status: response.status, body: JSON.parse((await response.text()) || '{}') };
  };
};

let scenario;

beforeAll(async () => {
  scenario = await createScenario(createCaller);
});

test.each(STATUS_CASES)('%s responds with %i', async (_name, status, code, sendRequest) => {
  const response = await sendRequest(scenario);

  expect([response.status, response.body.code]).toEqual([status, code]);
});
