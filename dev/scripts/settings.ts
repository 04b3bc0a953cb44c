import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/drillside_dev';

/** The non-empty variables of server/.env, overridden by those of this process. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const filePath = path.join(SERVER_DIRECTORY, '.env');
  const fileVariables = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  const entries = Object.entries(fileVariables).filter(([, value]) => value !== '');
  return { ...Object.fromEntries(entries), ...process.env };
}

export function getDatabaseUrl(): URL {
  const text = readEnvironment().DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^postgres(ql)?:$/.test(url.protocol) || url.pathname.length < 2) {
    throw new Error(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  return url;
}

function readPort(variableName: string, defaultPort: number): number {
  const text = readEnvironment()[variableName] || defaultPort;
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variableName} must be a port number from 1 to 65535, got "${text}"`);
  }
  return port;
}

export function getDevPorts(): { apiPort: number; expoPort: number } {
  return { apiPort: readPort('API_PORT', 4000), expoPort: readPort('EXPO_PORT', 8081) };
}
