import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PASSKEY_ORIGIN, PASSKEY_RP_ID } from '../constants';
import { waitForSuccess } from './processes';
import { readEnvironment, SERVER_DIRECTORY } from './settings';

export interface ServerSettings {
  databaseUrl: URL;
  host: string;
  port: number;
  mediaDirectory: string;
  appOrigins: string[];
}

const TSX_PATH = path.join(SERVER_DIRECTORY, 'node_modules/.bin/tsx');

function spawnTsx(args: string[], settings: ServerSettings): ChildProcess {
  if (!existsSync(TSX_PATH)) {
    throw new Error("The server's packages are not installed. Run `npm ci --prefix server`.");
  }
  return spawn(TSX_PATH, args, {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      MEDIA_SIGNING_SECRET: 'drillside-development-signing-secret',
      SUPPORT_EMAIL: 'support@example.com',
      // The demo data and the tests register all their accounts from one address.
      SIGN_IN_REQUESTS_PER_MINUTE: '10000',
      ...readEnvironment(),
      DATABASE_URL: settings.databaseUrl.href,
      HOST: settings.host,
      PORT: String(settings.port),
      MEDIA_DIRECTORY: settings.mediaDirectory,
      CORS_ORIGINS: settings.appOrigins.join(','),
      PASSKEY_RP_ID,
      PASSKEY_ORIGINS: PASSKEY_ORIGIN,
    },
  });
}

export function migrateDatabase(settings: ServerSettings): Promise<void> {
  return waitForSuccess(spawnTsx(['src/cli/migrate.ts'], settings), 'The database migration');
}

export function loadStarterLibrary(settings: ServerSettings): Promise<void> {
  const loader = spawnTsx(['src/cli/load-starter-library.ts'], settings);
  return waitForSuccess(loader, 'Loading the starter library');
}

/** With `shouldWatch`, the server restarts whenever its source changes. */
export function spawnServer(
  settings: ServerSettings,
  { shouldWatch }: { shouldWatch: boolean },
): ChildProcess {
  const watchArgs = shouldWatch ? ['watch', '--clear-screen=false'] : [];
  return spawnTsx([...watchArgs, 'src/main.ts'], settings);
}
