import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database, Executor, Transaction } from '../../db/client.js';
import { passkeys, type UserRow } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { LIMITS } from '../../limits.js';
import { consumeChallenge, storeChallenge } from './challenges.js';
import { lockSignedInUser } from './guards.js';
import type { AddPasskeyBody, Passkey, RegistrationChallenge } from './schemas.js';
import { generateCreationOptions, verifyRegistration, type StoredCredential } from './webauthn.js';

export async function listCredentials(
  executor: Executor,
  userId: string,
): Promise<{ id: string }[]> {
  return executor
    .select({ id: passkeys.credentialId })
    .from(passkeys)
    .where(eq(passkeys.userId, userId));
}

export async function listPasskeys(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Passkey>> {
  const sortColumns = [passkeys.createdAt, passkeys.id];
  const rows = await database
    .select()
    .from(passkeys)
    .where(and(eq(passkeys.userId, userId), createKeysetCondition(cursor, sortColumns, 'asc')))
    .orderBy(...sortColumns)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function insertPasskey(
  transaction: Transaction,
  userId: string,
  credential: StoredCredential,
  name: string | undefined,
): Promise<Passkey> {
  const [passkey] = await transaction
    .insert(passkeys)
    .values({ ...credential, userId, name: name || null })
    .onConflictDoNothing()
    .returning();
  if (!passkey)
    throw new ApiError('passkey_already_registered', 'credential.id is already registered');
  return passkey;
}

async function requirePasskeyCapacity(executor: Executor, userId: string): Promise<void> {
  const passkeyCount = await executor.$count(passkeys, eq(passkeys.userId, userId));
  if (passkeyCount >= LIMITS.passkeyMaxCount) {
    throw new ApiError(
      'passkey_limit_reached',
      `An account has at most ${LIMITS.passkeyMaxCount} passkeys`,
    );
  }
}

export async function createAddPasskeyOptions(
  { config, database }: ServerContext,
  user: UserRow,
): Promise<RegistrationChallenge> {
  // Checked here too, so that the phone does not store a passkey that the server then refuses.
  await requirePasskeyCapacity(database, user.id);
  const options = await generateCreationOptions(
    config,
    user,
    await listCredentials(database, user.id),
  );
  return { challengeId: await storeChallenge(database, 'add', user, options.challenge), options };
}

export async function addPasskey(
  { config, database }: ServerContext,
  userId: string,
  body: AddPasskeyBody,
): Promise<Passkey> {
  const challenge = await consumeChallenge(database, 'add', body.challengeId);
  if (challenge.userId !== userId) {
    throw new ApiError(
      'challenge_invalid',
      `Challenge ${body.challengeId} belongs to another user`,
    );
  }
  const credential = await verifyRegistration(config, challenge.challenge, body.credential);

  return database.transaction(async (transaction) => {
    await lockSignedInUser(transaction, userId);
    await requirePasskeyCapacity(transaction, userId);
    return insertPasskey(transaction, userId, credential, body.passkeyName);
  });
}

export async function removePasskey(
  database: Database,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockSignedInUser(transaction, userId);
    const { rowCount } = await transaction
      .delete(passkeys)
      .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
    if (!rowCount) throw new ApiError('not_found', `The caller has no passkey ${passkeyId}`);

    const remainingCount = await transaction.$count(passkeys, eq(passkeys.userId, userId));
    if (remainingCount === 0)
      throw new ApiError('last_passkey', "An account's last passkey cannot be removed");
  });
}
