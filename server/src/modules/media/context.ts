import type { Config } from '../../config.js';
import type { Database } from '../../db/client.js';

/** Satisfied by both the Fastify instance and a job's context. */
export interface MediaContext {
  config: Config;
  database: Database;
}
