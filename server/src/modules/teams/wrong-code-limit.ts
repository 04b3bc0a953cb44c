import { normalizeIP } from '@fastify/rate-limit';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Transaction } from '../../db/client.js';
import { inviteCodeFailures } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { computeSha256 } from '../../lib/tokens.js';
import { LIMITS } from '../../limits.js';

export interface CodeAttempt {
  userId: string;
  ipAddress: string;
}

/** Failures before this instant no longer count. */
export function getFailureWindowStart(): Date {
  return subMinutes(new Date(), LIMITS.wrongInviteCodeWindowMinutes);
}

function hashAddress(ipAddress: string): string {
  return computeSha256(normalizeIP(ipAddress));
}

async function requireBelowFailureLimit(
  transaction: Transaction,
  condition: SQL,
  maxCount: number,
  scope: string,
): Promise<void> {
  const windowStart = getFailureWindowStart();
  const [limitingFailure] = await transaction
    .select({ failedAt: inviteCodeFailures.failedAt })
    .from(inviteCodeFailures)
    .where(and(condition, gt(inviteCodeFailures.failedAt, windowStart)))
    .orderBy(desc(inviteCodeFailures.failedAt))
    .offset(maxCount - 1)
    .limit(1);
  if (!limitingFailure) return;

  const retryAfterSeconds = differenceInSeconds(limitingFailure.failedAt, windowStart, {
    roundingMethod: 'ceil',
  });
  throw new ApiError(
    'too_many_wrong_codes',
    `The limit is ${maxCount} wrong invite codes per ${scope} in ${LIMITS.wrongInviteCodeWindowMinutes} minutes`,
    { headers: { 'retry-after': retryAfterSeconds } },
  );
}

/** The caller holds the user's lock; with the address lock, concurrent attempts are counted in turn. */
export async function requireCodeAttemptAllowed(
  transaction: Transaction,
  config: Config,
  { userId, ipAddress }: CodeAttempt,
): Promise<void> {
  const addressHash = hashAddress(ipAddress);
  await acquireAdvisoryLock(transaction, `address:${addressHash}`);
  await requireBelowFailureLimit(
    transaction,
    eq(inviteCodeFailures.userId, userId),
    config.WRONG_INVITE_CODES_PER_ACCOUNT,
    'account',
  );
  await requireBelowFailureLimit(
    transaction,
    eq(inviteCodeFailures.addressHash, addressHash),
    config.WRONG_INVITE_CODES_PER_ADDRESS,
    'address',
  );
}

export async function recordWrongCode(
  transaction: Transaction,
  { userId, ipAddress }: CodeAttempt,
): Promise<void> {
  await transaction
    .insert(inviteCodeFailures)
    .values({ userId, addressHash: hashAddress(ipAddress), failedAt: new Date() });
}
