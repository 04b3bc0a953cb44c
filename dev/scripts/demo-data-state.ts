import { loadDemoData } from '../demo-data/load-demo-data';
import { getDatabaseName, readDatabaseComment, writeDatabaseComment } from './database';

// The state is the database's comment, so the server's schema holds nothing for development.
const LOADING_COMMENT = 'Drillside demo data: loading';
const LOADED_COMMENT = 'Drillside demo data: loaded';

export async function loadDemoDataOnce(databaseUrl: URL, apiBaseUrl: string): Promise<void> {
  const state = await readDatabaseComment(databaseUrl);
  if (state === LOADED_COMMENT) return;
  if (state === LOADING_COMMENT) {
    console.warn(
      `The demo data in ${getDatabaseName(databaseUrl)} is incomplete. ` +
        '`npm run dev -- --reset` deletes that database and loads it again.',
    );
    return;
  }
  console.log('Loading demo data...');
  await writeDatabaseComment(databaseUrl, LOADING_COMMENT);
  await loadDemoData(apiBaseUrl);
  await writeDatabaseComment(databaseUrl, LOADED_COMMENT);
}
