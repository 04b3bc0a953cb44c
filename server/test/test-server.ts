import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, inject } from 'vitest';
import { createServer } from '../src/app.js';
import { type Config, configSchema, parseEnvironment } from '../src/config.js';
import { createDatabase, type Database } from '../src/db/client.js';
import { createRunnerOptions } from '../src/jobs/runner.js';
import { PASSKEY_ORIGIN, PASSKEY_RP_ID } from './authenticator.js';
import { createTestDatabase, getDatabaseUrl } from './databases.js';

export class TestServer {
  app: FastifyInstance;
  config: Config;
  database: Database;
  /** The variables that configure this server, for starting `main.ts` on the same database. */
  environment: Record<string, string>;
  logLines: string[] = [];
  private peers: TestServer[] = [];

  async startServer(environment) {
    this.environment = environment;
    this.config = parseEnvironment(configSchema, environment);
    this.database = createDatabase(this.config.DATABASE_URL, this.config.DATABASE_POOL_SIZE);
    const logStream = { write: (line) => this.writeLogLine(line) };
    this.app = await createServer({ config: this.config, database: this.database, logStream });
    await this.app.ready();
  }

  /** Starts a second server on the same database and media directory. */
  async startPeer(overrides = {}) {
    const peer = new TestServer();
    await peer.startServer({ ...this.environment, ...overrides });
    this.peers.push(peer);
    return peer;
  }

  sendRequest(request) {
    return this.app.inject(request);
  }

  /** Returns the base URL. Only needed for real sockets; other requests are injected. */
  async listen() {
    if (!this.app.server.listening) await this.app.listen({ host: '127.0.0.1', port: 0 });
    return this.app.listeningOrigin;
  }

  /** Runs the jobs that are due, including those that they enqueue. */
  async runJobs() {
    await runOnce({ ...createRunnerOptions(this.app), pgPool: this.database.$client });
  }

  async stopServer() {
    await Promise.all(this.peers.map((peer) => peer.stopServer()));
    await this.app.close();
    await this.database.$client.end();
  }

  private writeLogLine(line) {
    this.logLines.push(line);
    if (this.config.LOG_LEVEL === 'error') console.error(line);
  }
}

/** Gives the enclosing file or `describe` block a server with a database of its own. */
export function setUpTestServer(overrides = {}) {
  const server = new TestServer();

  beforeAll(async () => {
    const templateName = inject('templateName');
    await server.startServer({
      DATABASE_URL: getDatabaseUrl(await createTestDatabase(templateName, templateName)),
      DATABASE_POOL_SIZE: '4',
      MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'drillside-media-')),
      MEDIA_SIGNING_SECRET: 'media-signing-secret-for-tests-only',
      PASSKEY_RP_ID,
      PASSKEY_ORIGINS: PASSKEY_ORIGIN,
      LOG_LEVEL: 'error',
      SIGN_IN_REQUESTS_PER_MINUTE: '100000',
      ...(typeof overrides === 'function' ? await overrides() : overrides),
    });
  });

  afterAll(async () => {
    await server.stopServer();
    await rm(server.config.MEDIA_DIRECTORY, { recursive: true, force: true });
  });

  return server;
}
