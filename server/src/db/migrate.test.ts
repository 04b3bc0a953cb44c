import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/test-server.js';
import { migrateDatabase, requireMigratedDatabase } from './migrate.js';

describe('a migrated database', () => {
  const server = setUpTestServer();

  it('can be migrated again', async () => {
    await migrateDatabase(server.config.DATABASE_URL);
    await expect(requireMigratedDatabase(server.database)).resolves.toBeUndefined();
  });
});

describe('a database that was never migrated', () => {
  const server = setUpTestServer();

  it('is refused with the command to run', async () => {
    await server.database.execute(sql`drop schema drizzle cascade`);
    await expect(requireMigratedDatabase(server.database)).rejects.toThrow('npm run migrate');
  });
});
