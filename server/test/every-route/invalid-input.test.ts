import { beforeAll, expect, test } from 'vitest';
import { getJson } from '../client.js';
import { setUpTestServer } from '../test-server.js';
import { generateMutations } from './mutations.js';
import { listCases, OPERATIONS, sendInput } from './operations.js';
import { createScenario, PRIVATE_TEXT } from './scenario.js';

const server = setUpTestServer({
  LOG_LEVEL: 'trace',
  REQUESTS_PER_MINUTE: '1000000',
  WRONG_INVITE_CODES_PER_ACCOUNT: '1000',
});
let scenario;

beforeAll(async () => {
  scenario = await createScenario(server);
});

function isAcceptable({ statusCode, headers }) {
  if (statusCode < 400) return true;
  return statusCode < 500 && headers['content-type'].startsWith('application/problem+json');
}

test.each(listCases(OPERATIONS))(
  '%s accepts or refuses invalid and extreme values, without a 5xx',
  async (_name, operation) => {
    const failures = [];
    for (const { field, value, input } of generateMutations(operation, scenario)) {
      const response = await sendInput(scenario.owner, operation, input);
      if (!isAcceptable(response)) {
        failures.push({ field, value: value.slice(0, 80), status: response.statusCode });
      }
    }
    expect(failures).toEqual([]);
  },
);

test("the log holds no token, signed URL, e-mail address or team's text", async () => {
  const { owner, members, pathIds } = scenario;
  const { url } = await getJson(owner, `/media/${pathIds.videos}`);
  await owner.get(url);
  for (const operation of OPERATIONS.filter(({ method }) => method === 'GET')) {
    await sendInput(owner, operation, operation.createInput(scenario));
  }

  const log = server.logLines.join('');
  const signature = url.split('signature=')[1];
  const credentials = members.flatMap(({ token, email }) => [token, email]);
  expect(log).toContain('/media/:key/content');
  for (const secret of [...credentials, signature, pathIds['calendar-feeds'], PRIVATE_TEXT]) {
    expect(log.includes(secret), secret).toBe(false);
  }
});
