import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createAuthenticator } from '../../../test/authenticator.js';
import { createCoach, createEmail, logIn, requestSignInOptions } from '../../../test/builders.js';
import {
  createClient,
  expectProblem,
  expectStatus,
  getSortedStatuses,
} from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { passkeyChallenges, sessions } from '../../db/schema/accounts.js';
import { enqueueJob } from '../../jobs/job.js';
import { deleteExpiredCredentialsJob } from './cleanup-job.js';

const server = setUpTestServer();
const anonymousClient = createClient(server);

async function createRegisterBody({
  email = createEmail(),
  authenticator = createAuthenticator(),
} = {}) {
  const { challengeId, options } = await requestSignInOptions(server, email);
  return {
    challengeId,
    credential: authenticator.createCredential(options),
    displayName: 'Robin',
    role: 'coach',
  };
}

const postRegistration = (body) => anonymousClient.post('/auth/passkey/register', body);

function setLastUse(user, dayCount) {
  return server.database
    .update(sessions)
    .set({ lastUsedAt: subDays(new Date(), dayCount) })
    .where(eq(sessions.userId, user.id));
}

describe('POST /auth/passkey/options', () => {
  test('offers registration for an unknown address', async () => {
    expect((await requestSignInOptions(server, createEmail())).mode).toBe('register');
  });

  test('finds an account whatever the case and surrounding spaces', async () => {
    const { email } = await createCoach(server);
    expect((await requestSignInOptions(server, `  ${email.toUpperCase()} `)).mode).toBe('login');
  });

  test.each(['', 'robin', 'robin@example', 'robin@example,com', 'ro bin@example.com'])(
    'refuses %j',
    async (email) => {
      expectProblem(
        await anonymousClient.post('/auth/passkey/options', { email }),
        400,
        'validation_failed',
      );
    },
  );
});

describe('POST /auth/passkey/register', () => {
  test('creates the account and a working session', async () => {
    const email = createEmail();
    const { token, user } = expectStatus(
      await postRegistration(await createRegisterBody({ email })),
      201,
    );
    expect(user).toMatchObject({ email, displayName: 'Robin', role: 'coach' });
    expect(expectStatus(await createClient(server, token).get('/me'), 200)).toEqual(user);
  });

  test('keeps the challenge usable after an invalid display name', async () => {
    const body = await createRegisterBody();
    expectProblem(
      await postRegistration({ ...body, displayName: 'x'.repeat(41) }),
      400,
      'validation_failed',
    );
    expectStatus(await postRegistration(body), 201);
  });

  test('refuses an expired challenge', async () => {
    const body = await createRegisterBody();
    await server.database
      .update(passkeyChallenges)
      .set({ expiresAt: subSeconds(new Date(), 1) })
      .where(eq(passkeyChallenges.id, body.challengeId));
    expectProblem(await postRegistration(body), 400, 'challenge_invalid');
  });

  test('refuses a login challenge, which would add a passkey to an existing account', async () => {
    const { challengeId } = await requestSignInOptions(server, (await createCoach(server)).email);
    expectProblem(
      await postRegistration({ ...(await createRegisterBody()), challengeId }),
      400,
      'challenge_invalid',
    );
  });

  test('refuses a credential made for another challenge', async () => {
    const { challengeId } = await createRegisterBody();
    expectProblem(
      await postRegistration({ ...(await createRegisterBody()), challengeId }),
      400,
      'passkey_invalid',
    );
  });

  test.each([{ origin: 'https://other.test' }, { verifiesUser: false }])(
    'refuses an authenticator with %j',
    async (settings) => {
      const body = await createRegisterBody({ authenticator: createAuthenticator(settings) });
      expectProblem(await postRegistration(body), 400, 'passkey_invalid');
    },
  );

  test('refuses a malformed attestation', async () => {
    const body = await createRegisterBody();
    body.credential.response.attestationObject = 'AAAA';
    expectProblem(await postRegistration(body), 400, 'passkey_invalid');
  });

  test('creates one account from simultaneous registrations of an address', async () => {
    const email = createEmail();
    const bodies = [await createRegisterBody({ email }), await createRegisterBody({ email })];
    const responses = await Promise.all(bodies.map(postRegistration));
    expect(responses.map((response) => response.json().code ?? 'created').sort()).toEqual([
      'created',
      'email_taken',
    ]);
  });

  test("creates no account with another account's credential id", async () => {
    const { authenticator } = await createCoach(server);
    const email = createEmail();
    expectProblem(
      await postRegistration(await createRegisterBody({ email, authenticator })),
      409,
      'passkey_already_registered',
    );
    expect((await requestSignInOptions(server, email)).mode).toBe('register');
  });
});

describe('POST /auth/passkey/login', () => {
  test('starts a new session for the account', async () => {
    const coach = await createCoach(server);
    const { token } = expectStatus(await logIn(server, coach), 200);
    expect(token).not.toBe(coach.token);
    expect(expectStatus(await createClient(server, token).get('/me'), 200).id).toBe(coach.id);
  });

  test("refuses another account's passkey", async () => {
    const [{ email }, { authenticator }] = [await createCoach(server), await createCoach(server)];
    expectProblem(await logIn(server, { email, authenticator }), 401, 'passkey_unknown');
  });

  test('refuses a signature by another key', async () => {
    const coach = await createCoach(server);
    const authenticator = createAuthenticator({ credentialId: coach.authenticator.credentialId });
    expectProblem(
      await logIn(server, { email: coach.email, authenticator }),
      400,
      'passkey_invalid',
    );
  });

  test('accepts an assertion once, also when a second server gets it at the same time', async () => {
    const { email, authenticator } = await createCoach(server);
    const { challengeId, options } = await requestSignInOptions(server, email);
    const body = { challengeId, credential: authenticator.createAssertion(options) };
    const clients = [anonymousClient, createClient(await server.startPeer())];
    const responses = await Promise.all(
      clients.map((client) => client.post('/auth/passkey/login', body)),
    );
    expect(getSortedStatuses(responses)).toEqual([200, 400]);
  });
});

describe('sessions', () => {
  test('stores no token in plain text', async () => {
    const { token } = await createCoach(server);
    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  test('ends only the current session at sign-out', async () => {
    const coach = await createCoach(server);
    const { token } = expectStatus(await logIn(server, coach), 200);
    expectStatus(await coach.delete('/auth/session'), 204);
    expectProblem(await coach.get('/me'), 401, 'unauthenticated');
    expectStatus(await createClient(server, token).get('/me'), 200);
  });

  test('expires after 90 days without use', async () => {
    const coach = await createCoach(server);
    await setLastUse(coach, 91);
    expectProblem(await coach.get('/me'), 401, 'unauthenticated');
  });

  test('is extended by use', async () => {
    const coach = await createCoach(server);
    await setLastUse(coach, 89);
    expectStatus(await coach.get('/me'), 200);
    const [session] = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, coach.id));
    expect(session.lastUsedAt.getTime()).toBeGreaterThan(subDays(new Date(), 1).getTime());
  });

  test('is deleted by the cleanup job only once expired', async () => {
    const [expiredCoach, activeCoach] = [await createCoach(server), await createCoach(server)];
    await setLastUse(expiredCoach, 91);
    await enqueueJob(server.database, deleteExpiredCredentialsJob, undefined);
    await server.runJobs();
    expect(await server.database.$count(sessions, eq(sessions.userId, expiredCoach.id))).toBe(0);
    expectStatus(await activeCoach.get('/me'), 200);
  });
});
