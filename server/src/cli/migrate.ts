import { databaseConfigSchema, parseEnvironment } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { exitWithError } from './exit-with-error.js';

try {
  await migrateDatabase(parseEnvironment(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(error);
}
