import closeWithGrace from 'close-with-grace';
import { createServer } from './app.js';
import { exitWithError } from './cli/exit-with-error.js';
import { configSchema, parseEnvironment } from './config.js';
import { createDatabase } from './db/client.js';
import { requireMigratedDatabase } from './db/migrate.js';
import { startJobRunner } from './jobs/runner.js';
import { FileStore } from './modules/media/file-store.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function startServer(): Promise<void> {
  const config = parseEnvironment(configSchema, process.env);
  await new FileStore(config).requireWritableDirectory();
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  await requireMigratedDatabase(database);
  const app = await createServer({ config, database });
  const stopJobRunner = startJobRunner(app);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    app.log[err ? 'fatal' : 'info']({ signal, err }, 'Shutting down');
    await Promise.all([app.close(), stopJobRunner()]);
    await database.$client.end();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
}

await startServer().catch(exitWithError);
