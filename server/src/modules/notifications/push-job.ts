import type { Executor } from '../../db/client.js';
import { enqueueJob, type Job } from '../../jobs/job.js';
import { composeNotifications } from './compose.js';
import { sendToRelay } from './relay.js';
import type { PushTrigger } from './triggers.js';

/** With the queue's exponential backoff, the last attempt is after about ten minutes. */
const MAX_ATTEMPTS = 7;

export const sendPushJob: Job<PushTrigger> = {
  name: 'send_push',
  async runJob(context, trigger) {
    const relayUrl = context.config.PUSH_RELAY_URL;
    if (relayUrl === undefined) return;
    await sendToRelay(context, relayUrl, await composeNotifications(context.database, trigger));
  },
};

export async function enqueuePush(executor: Executor, trigger: PushTrigger): Promise<void> {
  await enqueueJob(executor, sendPushJob, trigger, { maxAttempts: MAX_ATTEMPTS });
}
