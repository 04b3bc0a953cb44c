import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../../lib/api-error.js';
import { COMMUNITY_RULES } from './documents/community-rules.js';
import { DELETE_ACCOUNT } from './documents/delete-account.js';
import { PRIVACY } from './documents/privacy.js';
import { renderPolicyPage } from './render-page.js';
import { type Policies, policiesSchema, policyParamsSchema } from './schemas.js';

const config = { isPublic: true };

export const policyRoutes: FastifyPluginAsyncZod = async (app) => {
  const policies: Policies = {
    supportEmail: app.config.SUPPORT_EMAIL ?? null,
    policies: [COMMUNITY_RULES, PRIVACY, DELETE_ACCOUNT],
  };

  app.get(
    '/policies',
    { config, schema: { operationId: 'getPolicies', response: { 200: policiesSchema } } },
    async () => policies,
  );

  app.get(
    '/policies/:id',
    { config, schema: { hide: true, params: policyParamsSchema } },
    async ({ params }, reply) => {
      const policy = policies.policies.find(({ id }) => id === params.id);
      if (!policy) throw new ApiError('not_found', 'id matches no policy');
      return reply.type('text/html; charset=utf-8').send(renderPolicyPage(policy, policies));
    },
  );
};
