import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../db/client.js';
import type { UserRow } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';
import { lockSignedInUser, requireCoachAccount } from '../accounts/guards.js';
import { findAndLockInvite, redeemStaffInvite, type Invite } from './invite-codes.js';
import { createJoinRequest } from './join-requests.js';
import { addMember, findMember, setMemberRole } from './membership-changes.js';
import { requireNotRemoved } from './removed-members.js';
import type { PendingJoin, Team } from './schemas.js';
import { getTeam } from './teams.js';
import {
  recordWrongCode,
  requireCodeAttemptAllowed,
  type CodeAttempt,
} from './wrong-code-limit.js';

type JoinResult = { status: 'joined'; team: Team } | { status: 'pending'; request: PendingJoin };

function createCodeNotFoundError(): ApiError {
  return new ApiError('invite_code_not_found', 'code matches no team and no valid staff invite');
}

/** The owner issued the code for this person, so it needs no approval and promotes a player. */
async function joinAsStaff(
  transaction: Transaction,
  user: UserRow,
  invite: Invite,
  code: string,
): Promise<void> {
  const teamId = invite.team.id;
  const member = await findMember(transaction, teamId, user.id);
  if (member && (member.role !== 'player' || invite.isRedeemed)) return;
  if (invite.isRedeemed) throw createCodeNotFoundError();

  requireCoachAccount(user);
  await redeemStaffInvite(transaction, code, user.id);
  if (member) await setMemberRole(transaction, member, 'staff');
  else await addMember(transaction, { teamId, userId: user.id, role: 'staff' });
}

async function acceptInvite(
  transaction: Transaction,
  user: UserRow,
  invite: Invite,
  code: string,
): Promise<JoinResult> {
  const { team } = invite;
  await requireNotRemoved(transaction, team.id, user.id);

  if (invite.role === 'staff') {
    await joinAsStaff(transaction, user, invite, code);
  } else if (!(await findMember(transaction, team.id, user.id))) {
    if (team.requiresApproval) {
      return { status: 'pending', request: await createJoinRequest(transaction, team, user.id) };
    }
    await addMember(transaction, { teamId: team.id, userId: user.id, role: 'player' });
  }
  return { status: 'joined', team: await getTeam(transaction, team.id, user.id) };
}

export async function joinTeam(
  { config, database }: ServerContext,
  attempt: CodeAttempt,
  code: string,
): Promise<JoinResult> {
  const result = await database.transaction(async (transaction) => {
    const user = await lockSignedInUser(transaction, attempt.userId);
    await requireCodeAttemptAllowed(transaction, config, attempt);

    const invite = await findAndLockInvite(transaction, code, user.id);
    if (invite) return acceptInvite(transaction, user, invite, code);
    await recordWrongCode(transaction, attempt);
    return undefined;
  });
  // Thrown after the commit, which keeps the record of the wrong code.
  if (!result) throw createCodeNotFoundError();
  return result;
}
