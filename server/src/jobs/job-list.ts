import { deleteExpiredCredentialsJob } from '../modules/accounts/cleanup-job.js';
import { cutClipJob } from '../modules/media/jobs/cut-clip-job.js';
import { deleteUnusedMediaJob } from '../modules/media/jobs/delete-unused-media-job.js';
import { probeUploadJob } from '../modules/media/jobs/probe-upload-job.js';
import { sendPushJob } from '../modules/notifications/push-job.js';
import { deleteExpiredInvitesJob } from '../modules/teams/cleanup-job.js';
import type { Job } from './job.js';

export const JOBS: Job[] = [
  probeUploadJob,
  cutClipJob,
  deleteUnusedMediaJob,
  sendPushJob,
  deleteExpiredCredentialsJob,
  deleteExpiredInvitesJob,
];
