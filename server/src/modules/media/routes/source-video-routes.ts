import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../../lib/schemas.js';
import { sourceVideoSchema, storageUsageSchema, updateSourceVideoSchema } from '../schemas.js';
import {
  deleteSourceVideo,
  getSourceVideo,
  listSourceVideos,
  updateSourceVideo,
} from '../source-videos.js';
import { getUsedBytes } from '../upload-limits.js';

export const sourceVideoRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/videos',
    {
      schema: {
        operationId: 'listSourceVideos',
        description: "The caller's videos and those open to a team that they coach, newest first.",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(sourceVideoSchema) },
      },
    },
    ({ user, query }) => listSourceVideos(app, user.id, query),
  );

  app.get(
    '/videos/:id',
    {
      schema: {
        operationId: 'getSourceVideo',
        params: idParamsSchema,
        response: { 200: sourceVideoSchema },
      },
    },
    ({ user, params }) => getSourceVideo(app, user.id, params.id),
  );

  app.patch(
    '/videos/:id',
    {
      schema: {
        operationId: 'updateSourceVideo',
        params: idParamsSchema,
        body: updateSourceVideoSchema,
        response: { 200: sourceVideoSchema },
      },
    },
    async ({ user, params, body }) => {
      await updateSourceVideo(app.database, user.id, params.id, body);
      return getSourceVideo(app, user.id, params.id);
    },
  );

  app.delete(
    '/videos/:id',
    {
      schema: {
        operationId: 'deleteSourceVideo',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteSourceVideo(app.database, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/storage',
    { schema: { operationId: 'getStorageUsage', response: { 200: storageUsageSchema } } },
    async ({ user }) => ({
      usedBytes: await getUsedBytes(app.database, user.id),
      quotaBytes: app.config.STORAGE_QUOTA_BYTES,
    }),
  );
};
