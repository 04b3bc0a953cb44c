import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { createDatabase, type Database } from './client.js';
import { getSqlState, SQL_STATE } from './errors.js';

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

async function countAppliedMigrations(database: Database): Promise<number> {
  try {
    return await database.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (getSqlState(error) === SQL_STATE.undefinedTable) return 0;
    throw error;
  }
}

/** Accepts a newer schema, so that old processes can restart during a rolling update. */
export async function requireMigratedDatabase(database: Database): Promise<void> {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const pendingCount = migrationCount - (await countAppliedMigrations(database));
  if (pendingCount > 0) {
    throw new Error(`The database has ${pendingCount} pending migration(s); run "npm run migrate"`);
  }
}
