import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.js';
import { migrateDatabase, requireMigratedDatabase } from './migrate.js';

describe('a migrated database', () => {
  const server = setUpTestServer();

  test('can be migrated again', async () => {
    await migrateDatabase(server.config.DATABASE_URL);
    await expect(requireMigratedDatabase(server.database)).resolves.toBeUndefined();
  });
});

describe('a database that was never migrated', () => {
  const server = setUpTestServer();

  test('is refused with the command to run', async () => {
    await server.database.execute(sql`drop schema drizzle cascade`);
    await expect(requireMigratedDatabase(server.database)).rejects.toThrow('npm run migrate');
  });
});
