import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, idSchema, noContentSchema } from '../../lib/schemas.js';
import { getPlaylistProgress } from './progress.js';
import { playlistProgressSchema, playlistViewSchema } from './schemas.js';
import { listPlaylistViews, markClipWatched } from './views.js';

export const playlistRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/playlists/:id/views/:clipId',
    {
      schema: {
        operationId: 'markClipWatched',
        params: idParamsSchema.extend({ clipId: idSchema }),
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await markClipWatched(app.database, user.id, params.id, params.clipId);
      return reply.code(204).send();
    },
  );

  app.get(
    '/playlists/:id/views',
    {
      schema: {
        operationId: 'listPlaylistViews',
        description: "The caller's own marks, or for a coach of teamId those of its members.",
        params: idParamsSchema,
        querystring: pageQuerySchema.extend({ teamId: idSchema.optional() }),
        response: { 200: createPageSchema(playlistViewSchema) },
      },
    },
    ({ user, params, query }) => listPlaylistViews(app.database, user.id, params.id, query),
  );

  app.get(
    '/playlists/:id/progress',
    {
      schema: {
        operationId: 'getPlaylistProgress',
        description: 'Every player and their marks, for a coach who may edit the playlist.',
        params: idParamsSchema,
        response: { 200: playlistProgressSchema },
      },
    },
    ({ user, params }) => getPlaylistProgress(app.database, user.id, params.id),
  );
};
