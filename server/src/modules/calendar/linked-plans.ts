import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { events } from '../../db/schema/calendar.js';
import { items } from '../../db/schema/items.js';
import { memberships } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { isCoachMembership } from '../teams/guards.js';

export async function requireLinkablePlan(
  transaction: Transaction,
  teamId: string,
  planId: string,
): Promise<void> {
  const [plan] = await transaction
    .select({ id: items.id })
    .from(items)
    .innerJoin(memberships, eq(memberships.userId, items.ownerId))
    .where(
      and(
        eq(items.id, planId),
        eq(items.itemType, 'plan'),
        eq(memberships.teamId, teamId),
        isCoachMembership,
      ),
    );
  if (!plan) {
    throw new ApiError(
      'plan_not_linkable',
      `planId must be a plan whose owner is a coach of team ${teamId}`,
    );
  }
}

/** For a departing coach's plans that the team gets no copy of, because they were never shared. */
export async function unlinkPlansOfOwner(
  transaction: Transaction,
  teamId: string,
  ownerId: string,
): Promise<void> {
  const ownedItemIds = transaction
    .select({ id: items.id })
    .from(items)
    .where(eq(items.ownerId, ownerId));
  await transaction
    .update(events)
    .set({ planId: null })
    .where(and(eq(events.teamId, teamId), inArray(events.planId, ownedItemIds)));
}
