import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, idSchema } from '../../lib/schemas.js';
import { listPlannedEvents } from './read-events.js';
import { calendarEventSchema } from './schemas.js';
import { linkPlan } from './write-events.js';

export const planRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me/planned-events',
    {
      schema: {
        operationId: 'listPlannedEvents',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(calendarEventSchema) },
      },
    },
    ({ user, query }) => listPlannedEvents(app.database, user.id, query),
  );

  app.put(
    '/events/:id/plan',
    {
      schema: {
        operationId: 'linkPlan',
        params: idParamsSchema,
        body: z.object({ planId: idSchema }),
        response: { 200: calendarEventSchema },
      },
    },
    ({ user, params, body }) => linkPlan(app.database, params.id, user.id, body.planId),
  );
};
