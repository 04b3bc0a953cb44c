import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../lib/api-error.js';

/** Counts per account, or per address on public routes. Each process keeps its own counters. */
export const rateLimitPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifyRateLimit, {
    max: app.config.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) =>
      request.routeOptions.config.isPublic ? normalizeIP(request.ip) : request.user.id,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `The limit is ${max} requests a minute; retry in ${after}`),
  });
});
