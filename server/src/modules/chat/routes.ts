import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { requireTeamMember } from '../teams/guards.js';
import { deleteMessage } from './delete-message.js';
import { listMessages } from './history.js';
import { advanceReadCursor } from './read-cursors.js';
import { messagePageSchema, messageQuerySchema, readCursorSchema } from './schemas.js';

export const chatRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/teams/:id/messages',
    {
      schema: {
        operationId: 'listMessages',
        params: idParamsSchema,
        querystring: messageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ params, user, query }) => listMessages(app.database, params.id, user.id, query),
  );

  app.put(
    '/teams/:id/read-cursor',
    {
      schema: {
        operationId: 'updateReadCursor',
        params: idParamsSchema,
        body: readCursorSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, user, body }, reply) => {
      await requireTeamMember(app.database, params.id, user.id);
      await advanceReadCursor(app.database, params.id, user.id, body.sequenceNumber);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/messages/:id',
    {
      schema: {
        operationId: 'deleteMessage',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params, user }, reply) => {
      await deleteMessage(app.database, params.id, user.id);
      return reply.code(204).send();
    },
  );
};
