import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { createStaffInvite } from './invite-codes.js';
import {
  createTeamBodySchema,
  staffInviteSchema,
  teamSchema,
  updateTeamBodySchema,
} from './schemas.js';
import { createTeam, deleteTeam, getTeam, replaceInviteCode, updateTeam } from './teams.js';

export const teamSettingsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/teams',
    {
      schema: {
        operationId: 'createTeam',
        body: createTeamBodySchema,
        response: { 201: teamSchema },
      },
    },
    async ({ user, body }, reply) =>
      reply.code(201).send(await createTeam(app.database, user.id, body)),
  );

  app.get(
    '/teams/:id',
    { schema: { operationId: 'getTeam', params: idParamsSchema, response: { 200: teamSchema } } },
    ({ user, params }) => getTeam(app.database, params.id, user.id),
  );

  app.patch(
    '/teams/:id',
    {
      schema: {
        operationId: 'updateTeam',
        params: idParamsSchema,
        body: updateTeamBodySchema,
        response: { 200: teamSchema },
      },
    },
    ({ user, params, body }) => updateTeam(app.database, params.id, user.id, body),
  );

  app.delete(
    '/teams/:id',
    {
      schema: {
        operationId: 'deleteTeam',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteTeam(app.database, params.id, user.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/teams/:id/invite-code',
    {
      schema: {
        operationId: 'replaceInviteCode',
        params: idParamsSchema,
        response: { 200: teamSchema },
      },
    },
    ({ user, params }) => replaceInviteCode(app.database, params.id, user.id),
  );

  app.post(
    '/teams/:id/staff-invites',
    {
      schema: {
        operationId: 'createStaffInvite',
        params: idParamsSchema,
        response: { 201: staffInviteSchema },
      },
    },
    async ({ user, params }, reply) =>
      reply.code(201).send(await createStaffInvite(app.database, params.id, user.id)),
  );
};
