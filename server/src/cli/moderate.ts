import { configSchema, parseEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { runOperatorCommand } from '../modules/moderation/operator/commands.js';
import { exitWithError } from './exit-with-error.js';

try {
  const config = parseEnvironment(configSchema, process.env);
  const database = createDatabase(config.DATABASE_URL, 1);
  console.log(await runOperatorCommand({ config, database }, process.argv.slice(2)));
  await database.$client.end();
} catch (error) {
  exitWithError(error);
}
