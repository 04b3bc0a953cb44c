import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.js';
import { createReport, withdrawReport } from './reports.js';
import { blockedUserSchema, reportBodySchema, reportSchema } from './schemas.js';

export const moderationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database } = app;
  const actionSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  app.post(
    '/reports',
    {
      schema: {
        operationId: 'createReport',
        body: reportBodySchema,
        response: { 201: reportSchema },
      },
    },
    async ({ user, body }, reply) =>
      reply.code(201).send(await createReport(database, user.id, body)),
  );

  app.delete(
    '/reports/:id',
    { schema: { operationId: 'withdrawReport', ...actionSchema } },
    async ({ user, params }, reply) => {
      await withdrawReport(database, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/blocks',
    {
      schema: {
        operationId: 'listBlockedUsers',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(blockedUserSchema) },
      },
    },
    ({ user, query }) => listBlockedUsers(database, user.id, query),
  );

  app.put(
    '/me/blocks/:id',
    { schema: { operationId: 'blockUser', ...actionSchema } },
    async ({ user, params }, reply) => {
      await blockUser(database, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/blocks/:id',
    { schema: { operationId: 'unblockUser', ...actionSchema } },
    async ({ user, params }, reply) => {
      await unblockUser(database, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
