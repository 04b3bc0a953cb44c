import { deleteExpiredCredentialsJob } from '../modules/accounts/cleanup-job.js';
import type { Job } from './job.js';

export const JOBS: Job[] = [deleteExpiredCredentialsJob];
