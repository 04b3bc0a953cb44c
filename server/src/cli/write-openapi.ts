import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { createServer } from '../app.js';
import { configSchema, parseEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { generateToken } from '../lib/tokens.js';

// The document depends on no setting, and the pool never connects.
const config = parseEnvironment(configSchema, {
  DATABASE_URL: 'postgres://database.invalid',
  MEDIA_DIRECTORY: tmpdir(),
  MEDIA_SIGNING_SECRET: generateToken(),
  PASSKEY_RP_ID: 'localhost',
  PASSKEY_ORIGINS: 'https://localhost',
});
const app = await createServer({ config, database: createDatabase(config.DATABASE_URL, 1) });
await app.ready();
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
