import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { createStaffInvite, listStaffInvites, revokeStaffInvite } from './invite-codes.js';
import {
  createTeamBodySchema,
  staffInviteParamsSchema,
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

  app.get(
    '/teams/:id/staff-invites',
    {
      schema: {
        operationId: 'listStaffInvites',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(staffInviteSchema) },
      },
    },
    ({ user, params, query }) => listStaffInvites(app.database, params.id, user.id, query),
  );

  app.delete(
    '/teams/:id/staff-invites/:code',
    {
      schema: {
        operationId: 'revokeStaffInvite',
        params: staffInviteParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await revokeStaffInvite(app.database, params.id, user.id, params.code);
      return reply.code(204).send();
    },
  );
};
