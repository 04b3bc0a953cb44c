import { lt } from 'drizzle-orm';
import { passkeyChallenges, sessions } from '../../db/schema/accounts.js';
import type { Job } from '../../jobs/job.js';
import { getSessionCutoff } from './sessions.js';

export const deleteExpiredCredentialsJob: Job<void> = {
  name: 'delete_expired_credentials',
  schedule: '7 * * * *',
  async runJob({ database }) {
    await database.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, new Date()));
    await database.delete(sessions).where(lt(sessions.lastUsedAt, getSessionCutoff()));
  },
};
