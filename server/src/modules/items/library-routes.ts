import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { requireTeamMember } from '../teams/guards.js';
import { countOwnItems, listOwnItems, listOwnTags, listTeamItems } from './lists.js';
import {
  itemListQuerySchema,
  itemPageSchema,
  libraryCountsSchema,
  sourceClipSchema,
  tagCountSchema,
} from './schemas/lists.js';
import { listSourceClips } from './source-clips.js';

export const libraryRoutes: FastifyPluginAsyncZod = async (app) => {
  const { database } = app;

  app.get(
    '/items',
    {
      schema: {
        operationId: 'listItems',
        querystring: itemListQuerySchema,
        response: { 200: itemPageSchema },
      },
    },
    ({ user, query }) => listOwnItems(app, user.id, query),
  );

  app.get(
    '/items/counts',
    { schema: { operationId: 'getLibraryCounts', response: { 200: libraryCountsSchema } } },
    ({ user }) => countOwnItems(database, user.id),
  );

  app.get(
    '/items/tags',
    {
      schema: {
        operationId: 'listTags',
        querystring: pageQuerySchema.pick({ limit: true }),
        response: { 200: createPageSchema(tagCountSchema) },
      },
    },
    async ({ user, query }) => ({
      data: await listOwnTags(database, user.id, query.limit),
      nextCursor: null,
    }),
  );

  app.get(
    '/videos/:id/clips',
    {
      schema: {
        operationId: 'listSourceClips',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(sourceClipSchema) },
      },
    },
    ({ user, params, query }) => listSourceClips(app, user.id, params.id, query),
  );

  app.get(
    '/teams/:id/items',
    {
      schema: {
        operationId: 'listTeamItems',
        params: idParamsSchema,
        querystring: itemListQuerySchema,
        response: { 200: itemPageSchema },
      },
    },
    async ({ user, params, query }) => {
      const { role } = await requireTeamMember(database, params.id, user.id);
      return listTeamItems(app, user.id, { id: params.id, role }, query);
    },
  );
};
