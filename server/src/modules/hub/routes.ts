import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema } from '../../lib/schemas.js';
import { getHub, listTeamSummaries } from './hub.js';
import { hubSchema, teamSummarySchema } from './schemas.js';

/** The read routes that combine a team with the data of other modules. */
export const hubRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/teams',
    {
      schema: {
        operationId: 'listTeams',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(teamSummarySchema) },
      },
    },
    ({ user, query }) => listTeamSummaries(app.database, user.id, query),
  );

  app.get(
    '/teams/:id/hub',
    { schema: { operationId: 'getHub', params: idParamsSchema, response: { 200: hubSchema } } },
    ({ user, params }) => getHub(app, params.id, user.id),
  );
};
