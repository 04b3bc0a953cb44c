import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { passkeyChallenges } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';

type ChallengeRow = typeof passkeyChallenges.$inferSelect;

/** Returns the challenge's id. */
export async function storeChallenge(
  database: Database,
  mode: ChallengeRow['mode'],
  user: { id: string; email: string },
  challenge: string,
): Promise<string> {
  const expiresAt = addMinutes(new Date(), LIMITS.passkeyChallengeLifetimeMinutes);
  const rows = await database
    .insert(passkeyChallenges)
    .values({ mode, email: user.email, userId: user.id, challenge, expiresAt })
    .returning({ id: passkeyChallenges.id });
  return getFirstRow(rows).id;
}

/** Deletes the challenge before it is verified, so that of concurrent replays only one gets it. */
export async function consumeChallenge(
  database: Database,
  mode: ChallengeRow['mode'],
  challengeId: string,
): Promise<ChallengeRow> {
  const [challenge] = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.id, challengeId),
        eq(passkeyChallenges.mode, mode),
        gt(passkeyChallenges.expiresAt, new Date()),
      ),
    )
    .returning();
  if (!challenge) {
    throw new ApiError(
      'challenge_invalid',
      `Challenge ${challengeId} is unknown, expired, used or not of mode ${mode}`,
    );
  }
  return challenge;
}
