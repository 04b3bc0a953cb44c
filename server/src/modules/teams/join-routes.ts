import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import {
  approveJoinRequest,
  closeJoinRequest,
  listJoinRequests,
  listPendingJoins,
} from './join-requests.js';
import { joinTeam } from './join.js';
import { createMemberAction } from './member-action.js';
import {
  joinRequestSchema,
  joinTeamBodySchema,
  memberParamsSchema,
  membershipSchema,
  pendingJoinSchema,
  teamSchema,
} from './schemas.js';

export const joinRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/teams/join',
    {
      schema: {
        operationId: 'joinTeam',
        body: joinTeamBodySchema,
        response: { 200: teamSchema, 202: pendingJoinSchema },
      },
    },
    async ({ user, ip, body }, reply) => {
      const result = await joinTeam(app, { userId: user.id, ipAddress: ip }, body.code);
      return result.status === 'joined'
        ? reply.code(200).send(result.team)
        : reply.code(202).send(result.request);
    },
  );

  app.get(
    '/me/join-requests',
    {
      schema: {
        operationId: 'listPendingJoins',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(pendingJoinSchema) },
      },
    },
    ({ user, query }) => listPendingJoins(app.database, user.id, query),
  );

  app.get(
    '/teams/:id/join-requests',
    {
      schema: {
        operationId: 'listJoinRequests',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(joinRequestSchema) },
      },
    },
    ({ user, params, query }) => listJoinRequests(app.database, params.id, user.id, query),
  );

  app.post(
    '/teams/:id/join-requests/:userId/approve',
    {
      schema: {
        operationId: 'approveJoinRequest',
        params: memberParamsSchema,
        response: { 200: membershipSchema },
      },
    },
    (request) => approveJoinRequest(app.database, createMemberAction(request)),
  );

  app.delete(
    '/teams/:id/join-requests/:userId',
    {
      schema: {
        operationId: 'deleteJoinRequest',
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await app.database.transaction((transaction) =>
        closeJoinRequest(transaction, createMemberAction(request)),
      );
      return reply.code(204).send();
    },
  );
};
