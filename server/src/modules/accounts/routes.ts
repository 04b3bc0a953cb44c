import type { FastifyPluginAsync } from 'fastify';
import { profileRoutes } from './profile-routes.js';
import { signInRoutes } from './sign-in-routes.js';
import { wellKnownRoutes } from './well-known-routes.js';

export const accountRoutes: FastifyPluginAsync = async (app) => {
  await app.register(signInRoutes);
  await app.register(profileRoutes);
  await app.register(wellKnownRoutes);
};
