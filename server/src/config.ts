import { z } from 'zod';
import { LIMITS } from './limits.js';

const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z.string().transform((value): string[] => value.match(/[^,\s]+/g) ?? []);
// Origins are compared as text, and a browser or phone sends them without a trailing slash.
const originSchema = z.url().overwrite((url) => url.replace(/\/$/, ''));
const appleAppIdSchema = z
  .string()
  .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <Apple team id>.<bundle id>');
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected 32 colon-separated hexadecimal bytes');

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const configSchema = databaseConfigSchema.extend({
  MEDIA_DIRECTORY: z.string(),
  MEDIA_SIGNING_SECRET: z.string().min(32),
  PASSKEY_RP_ID: z.hostname(),
  PASSKEY_ORIGINS: commaSeparatedList.pipe(z.array(originSchema).min(1)),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  DATABASE_POOL_SIZE: positiveInteger.min(2).default(10),
  JOB_CONCURRENCY: positiveInteger.default(2),
  CORS_ORIGINS: commaSeparatedList.pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: commaSeparatedList
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected an IP address or CIDR range',
        ),
      ),
    )
    .default([]),
  SUPPORT_EMAIL: z.email().optional(),
  PUSH_RELAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  IOS_APP_IDS: commaSeparatedList.pipe(z.array(appleAppIdSchema)).default([]),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedList.pipe(z.array(fingerprintSchema)).default([]),

  STORAGE_QUOTA_BYTES: positiveInteger.default(LIMITS.storageQuotaBytes),
  SIGN_IN_REQUESTS_PER_MINUTE: positiveInteger.default(LIMITS.signInRequestsPerMinute),
  REQUESTS_PER_MINUTE: positiveInteger.default(LIMITS.requestsPerMinute),
  CHAT_MESSAGES_PER_MINUTE: positiveInteger.default(LIMITS.chatMessagesPerMinute),
  WRONG_INVITE_CODES_PER_ACCOUNT: positiveInteger.default(LIMITS.wrongInviteCodesPerAccount),
  WRONG_INVITE_CODES_PER_ADDRESS: positiveInteger.default(LIMITS.wrongInviteCodesPerAddress),
});

export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset. The thrown error names every missing or invalid variable. */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
