import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idParamsSchema } from '../../lib/schemas.js';
import { getOrCreateFeedToken, renderFeed } from './feed.js';
import { calendarFeedSchema, feedParamsSchema } from './schemas.js';

export const feedRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/teams/:id/calendar-feed',
    {
      schema: {
        operationId: 'createCalendarFeed',
        params: idParamsSchema,
        response: { 200: calendarFeedSchema },
      },
    },
    async ({ user, params, protocol, host }) => {
      const token = await getOrCreateFeedToken(app.database, params.id, user.id);
      return { url: `${protocol}://${host}/calendar-feeds/${token}/events.ics` };
    },
  );

  app.get(
    '/calendar-feeds/:token/events.ics',
    {
      config: { isPublic: true },
      schema: {
        operationId: 'getCalendarFeed',
        params: feedParamsSchema,
        response: {
          200: { description: 'iCalendar', content: { 'text/calendar': { schema: z.string() } } },
        },
      },
    },
    async ({ params }, reply) => {
      const calendar = await renderFeed(app.database, params.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'private, no-cache')
        .send(calendar);
    },
  );
};
