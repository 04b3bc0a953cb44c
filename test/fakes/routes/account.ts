import { randomUUID } from 'node:crypto';

import type { User } from '@/contracts/api.gen';

import { buildUser } from '../../support/builders';
import {
  type FakeRequest,
  type FakeRoutes,
  type FakeState,
  createResponse,
  respondWithProblem,
} from '../route';

function consumeChallenge(state: FakeState, challengeId: string) {
  const email = state.emailsByChallengeId.get(challengeId);
  state.emailsByChallengeId.delete(challengeId);
  return email;
}

function createSession(state: FakeState, user: User) {
  const token = randomUUID();
  state.userIdsByToken.set(token, user.id);
  return { token, user };
}

type Registration = { challengeId: string } & Pick<User, 'displayName' | 'role'>;

/** Credentials are not verified here. The server's own tests cover the WebAuthn ceremony. */
export const accountRoutes: FakeRoutes = {
  'POST /auth/passkey/options'({ state, body }: FakeRequest<{ email: string }>) {
    if (!body.email.includes('@')) return respondWithProblem(400, 'validation_failed');
    const challengeId = randomUUID();
    state.emailsByChallengeId.set(challengeId, body.email);
    const mode = state.users.some(({ email }) => email === body.email) ? 'login' : 'register';
    return createResponse(200, { mode, challengeId, options: { challenge: challengeId } });
  },

  'POST /auth/passkey/register'({ state, body }: FakeRequest<Registration>) {
    const email = consumeChallenge(state, body.challengeId);
    if (!email) return respondWithProblem(400, 'challenge_invalid');
    const user = buildUser({ email, displayName: body.displayName, role: body.role });
    state.users.push(user);
    return createResponse(201, createSession(state, user));
  },

  'POST /auth/passkey/login'({ state, body }: FakeRequest<{ challengeId: string }>) {
    const email = consumeChallenge(state, body.challengeId);
    const user = state.users.find((candidate) => candidate.email === email);
    if (!user) return respondWithProblem(400, 'challenge_invalid');
    return createResponse(200, createSession(state, user));
  },

  'DELETE /auth/session'({ state, headers }) {
    state.userIdsByToken.delete(headers.get('Authorization')!.replace('Bearer ', ''));
    return createResponse(204);
  },

  'GET /me': ({ user }) => createResponse(200, user),

  'PATCH /me': ({ user, body }) => createResponse(200, Object.assign(user, body)),
};
