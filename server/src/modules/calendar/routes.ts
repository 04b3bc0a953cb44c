import type { FastifyPluginAsync } from 'fastify';
import { eventRoutes } from './event-routes.js';
import { feedRoutes } from './feed-routes.js';
import { planRoutes } from './plan-routes.js';
import { rsvpRoutes } from './rsvp-routes.js';

export const calendarRoutes: FastifyPluginAsync = async (app) => {
  await app.register(eventRoutes);
  await app.register(planRoutes);
  await app.register(rsvpRoutes);
  await app.register(feedRoutes);
};
