import type { FastifyPluginAsync } from 'fastify';
import { joinRoutes } from './join-routes.js';
import { memberRoutes } from './member-routes.js';
import { teamSettingsRoutes } from './settings-routes.js';

export const teamRoutes: FastifyPluginAsync = async (app) => {
  await app.register(teamSettingsRoutes);
  await app.register(joinRoutes);
  await app.register(memberRoutes);
};
