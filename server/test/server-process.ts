import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs `main.ts` as a process of its own, on the database of `server`, until the test ends. */
export async function startServerProcess(server, overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...server.environment, PORT: '0', LOG_LEVEL: 'info', ...overrides },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));

  const origin = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
  });

  return {
    /** Matches `TestServer.listen`. */
    listen: async () => origin,
    /** Resolves to the exit code, which is null after SIGKILL. */
    async stop(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
