import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users, type UserRow } from '../../db/schema/accounts.js';
import { memberships } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { publishMemberChange } from '../chat/signals.js';
import { isCoachMembership } from '../teams/guards.js';
import { lockSignedInUser } from './guards.js';
import type { UpdateUserBody } from './schemas.js';

export async function updateUser(
  database: Database,
  userId: string,
  changes: UpdateUserBody,
): Promise<UserRow> {
  return database.transaction(async (transaction) => {
    const user = await lockSignedInUser(transaction, userId);
    const { displayName = user.displayName, role = user.role } = changes;

    if (role === 'player') {
      const coachedTeamCount = await transaction.$count(
        memberships,
        and(eq(memberships.userId, userId), isCoachMembership),
      );
      if (coachedTeamCount > 0) {
        throw new ApiError(
          'account_coaches_team',
          `role cannot be player while the user is owner or staff of ${coachedTeamCount} team(s)`,
        );
      }
    }

    await transaction.update(users).set({ displayName, role }).where(eq(users.id, userId));
    await publishMemberChange(transaction, userId);
    return { ...user, displayName, role };
  });
}
