import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../lib/pagination.js';
import { idParamsSchema, idSchema, noContentSchema } from '../../lib/schemas.js';
import { deleteItem } from './delete-item.js';
import { getItem } from './details.js';
import { duplicateItem } from './duplicate-item.js';
import { findRevision, getRevisionBody, listRevisions, restoreRevision } from './revisions.js';
import { saveItem } from './save-item.js';
import { itemBodySchema } from './schemas/body.js';
import { itemSchema, revisionSchema } from './schemas/item.js';

const revisionParamsSchema = idParamsSchema.extend({ revisionId: idSchema });

export const itemRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database } = app;

  app.get(
    '/items/:id',
    { schema: { operationId: 'getItem', params: idParamsSchema, response: { 200: itemSchema } } },
    ({ user, params }) => getItem(app, user.id, params.id),
  );

  app.put(
    '/items/:id',
    {
      schema: {
        operationId: 'saveItem',
        params: idParamsSchema,
        body: itemBodySchema,
        response: { 200: itemSchema, 201: itemSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      const { isCreated, overwrittenRevisionId } = await saveItem(database, user, params.id, body);
      const item = await getItem(app, user.id, params.id);
      if (overwrittenRevisionId)
        item.overwrittenEdit = await findRevision(database, overwrittenRevisionId);
      return reply.code(isCreated ? 201 : 200).send(item);
    },
  );

  app.delete(
    '/items/:id',
    {
      schema: {
        operationId: 'deleteItem',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteItem(database, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/items/:id/duplicate',
    {
      schema: {
        operationId: 'duplicateItem',
        params: idParamsSchema,
        response: { 201: itemSchema },
      },
    },
    async ({ user, params }, reply) => {
      const copyId = await duplicateItem(database, user, params.id);
      return reply.code(201).send(await getItem(app, user.id, copyId));
    },
  );

  app.get(
    '/items/:id/revisions',
    {
      schema: {
        operationId: 'listRevisions',
        params: idParamsSchema,
        response: { 200: createPageSchema(revisionSchema) },
      },
    },
    async ({ user, params }) => ({
      data: await listRevisions(database, user.id, params.id),
      nextCursor: null,
    }),
  );

  app.get(
    '/items/:id/revisions/:revisionId',
    {
      schema: {
        operationId: 'getRevisionBody',
        params: revisionParamsSchema,
        response: { 200: itemBodySchema },
      },
    },
    ({ user, params }) => getRevisionBody(database, user.id, params.id, params.revisionId),
  );

  app.post(
    '/items/:id/revisions/:revisionId/restore',
    {
      schema: {
        operationId: 'restoreRevision',
        params: revisionParamsSchema,
        response: { 200: itemSchema },
      },
    },
    async ({ user, params }) => {
      await restoreRevision(database, user.id, params.id, params.revisionId);
      return getItem(app, user.id, params.id);
    },
  );
};
