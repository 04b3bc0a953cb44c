import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { noContentSchema } from '../../lib/schemas.js';
import {
  loginBodySchema,
  registerBodySchema,
  sessionSchema,
  signInOptionsBodySchema,
  signInOptionsSchema,
} from './schemas.js';
import { deleteSession } from './sessions.js';
import { createSignInOptions, logInUser, registerUser } from './sign-in.js';

export const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = {
    isPublic: true,
    rateLimit: { groupId: 'sign-in', max: app.config.SIGN_IN_REQUESTS_PER_MINUTE },
  };

  app.post(
    '/auth/passkey/options',
    {
      config,
      schema: {
        operationId: 'createSignInOptions',
        body: signInOptionsBodySchema,
        response: { 200: signInOptionsSchema },
      },
    },
    ({ body }) => createSignInOptions(app, body.email),
  );

  app.post(
    '/auth/passkey/register',
    {
      config,
      schema: {
        operationId: 'registerUser',
        body: registerBodySchema,
        response: { 201: sessionSchema },
      },
    },
    async ({ body }, reply) => reply.code(201).send(await registerUser(app, body)),
  );

  app.post(
    '/auth/passkey/login',
    {
      config,
      schema: { operationId: 'logInUser', body: loginBodySchema, response: { 200: sessionSchema } },
    },
    ({ body }) => logInUser(app, body),
  );

  app.delete(
    '/auth/session',
    { schema: { operationId: 'deleteSession', response: { 204: noContentSchema } } },
    async ({ sessionId }, reply) => {
      await deleteSession(app.database, sessionId);
      return reply.code(204).send();
    },
  );
};
