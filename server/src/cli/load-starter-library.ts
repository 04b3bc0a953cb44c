import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { requireMigratedDatabase } from '../db/migrate.js';
import { loadStarterLibrary } from '../modules/starter-library/load-starter-library.js';
import { exitWithError } from './exit-with-error.js';

try {
  const config = parseEnvironment(databaseConfigSchema, process.env);
  const database = createDatabase(config.DATABASE_URL, 1);
  await requireMigratedDatabase(database);
  const { createdCount, existingCount, skippedCount } = await loadStarterLibrary(database);
  console.log(
    `Starter library: ${createdCount} added, ${existingCount} already present, ` +
      `${skippedCount} skipped because the operator removed them.`,
  );
  await database.$client.end();
} catch (error) {
  exitWithError(error);
}
