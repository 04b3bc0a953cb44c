import type { Config } from '../../config.js';
import type { Database } from '../../db/client.js';

/** What reading an item needs; `config` signs thumbnail URLs. The Fastify instance is one. */
export interface ItemContext {
  database: Database;
  config: Config;
}
