import { randomInt } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, desc, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Executor, Transaction } from '../../db/client.js';
import { staffInvites, type TeamRow, teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { LIMITS } from '../../limits.js';
import { lockTeam, requireTeamOwner } from './guards.js';
import type { StaffInvite } from './schemas.js';

// Omits the look-alikes 0/O/Q, 1/I/L, 5/S, 8/B, U/V and Z.
const CODE_ALPHABET = 'ACDEFGHJKMNPRTWXY234679';

const expiryAndCodeSchema = z.tuple([z.iso.datetime(), z.string().regex(/^\w+$/)]);

export interface Invite {
  team: TeamRow;
  role: 'staff' | 'player';
  isRedeemed: boolean;
}

async function isCodeInUse(executor: Executor, code: string): Promise<boolean> {
  const rows = await executor
    .select({ code: teams.inviteCode })
    .from(teams)
    .where(eq(teams.inviteCode, code))
    .unionAll(
      executor
        .select({ code: staffInvites.code })
        .from(staffInvites)
        .where(eq(staffInvites.code, code)),
    );
  return rows.length > 0;
}

/** Team codes and staff codes are typed into the same field, so they share one namespace. */
export async function generateInviteCode(executor: Executor): Promise<string> {
  const code = Array.from({ length: LIMITS.inviteCodeLength }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  return (await isCodeInUse(executor, code)) ? generateInviteCode(executor) : code;
}

export async function createStaffInvite(
  database: Database,
  teamId: string,
  userId: string,
): Promise<StaffInvite> {
  await requireTeamOwner(database, teamId, userId);
  const code = await generateInviteCode(database);
  const expiresAt = addDays(new Date(), LIMITS.staffInviteLifetimeDays);
  await database.insert(staffInvites).values({ code, teamId, expiresAt });
  return { code, expiresAt };
}

function matchRedeemableInvites(teamId: string): SQL | undefined {
  return and(
    eq(staffInvites.teamId, teamId),
    isNull(staffInvites.redeemedById),
    gt(staffInvites.expiresAt, new Date()),
  );
}

export async function listStaffInvites(
  database: Database,
  teamId: string,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StaffInvite>> {
  await requireTeamOwner(database, teamId, userId);
  const { code, expiresAt } = staffInvites;
  const rows = await database
    .select({ code, expiresAt })
    .from(staffInvites)
    .where(
      and(
        matchRedeemableInvites(teamId),
        createKeysetCondition(cursor, [expiresAt, code], 'desc', expiryAndCodeSchema),
      ),
    )
    .orderBy(desc(expiresAt), desc(code))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.expiresAt, row.code]);
}

export async function revokeStaffInvite(
  database: Database,
  teamId: string,
  userId: string,
  code: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // Waits for a concurrent join, so that a code is never both redeemed and reported as revoked.
    await lockTeam(transaction, teamId);
    await requireTeamOwner(transaction, teamId, userId);
    const { rowCount } = await transaction
      .delete(staffInvites)
      .where(and(matchRedeemableInvites(teamId), eq(staffInvites.code, code)));
    if (!rowCount) {
      throw new ApiError('invite_code_not_found', `code is no redeemable invite of team ${teamId}`);
    }
  });
}

async function findInvite(
  executor: Executor,
  code: string,
  userId: string,
): Promise<Invite | undefined> {
  const [team] = await executor.select().from(teams).where(eq(teams.inviteCode, code));
  if (team) return { team, role: 'player', isRedeemed: false };

  const [row] = await executor
    .select({ team: teams, redeemedById: staffInvites.redeemedById })
    .from(staffInvites)
    .innerJoin(teams, eq(teams.id, staffInvites.teamId))
    .where(
      and(
        eq(staffInvites.code, code),
        gt(staffInvites.expiresAt, new Date()),
        or(isNull(staffInvites.redeemedById), eq(staffInvites.redeemedById, userId)),
      ),
    );
  return row && { team: row.team, role: 'staff', isRedeemed: row.redeemedById !== null };
}

/** Locks the code's team. A staff code that another user has redeemed is not found. */
export async function findAndLockInvite(
  transaction: Transaction,
  code: string,
  userId: string,
): Promise<Invite | undefined> {
  const invite = await findInvite(transaction, code, userId);
  if (!invite) return undefined;
  await lockTeam(transaction, invite.team.id);
  // The code may have been replaced, revoked or redeemed while this transaction waited for the lock.
  return findInvite(transaction, code, userId);
}

export async function redeemStaffInvite(
  transaction: Transaction,
  code: string,
  userId: string,
): Promise<void> {
  await transaction
    .update(staffInvites)
    .set({ redeemedById: userId })
    .where(eq(staffInvites.code, code));
}
