import { expect, test } from 'vitest';
import { configSchema, parseEnvironment } from './config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://database.invalid/drillside',
  MEDIA_DIRECTORY: '/srv/media',
  MEDIA_SIGNING_SECRET: 'x'.repeat(32),
  PASSKEY_RP_ID: 'drillside.test',
  PASSKEY_ORIGINS: 'https://drillside.test, android:apk-key-hash:Ab-c_d',
};

const parseConfig = (overrides) => parseEnvironment(configSchema, { ...REQUIRED, ...overrides });

test('splits comma-separated lists', () => {
  expect(parseConfig({}).PASSKEY_ORIGINS).toEqual([
    'https://drillside.test',
    'android:apk-key-hash:Ab-c_d',
  ]);
});

test('removes the trailing slash of an origin', () => {
  expect(parseConfig({ PASSKEY_ORIGINS: 'https://drillside.test/' }).PASSKEY_ORIGINS).toEqual([
    'https://drillside.test',
  ]);
});

test('uses the default for an empty variable', () => {
  expect(parseConfig({ PORT: '' }).PORT).toBe(4000);
});

test.each(Object.keys(REQUIRED))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ [name]: undefined })).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://database.invalid'],
  ['MEDIA_SIGNING_SECRET', 'too-short'],
  ['PASSKEY_RP_ID', 'https://drillside.test'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'yes'],
  ['IOS_APP_IDS', 'app.drillside'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['REQUESTS_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(`${name}: `);
});
