import { lt } from 'drizzle-orm';
import { inviteCodeFailures, staffInvites } from '../../db/schema/teams.js';
import type { Job } from '../../jobs/job.js';
import { getFailureWindowStart } from './wrong-code-limit.js';

export const deleteExpiredInvitesJob: Job<void> = {
  name: 'delete_expired_invites',
  schedule: '17 * * * *',
  async runJob({ database }) {
    await database.delete(staffInvites).where(lt(staffInvites.expiresAt, new Date()));
    await database
      .delete(inviteCodeFailures)
      .where(lt(inviteCodeFailures.failedAt, getFailureWindowStart()));
  },
};
