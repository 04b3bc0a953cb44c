import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { createMemberAction } from './member-action.js';
import { listMembers, removeMember, transferTeam, updateMember } from './members.js';
import { allowRemovedMember, listRemovedMembers } from './removed-members.js';
import {
  memberParamsSchema,
  membershipSchema,
  removedMemberSchema,
  teamSchema,
  transferTeamBodySchema,
  updateMemberBodySchema,
} from './schemas.js';

export const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/teams/:id/members',
    {
      schema: {
        operationId: 'listMembers',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(membershipSchema) },
      },
    },
    ({ user, params, query }) => listMembers(app.database, params.id, user.id, query),
  );

  app.patch(
    '/teams/:id/members/:userId',
    {
      schema: {
        operationId: 'updateMember',
        params: memberParamsSchema,
        body: updateMemberBodySchema,
        response: { 200: membershipSchema },
      },
    },
    (request) => updateMember(app.database, createMemberAction(request), request.body),
  );

  app.delete(
    '/teams/:id/members/:userId',
    {
      schema: {
        operationId: 'removeMember',
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await removeMember(app.database, createMemberAction(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/teams/:id/transfer',
    {
      schema: {
        operationId: 'transferTeam',
        params: idParamsSchema,
        body: transferTeamBodySchema,
        response: { 200: teamSchema },
      },
    },
    ({ user, params, body }) =>
      transferTeam(app.database, { teamId: params.id, userId: body.userId, callerId: user.id }),
  );

  app.get(
    '/teams/:id/removed-members',
    {
      schema: {
        operationId: 'listRemovedMembers',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(removedMemberSchema) },
      },
    },
    ({ user, params, query }) => listRemovedMembers(app.database, params.id, user.id, query),
  );

  app.delete(
    '/teams/:id/removed-members/:userId',
    {
      schema: {
        operationId: 'allowRemovedMember',
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await allowRemovedMember(app.database, createMemberAction(request));
      return reply.code(204).send();
    },
  );
};
