import { expect, test } from 'vitest';
import { createClient, expectStatus, getJson } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer({ SUPPORT_EMAIL: "o'neil@example.test" });

test('gives the policies and the support address without a token', async () => {
  const { supportEmail, policies } = await getJson(createClient(server), '/policies');

  expect(supportEmail).toBe("o'neil@example.test");
  expect(policies.map((policy) => policy.id)).toEqual([
    'community-rules',
    'privacy',
    'delete-account',
  ]);
});

test.each([
  ['community-rules', 'Community rules'],
  ['privacy', 'Your data'],
  ['delete-account', 'Delete your account'],
])('serves %s as a web page with the escaped support address', async (id, title) => {
  const response = await createClient(server).get(`/policies/${id}`);

  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(response.body).toContain(`<h1>${title}</h1>`);
  expect(response.body).toContain('href="mailto:o&#39;neil@example.test"');
});

test('answers 404 for an unknown page', async () => {
  expectStatus(await createClient(server).get('/policies/unknown'), 404);
});
