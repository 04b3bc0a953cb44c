import type { ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { loadDemoDataOnce } from './demo-data-state';
import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from './database';
import { spawnExpo } from './expo-process';
import { assertPortIsFree, findLanAddress } from './network';
import { stopProcess, waitForExit, waitUntilServing } from './processes';
import { loadStarterLibrary, migrateDatabase, spawnServer } from './server-process';
import { getDatabaseUrl, getDevPorts, SERVER_DIRECTORY } from './settings';

const SHUTDOWN_TIMEOUT_MS = 2000;

const children: ChildProcess[] = [];
let isStopping = false;

async function stopChildrenAndExit(exitCode: number): Promise<void> {
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, online: { type: 'boolean' } },
  });
  const databaseUrl = getDatabaseUrl();
  const { apiPort, expoPort } = getDevPorts();
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress() || 'localhost';
  await assertPortIsFree(apiPort, 'API_PORT');
  await assertPortIsFree(expoPort, 'EXPO_PORT');

  const mediaDirectory = path.join(SERVER_DIRECTORY, '.media', getDatabaseName(databaseUrl));
  if (flags.reset) {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  await createDatabaseIfMissing(databaseUrl);
  const serverSettings = {
    databaseUrl,
    host: '0.0.0.0',
    port: apiPort,
    mediaDirectory,
    appOrigins: ['localhost', '127.0.0.1', lanAddress].map((host) => `http://${host}:${expoPort}`),
  };
  await migrateDatabase(serverSettings);
  await loadStarterLibrary(serverSettings);

  const apiBaseUrl = `http://127.0.0.1:${apiPort}`;
  const server = spawnServer(serverSettings, { shouldWatch: true });
  children.push(server);
  await waitUntilServing(server, `${apiBaseUrl}/health/ready`);
  await loadDemoDataOnce(databaseUrl, apiBaseUrl);

  const expo = spawnExpo(['start', 'dev', '--go', '--port', String(expoPort)], 'inherit', {
    EXPO_PUBLIC_API_PORT: String(apiPort),
    EXPO_OFFLINE: flags.online ? '0' : '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  });
  children.push(expo);
  await waitUntilServing(expo, `http://localhost:${expoPort}/status`);
  console.log(`
Drillside is running. Press Ctrl-C to stop it.

  Phone (Expo Go, same network):  exp://${lanAddress}:${expoPort}
  Browser preview:                http://localhost:${expoPort}
  API:                            http://localhost:${apiPort}
`);

  // In a terminal Expo reads Ctrl-C itself and exits, so this process receives no signal.
  await Promise.race(children.map(waitForExit));
  if (!isStopping) await stopChildrenAndExit(children.some(({ exitCode }) => exitCode) ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, async () => {
    isStopping = true;
    // A terminal signals the children too, and a second signal would abort their clean shutdown.
    await Promise.race([Promise.all(children.map(waitForExit)), setTimeout(SHUTDOWN_TIMEOUT_MS)]);
    await stopChildrenAndExit(0);
  });
}

startDevelopment().catch(async (error: Error) => {
  if (isStopping) return;
  console.error(error.message);
  await stopChildrenAndExit(1);
});
