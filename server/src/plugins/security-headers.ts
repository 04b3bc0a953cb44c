import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

export const securityHeadersPlugin = fastifyPlugin(async (app) => {
  // Signed media URLs are loaded by video and image elements of other origins.
  await app.register(fastifyHelmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  await app.register(fastifyCors, {
    origin: app.config.CORS_ORIGINS,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Upload-Offset'],
    maxAge: 3600,
  });
  // The HTTP caches of iOS and Android would keep responses on disk after a sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
