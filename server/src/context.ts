import type { FastifyBaseLogger } from 'fastify';
import type { Config } from './config.js';
import type { Database } from './db/client.js';

/** For services that need settings as well as the database. Routes pass the Fastify instance. */
export interface ServerContext {
  config: Config;
  database: Database;
}

/** For jobs and sockets, which log their own failures. The Fastify instance satisfies it too. */
export interface BackgroundContext extends ServerContext {
  log: FastifyBaseLogger;
}
