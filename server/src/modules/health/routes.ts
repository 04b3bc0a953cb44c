import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const config = { isPublic: true, rateLimit: false } as const;
const response = { 200: z.object({ status: z.literal('ok') }) };

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/health/live',
    { config, logLevel: 'warn', schema: { operationId: 'getLiveness', response } },
    async () => ({ status: 'ok' as const }),
  );

  app.get(
    '/health/ready',
    { config, logLevel: 'warn', schema: { operationId: 'getReadiness', response } },
    async () => {
      await app.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
