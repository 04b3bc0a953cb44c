import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.js';
import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import { deleteAccount } from './delete-account.js';
import { addPasskey, createAddPasskeyOptions, listPasskeys, removePasskey } from './passkeys.js';
import { updateUser } from './profile.js';
import {
  addPasskeyBodySchema,
  passkeySchema,
  registrationChallengeSchema,
  updateUserBodySchema,
  userSchema,
} from './schemas.js';

export const profileRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me',
    { schema: { operationId: 'getCurrentUser', response: { 200: userSchema } } },
    async ({ user }) => user,
  );

  app.patch(
    '/me',
    {
      schema: {
        operationId: 'updateCurrentUser',
        body: updateUserBodySchema,
        response: { 200: userSchema },
      },
    },
    ({ user, body }) => updateUser(app.database, user.id, body),
  );

  app.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } } },
    async ({ user }, reply) => {
      await deleteAccount(app.database, user.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/passkeys',
    {
      schema: {
        operationId: 'listPasskeys',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(passkeySchema) },
      },
    },
    ({ user, query }) => listPasskeys(app.database, user.id, query),
  );

  app.post(
    '/me/passkeys/options',
    {
      schema: {
        operationId: 'createAddPasskeyOptions',
        response: { 200: registrationChallengeSchema },
      },
    },
    ({ user }) => createAddPasskeyOptions(app, user),
  );

  app.post(
    '/me/passkeys',
    {
      schema: {
        operationId: 'addPasskey',
        body: addPasskeyBodySchema,
        response: { 201: passkeySchema },
      },
    },
    async ({ user, body }, reply) => reply.code(201).send(await addPasskey(app, user.id, body)),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      schema: {
        operationId: 'removePasskey',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await removePasskey(app.database, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
