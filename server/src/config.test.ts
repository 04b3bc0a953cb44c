import { expect, it } from 'vitest';

import { configSchema, parseEnvironment } from './config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://database.invalid/drillside',
  MEDIA_DIRECTORY: '/srv/media',
  MEDIA_SIGNING_SECRET: 'x'.repeat(32),
  PASSKEY_RP_ID: 'drillside.test',
  PASSKEY_ORIGINS: 'https://drillside.test, android:apk-key-hash:Ab-c_d',
};

const parse = (overrides) => parseEnvironment(configSchema, { ...REQUIRED, ...overrides });

it('splits comma-separated lists', () => {
  expect(parse({}).PASSKEY_ORIGINS).toEqual([
    'https://drillside.test',
    'android:apk-key-hash:Ab-c_d',
  ]);
});

it('removes the trailing slash of an origin', () => {
  expect(parse({ PASSKEY_ORIGINS: 'https://drillside.test/' }).PASSKEY_ORIGINS).toEqual([
    'https://drillside.test',
  ]);
});

it('uses the default for an empty variable', () => {
  expect(parse({ PORT: '' }).PORT).toBe(4000);
});

it.each(Object.keys(REQUIRED))('names %s when it is missing', (name) => {
  expect(() => parse({ [name]: undefined })).toThrow(`${name}: is required`);
});

it.each([
  ['DATABASE_URL', 'mysql://database.invalid'],
  ['MEDIA_SIGNING_SECRET', 'too-short'],
  ['PASSKEY_RP_ID', 'https://drillside.test'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'yes'],
  ['IOS_APP_IDS', 'app.drillside'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['REQUESTS_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => parse({ [name]: value })).toThrow(`${name}: `);
});
