import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { listRsvps, setRsvp } from './rsvps.js';
import { rsvpBodySchema, rsvpSchema } from './schemas.js';

export const rsvpRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/events/:id/rsvp',
    {
      schema: {
        operationId: 'setRsvp',
        params: idParamsSchema,
        body: rsvpBodySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params, body }, reply) => {
      await setRsvp(app.database, params.id, user.id, body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/events/:id/rsvps',
    {
      schema: {
        operationId: 'listRsvps',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(rsvpSchema) },
      },
    },
    ({ user, params, query }) => listRsvps(app.database, params.id, user.id, query),
  );
};
