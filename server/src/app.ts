import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Config } from './config.js';
import type { ServerContext } from './context.js';
import type { Database } from './db/client.js';
import { createLoggerOptions } from './lib/logger.js';
import { serializerCompiler } from './lib/raw-json.js';
import { LIMITS } from './limits.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { calendarRoutes } from './modules/calendar/routes.js';
import { chatRoutes } from './modules/chat/routes.js';
import { chatSocketRoutes } from './modules/chat/sockets/routes.js';
import { discoverRoutes } from './modules/discover/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { hubRoutes } from './modules/hub/routes.js';
import { libraryRoutes } from './modules/items/library-routes.js';
import { itemRoutes } from './modules/items/routes.js';
import { mediaRoutes } from './modules/media/routes/media-routes.js';
import { moderationRoutes } from './modules/moderation/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { playlistRoutes } from './modules/playlists/routes.js';
import { policyRoutes } from './modules/policies/routes.js';
import { shareRoutes } from './modules/shares/routes.js';
import { teamRoutes } from './modules/teams/routes.js';
import { authenticationPlugin } from './plugins/authentication.js';
import { drainingPlugin } from './plugins/draining.js';
import { errorsPlugin, sendProblem } from './plugins/errors.js';
import { openApiPlugin } from './plugins/openapi.js';
import { rateLimitPlugin } from './plugins/rate-limit.js';
import { securityHeadersPlugin } from './plugins/security-headers.js';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    database: Database;
  }
}

interface ServerDependencies extends ServerContext {
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
}

/** Does no I/O, so the OpenAPI document can be generated without a database. */
export async function createServer({
  config,
  database,
  logStream,
}: ServerDependencies): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(config, logStream),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyMaxBytes,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    frameworkErrors: sendProblem,
  });
  app.decorate('config', config);
  app.decorate('database', database);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(errorsPlugin);
  await app.register(drainingPlugin);
  await app.register(securityHeadersPlugin);
  await app.register(openApiPlugin);
  await app.register(authenticationPlugin);
  await app.register(rateLimitPlugin);

  await app.register(healthRoutes);
  await app.register(accountRoutes);
  await app.register(teamRoutes);
  await app.register(hubRoutes);
  await app.register(chatRoutes);
  await app.register(chatSocketRoutes);
  await app.register(notificationRoutes);
  await app.register(calendarRoutes);
  await app.register(mediaRoutes);
  await app.register(playlistRoutes);
  await app.register(itemRoutes);
  await app.register(libraryRoutes);
  await app.register(shareRoutes);
  await app.register(discoverRoutes);
  await app.register(moderationRoutes);
  await app.register(policyRoutes);

  return app;
}
