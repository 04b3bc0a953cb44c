import { and, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { passkeyChallenges, users } from '../../db/schema/accounts.js';
import { items } from '../../db/schema/items.js';
import { memberships, teams } from '../../db/schema/teams.js';
import { enqueueJob } from '../../jobs/job.js';
import { ApiError } from '../../lib/api-error.js';
import { publishMemberChange, revokeSockets } from '../chat/signals.js';
import { deleteItems } from '../items/delete-item.js';
import { deleteUnusedMediaJob } from '../media/jobs/delete-unused-media-job.js';
import { lockSignedInUser } from './guards.js';

async function deleteOwnedTeams(transaction: Transaction, userId: string): Promise<void> {
  // Locked first, so that no user joins between the check and the deletion.
  await transaction
    .select({ id: teams.id })
    .from(teams)
    .where(eq(teams.ownerId, userId))
    .orderBy(teams.id)
    .for('update');

  const [teamWithMembers] = await transaction
    .select({ id: teams.id })
    .from(teams)
    .innerJoin(memberships, eq(memberships.teamId, teams.id))
    .where(and(eq(teams.ownerId, userId), ne(memberships.userId, userId)))
    .limit(1);
  if (teamWithMembers) {
    throw new ApiError(
      'account_owns_team',
      `Team ${teamWithMembers.id} has other members; transfer or delete it first`,
    );
  }
  await transaction.delete(teams).where(eq(teams.ownerId, userId));
}

/** Foreign keys delete or anonymise the rows that are not named here. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const user = await lockSignedInUser(transaction, userId);
    await deleteOwnedTeams(transaction, userId);
    await deleteItems(transaction, eq(items.ownerId, userId));
    await transaction.delete(passkeyChallenges).where(eq(passkeyChallenges.email, user.email));
    await publishMemberChange(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await revokeSockets(transaction, { userId });
    await enqueueJob(transaction, deleteUnusedMediaJob, {});
  });
}
