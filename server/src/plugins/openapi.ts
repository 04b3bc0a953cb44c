import fastifySwagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { problemSchema } from '../lib/schemas.js';
import { LIMITS } from '../limits.js';

const problemResponse = {
  description: 'Error',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Adds what all routes share: the error response, and no security requirement when public. */
const transformRoute: typeof jsonSchemaTransform = (document) =>
  jsonSchemaTransform({
    ...document,
    schema: {
      ...document.schema,
      security: document.route.config?.isPublic ? [] : undefined,
      response: Object.assign({ default: problemResponse }, document.schema?.response),
    },
  });

export const openApiPlugin = fastifyPlugin(async (app) => {
  const info = { title: 'Drillside API', version: '1.0.0', 'x-limits': LIMITS };
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: transformRoute,
    transformObject: jsonSchemaTransformObject,
  });
});
