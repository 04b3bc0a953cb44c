import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { requireCoachAccount } from '../accounts/guards.js';
import { getItem } from '../items/details.js';
import { itemSchema } from '../items/schemas/item.js';
import { listPublishedItems } from './feed.js';
import { requirePublication } from './publications.js';
import { saveCopy } from './save-copy.js';
import { discoverItemSchema, discoverPageSchema, discoverQuerySchema } from './schemas.js';

export const discoverRoutes: FastifyPluginAsyncZod = async (app) => {
  app.addHook('preValidation', async (request) => requireCoachAccount(request.user));

  app.get(
    '/discover',
    {
      schema: {
        operationId: 'listPublishedItems',
        querystring: discoverQuerySchema,
        response: { 200: discoverPageSchema },
      },
    },
    ({ user, query }) => listPublishedItems(app, user.id, query),
  );

  app.get(
    '/discover/:id',
    {
      schema: {
        operationId: 'getPublishedItem',
        params: idParamsSchema,
        response: { 200: discoverItemSchema },
      },
    },
    async ({ user, params }) => ({
      ...(await getItem(app, user.id, params.id)),
      publication: await requirePublication(app.database, user.id, params.id),
    }),
  );

  app.post(
    '/discover/:id/save',
    {
      schema: {
        operationId: 'savePublishedItem',
        params: idParamsSchema,
        response: { 200: itemSchema, 201: itemSchema },
      },
    },
    async ({ user, params }, reply) => {
      const { itemId, isCreated } = await saveCopy(app.database, user.id, params.id);
      return reply.code(isCreated ? 201 : 200).send(await getItem(app, user.id, itemId));
    },
  );
};
