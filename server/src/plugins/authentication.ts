import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { UserRow } from '../db/schema/accounts.js';
import { ApiError } from '../lib/api-error.js';
import { createSessionResolver } from '../modules/accounts/sessions.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from authentication; `request.user` and `request.sessionId` stay unset. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    user: UserRow;
    sessionId: string;
  }
}

/** The WebSocket API cannot set headers, so a handshake offers the subprotocols `bearer, <token>`. */
function readBearerToken({ headers }: FastifyRequest): string | undefined {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'];
  return credentials?.match(/^bearer[ ,]+(\S+)$/i)?.[1];
}

export const authenticationPlugin = fastifyPlugin(async (app) => {
  const resolveSession = createSessionResolver(app.database);

  app.decorateRequest('user');
  app.decorateRequest('sessionId');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const token = readBearerToken(request);
    const session = token === undefined ? undefined : await resolveSession(token);
    if (!session) {
      throw new ApiError('unauthenticated', 'The bearer token is missing, unknown or expired', {
        headers: { 'www-authenticate': 'Bearer' },
      });
    }
    request.user = session.user;
    request.sessionId = session.id;
  });
});
