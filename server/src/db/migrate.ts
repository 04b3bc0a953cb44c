import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { createDatabase } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl, 1);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  } finally {
    await database.$client.end();
  }
}
