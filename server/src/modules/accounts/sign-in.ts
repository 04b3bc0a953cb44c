import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { passkeys, users } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { consumeChallenge, storeChallenge } from './challenges.js';
import { lockUser } from './guards.js';
import { insertPasskey, listCredentials } from './passkeys.js';
import type { LoginBody, RegisterBody, Session, SignInOptions } from './schemas.js';
import { createSession } from './sessions.js';
import {
  generateCreationOptions,
  generateRequestOptions,
  verifyAuthentication,
  verifyRegistration,
} from './webauthn.js';

export async function createSignInOptions(
  { config, database }: ServerContext,
  email: string,
): Promise<SignInOptions> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (user) {
    const options = await generateRequestOptions(config, await listCredentials(database, user.id));
    const challengeId = await storeChallenge(database, 'login', user, options.challenge);
    return { mode: 'login', challengeId, options };
  }

  const newUser = { id: randomUUID(), email };
  const options = await generateCreationOptions(config, newUser, []);
  const challengeId = await storeChallenge(database, 'register', newUser, options.challenge);
  return { mode: 'register', challengeId, options };
}

export async function registerUser(
  { config, database }: ServerContext,
  body: RegisterBody,
): Promise<Session> {
  const { challenge, userId, email } = await consumeChallenge(
    database,
    'register',
    body.challengeId,
  );
  const credential = await verifyRegistration(config, challenge, body.credential);

  return database.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ id: userId, email, displayName: body.displayName, role: body.role })
      .onConflictDoNothing()
      .returning();
    if (!user)
      throw new ApiError('email_taken', "An account with the challenge's e-mail address exists");

    await insertPasskey(transaction, user.id, credential, body.passkeyName);
    return { token: await createSession(transaction, user.id), user };
  });
}

export async function logInUser(
  { config, database }: ServerContext,
  body: LoginBody,
): Promise<Session> {
  const { challenge, userId } = await consumeChallenge(database, 'login', body.challengeId);
  const [row] = await database
    .select({ user: users, passkey: passkeys })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(and(eq(passkeys.credentialId, body.credential.id), eq(passkeys.userId, userId)));
  if (!row)
    throw new ApiError(
      'passkey_unknown',
      "credential.id is not a passkey of the challenge's account",
    );

  const { user, passkey } = row;
  const counter = await verifyAuthentication(config, challenge, body.credential, passkey);
  return database.transaction(async (transaction) => {
    // Read under the lock, so that a concurrent suspension cannot miss the new session.
    if ((await lockUser(transaction, user.id))?.suspendedAt) {
      throw new ApiError('account_suspended', `The operator suspended account ${user.id}`);
    }
    await transaction
      .update(passkeys)
      .set({ counter, lastUsedAt: new Date() })
      .where(eq(passkeys.id, passkey.id));
    return { token: await createSession(transaction, user.id), user };
  });
}
