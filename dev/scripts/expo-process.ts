import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './settings';

export function spawnExpo(
  args: string[],
  stdio: StdioOptions,
  variables: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT_DIRECTORY,
    stdio,
    env: { EXPO_NO_TELEMETRY: '1', ...variables, ...process.env },
  });
}
