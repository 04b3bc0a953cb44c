import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { itemSharingSchema, shareBodySchema, shareSchema } from './schemas.js';
import { deleteShare, saveShare } from './shares.js';
import { getItemSharing } from './sharing.js';

export const shareRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database } = app;

  app.get(
    '/items/:id/sharing',
    {
      schema: {
        operationId: 'getItemSharing',
        params: idParamsSchema,
        response: { 200: itemSharingSchema },
      },
    },
    ({ user, params }) => getItemSharing(database, user.id, params.id),
  );

  app.post(
    '/shares',
    { schema: { operationId: 'saveShare', body: shareBodySchema, response: { 201: shareSchema } } },
    async ({ user, body }, reply) => reply.code(201).send(await saveShare(database, user, body)),
  );

  app.delete(
    '/shares/:id',
    {
      schema: {
        operationId: 'deleteShare',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteShare(database, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
