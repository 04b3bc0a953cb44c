import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** `main.ts` as a process of its own. The builders accept it in place of a `TestServer`. */
class ServerProcess {
  logLines: string[] = [];
  private child;
  private exit;
  private origin;

  async startServer(environment) {
    this.child = spawn(
      process.execPath,
      ['--throw-deprecation', '--import', 'tsx', 'src/main.ts'],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, ...environment, PORT: '0', LOG_LEVEL: 'debug' },
        stdio: ['ignore', 'pipe', 'pipe'],
      },
    );
    this.exit = once(this.child, 'close');
    createInterface(this.child.stderr).on('line', (line) => this.logLines.push(line));

    this.origin = await new Promise((resolve, reject) => {
      createInterface(this.child.stdout).on('line', (line) => {
        this.logLines.push(line);
        const match = /listening at (http:[^"]+)/.exec(line);
        if (match) resolve(match[1]);
      });
      void this.exit.then(([code]) =>
        reject(new Error(`The server exited with code ${code}: ${this.logLines.join('\n')}`)),
      );
    });
  }

  async listen() {
    return this.origin;
  }

  /** Sends a real request, and returns the members of an injected response that tests use. */
  async sendRequest({ method, url, payload, headers }) {
    const isJson = payload !== undefined && !Buffer.isBuffer(payload);
    const response = await fetch(this.origin + url, {
      method,
      headers: isJson ? { 'content-type': 'application/json', ...headers } : headers,
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    const body = rawPayload.toString();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body,
      json: () => JSON.parse(body),
    };
  }

  /** Resolves to the exit code, which is null after SIGKILL. */
  async stopServer(signal) {
    this.child.kill(signal);
    return (await this.exit)[0];
  }
}

/** Starts a process on the database and media directory of `server`, until the test ends. */
export async function startServerProcess(server, overrides = {}) {
  const serverProcess = new ServerProcess();
  onTestFinished(() => serverProcess.stopServer('SIGKILL'));
  await serverProcess.startServer({ ...server.environment, ...overrides });
  return serverProcess;
}

/** Like `startServerProcess`, for all tests of the enclosing file. */
export function setUpServerProcess(server, getOverrides = async () => ({})) {
  const serverProcess = new ServerProcess();
  beforeAll(async () =>
    serverProcess.startServer({ ...server.environment, ...(await getOverrides()) }),
  );
  afterAll(() => serverProcess.stopServer('SIGKILL'));
  return serverProcess;
}
