import fastifyWebsocket from '@fastify/websocket';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../../lib/schemas.js';
import { LIMITS } from '../../../limits.js';
import { requireTeamMember } from '../../teams/guards.js';
import { getThreadPosition, type ThreadPosition } from '../thread-positions.js';
import { ChatGateway } from './gateway.js';

/** How long a peer may leave a close frame unanswered, which bounds the time of a shutdown. */
const CLOSE_TIMEOUT_MS = 2000;

export const chatSocketRoutes: FastifyPluginAsyncZod = async (app) => {
  const gateway = new ChatGateway(app);
  const options = {
    maxPayload: LIMITS.chatFrameMaxBytes,
    closeTimeout: CLOSE_TIMEOUT_MS,
    // The other offered subprotocol is the token, which the response must not repeat.
    handleProtocols: (protocols: Set<string>) => protocols.has('bearer') && 'bearer',
  };
  await app.register(fastifyWebsocket, {
    options,
    // The socket closes itself with the matching code, such as 1009 for an oversized frame.
    errorHandler: (error, socket, request) => {
      request.log.info({ err: error }, 'Chat socket failed');
      socket.close();
    },
  });
  app.addHook('onListen', () => gateway.startGateway());
  app.addHook('onClose', () => gateway.stopGateway());
  app.decorateRequest('threadPosition');

  app.get(
    '/ws',
    {
      websocket: true,
      schema: { querystring: z.object({ team: idSchema }) },
      preHandler: async (request) => {
        const { query, user } = request;
        await requireTeamMember(app.database, query.team, user.id);
        request.setDecorator('threadPosition', await getThreadPosition(app.database, query.team));
      },
    },
    (socket, request) => {
      const position = request.getDecorator<ThreadPosition>('threadPosition');
      const { user, sessionId } = request;
      const identity = { teamId: position.teamId, userId: user.id, sessionId };
      gateway.addSocket(identity, position, socket, request.socket);
    },
  );
};
