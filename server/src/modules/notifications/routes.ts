import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { requireTeamMember } from '../teams/guards.js';
import { savePushToken } from './push-tokens.js';
import { notificationSettingsSchema, pushTokenSchema } from './schemas.js';
import { isTeamMuted, setTeamMuted } from './team-mutes.js';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.put(
    '/me/push-token',
    {
      schema: {
        operationId: 'registerPushToken',
        body: pushTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ sessionId, body }, reply) => {
      await savePushToken(app.database, { sessionId, ...body });
      return reply.code(204).send();
    },
  );

  app.get(
    '/teams/:id/notification-settings',
    {
      schema: {
        operationId: 'getNotificationSettings',
        params: idParamsSchema,
        response: { 200: notificationSettingsSchema },
      },
    },
    async ({ params, user }) => {
      await requireTeamMember(app.database, params.id, user.id);
      return { isMuted: await isTeamMuted(app.database, params.id, user.id) };
    },
  );

  app.put(
    '/teams/:id/notification-settings',
    {
      schema: {
        operationId: 'updateNotificationSettings',
        params: idParamsSchema,
        body: notificationSettingsSchema,
        response: { 200: notificationSettingsSchema },
      },
    },
    async ({ params, user, body }) => {
      await requireTeamMember(app.database, params.id, user.id);
      await setTeamMuted(app.database, params.id, user.id, body.isMuted);
      return body;
    },
  );
};
