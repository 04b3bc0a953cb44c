import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { getEvent, listEvents } from './read-events.js';
import {
  calendarEventSchema,
  createEventBodySchema,
  eventBodySchema,
  eventRangeQuerySchema,
  eventScopeQuerySchema,
} from './schemas.js';
import { createEvent, deleteEvent, updateEvent } from './write-events.js';

export const eventRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/teams/:id/events',
    {
      schema: {
        operationId: 'listEvents',
        params: idParamsSchema,
        querystring: eventRangeQuerySchema,
        response: { 200: createPageSchema(calendarEventSchema) },
      },
    },
    ({ user, params, query }) => listEvents(app.database, params.id, user.id, query),
  );

  app.post(
    '/teams/:id/events',
    {
      schema: {
        operationId: 'createEvent',
        params: idParamsSchema,
        body: createEventBodySchema,
        response: { 201: calendarEventSchema },
      },
    },
    async ({ user, params, body }, reply) =>
      reply.code(201).send(await createEvent(app.database, params.id, user.id, body)),
  );

  app.get(
    '/events/:id',
    {
      schema: {
        operationId: 'getEvent',
        params: idParamsSchema,
        response: { 200: calendarEventSchema },
      },
    },
    ({ user, params }) => getEvent(app.database, params.id, user.id),
  );

  app.put(
    '/events/:id',
    {
      schema: {
        operationId: 'updateEvent',
        params: idParamsSchema,
        querystring: eventScopeQuerySchema,
        body: eventBodySchema,
        response: { 200: calendarEventSchema },
      },
    },
    ({ user, params, query, body }) =>
      updateEvent(app.database, { eventId: params.id, scope: query.scope }, user.id, body),
  );

  app.delete(
    '/events/:id',
    {
      schema: {
        operationId: 'deleteEvent',
        params: idParamsSchema,
        querystring: eventScopeQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params, query }, reply) => {
      await deleteEvent(app.database, { eventId: params.id, scope: query.scope }, user.id);
      return reply.code(204).send();
    },
  );
};
