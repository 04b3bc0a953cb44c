import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../../dev/scripts/database';
import { loadDemoDataOnce } from '../../dev/scripts/demo-data-state';
import { spawnExpo } from '../../dev/scripts/expo-process';
import { findFreePort } from '../../dev/scripts/network';
import { stopProcess, waitForSuccess, waitUntilServing } from '../../dev/scripts/processes';
import { loadStarterLibrary, migrateDatabase, spawnServer } from '../../dev/scripts/server-process';
import { getDatabaseUrl, getDevPorts, ROOT_DIRECTORY } from '../../dev/scripts/settings';
import { getApiBaseUrl, setAddresses } from './addresses';

type Cleanup = () => Promise<unknown>;

const cleanups: Cleanup[] = [];

async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

async function createRunDatabase(): Promise<URL> {
  const databaseUrl = getDatabaseUrl();
  databaseUrl.pathname += `_e2e_${process.pid}`;
  await createDatabaseIfMissing(databaseUrl);
  cleanups.push(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Starts the export in a child process. Await the returned function for the exported directory. */
function startWebExport(): () => Promise<string> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist-web', String(process.pid));
  cleanups.push(() => rm(outputDirectory, { recursive: true, force: true }));
  // Metro's default is one worker on a two-core machine.
  const options = ['--no-minify', '--max-workers', String(availableParallelism())];
  const exporter = spawnExpo(
    ['export', '--platform', 'web', ...options, '--output-dir', outputDirectory, './dev'],
    ['ignore', 'ignore', 'inherit'],
    { EXPO_OFFLINE: '1' },
  );
  cleanups.push(() => stopProcess(exporter));
  return async () => {
    await waitForSuccess(exporter, 'The web export');
    return outputDirectory;
  };
}

async function startAppServer(): Promise<{ appServer: Server; appUrl: string }> {
  const appServer = createServer();
  await once(appServer.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => once(appServer.close(), 'close'));
  return { appServer, appUrl: `http://127.0.0.1:${(appServer.address() as AddressInfo).port}` };
}

async function startApiServer(databaseUrl: URL, appUrl: string): Promise<string> {
  const settings = {
    databaseUrl,
    host: '127.0.0.1',
    port: await findFreePort(),
    mediaDirectory: path.join(tmpdir(), getDatabaseName(databaseUrl)),
    appOrigins: [appUrl],
  };
  cleanups.push(() => rm(settings.mediaDirectory, { recursive: true, force: true }));
  await migrateDatabase(settings);
  await loadStarterLibrary(settings);
  const server = spawnServer(settings, { shouldWatch: false });
  cleanups.push(() => stopProcess(server));
  const apiBaseUrl = `http://${settings.host}:${settings.port}`;
  await waitUntilServing(server, `${apiBaseUrl}/health/ready`);
  return apiBaseUrl;
}

/** Starts the real server and a static build of the app, on a database and ports of this run. */
export default async function setUpRun(): Promise<Cleanup> {
  if (process.env.E2E_USE_DEV_SERVER === '1') {
    const { apiPort, expoPort } = getDevPorts();
    setAddresses(`http://127.0.0.1:${expoPort}`, `http://127.0.0.1:${apiPort}`);
    return runCleanups;
  }
  try {
    const databaseUrl = await createRunDatabase();
    const waitForWebExport = startWebExport();
    const { appServer, appUrl } = await startAppServer();
    setAddresses(appUrl, await startApiServer(databaseUrl, appUrl));
    await loadDemoDataOnce(databaseUrl, getApiBaseUrl());
    appServer.on('request', sirv(await waitForWebExport(), { single: true, etag: true }));
    return runCleanups;
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
