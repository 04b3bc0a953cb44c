import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { BackgroundContext } from '../../context.js';
import { pushTokens, type PushTokenRow } from '../../db/schema/notifications.js';
import { pushDataSchema, type PushData } from './schemas.js';

const MAX_ENTRIES_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 30_000;
/** In code points. Apple and Google refuse a payload over 4 KB. */
const MAX_MESSAGE_LENGTH = 240;
const PLATFORM_NUMBERS = { ios: 1, android: 2 } as const;
// How APNs and FCM report a token whose app has been removed.
const UNREGISTERED_TOKEN_PATTERN = /unregistered|not.?registered|requested entity was not found/i;

const relayResponseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string().optional(), error: z.string() })).nullish(),
});

export interface PushNotification {
  device: PushTokenRow;
  title: string;
  message: string;
  data: PushData;
}

function truncateMessage(message: string): string {
  const characters = [...message];
  if (characters.length <= MAX_MESSAGE_LENGTH) return message;
  return `${characters.slice(0, MAX_MESSAGE_LENGTH - 1).join('')}…`;
}

/** The relay masks tokens in its failure log, so each entry has one token and its own id. */
function createEntry({ device, title, message, data }: PushNotification, appId?: string): object {
  return {
    notif_id: device.sessionId,
    tokens: [device.token],
    platform: PLATFORM_NUMBERS[device.platform],
    title,
    message: truncateMessage(message),
    // Without a sound, iOS neither sounds nor vibrates. On Android the channel decides.
    sound: device.platform === 'ios' ? 'default' : undefined,
    data: pushDataSchema.encode(data),
    // The APNs topic is the bundle identifier: the app id without its team prefix.
    topic: device.platform === 'ios' ? appId?.slice(appId.indexOf('.') + 1) : undefined,
  };
}

/** Posts in gorush's format, and deletes the tokens that the relay reports as unregistered. */
export async function sendToRelay(
  { config, database, log }: BackgroundContext,
  relayUrl: string,
  notifications: PushNotification[],
): Promise<void> {
  for (let index = 0; index < notifications.length; index += MAX_ENTRIES_PER_REQUEST) {
    const batch = notifications.slice(index, index + MAX_ENTRIES_PER_REQUEST);
    const entries = batch.map((notification) => createEntry(notification, config.IOS_APP_IDS[0]));
    const response = await fetch(`${relayUrl.replace(/\/$/, '')}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications: entries }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`PUSH_RELAY_URL responded with status ${response.status}`);

    const failures = relayResponseSchema.safeParse(await response.json()).data?.logs ?? [];
    if (failures.length === 0) continue;
    log.warn({ errors: failures.map(({ error }) => error) }, 'Push delivery failed');
    const unregisteredTokens = batch
      .filter(({ device }) =>
        failures.some(
          (failure) =>
            failure.notif_id === device.sessionId && UNREGISTERED_TOKEN_PATTERN.test(failure.error),
        ),
      )
      .map(({ device }) => device.token);
    await database.delete(pushTokens).where(inArray(pushTokens.token, unregisteredTokens));
  }
}
