import type { FastifyPluginAsync } from 'fastify';
import { playbackRoutes } from './playback-routes.js';
import { sourceVideoRoutes } from './source-video-routes.js';
import { uploadRoutes } from './upload-routes.js';

export const mediaRoutes: FastifyPluginAsync = async (app) => {
  await app.register(uploadRoutes);
  await app.register(sourceVideoRoutes);
  await app.register(playbackRoutes);
};
