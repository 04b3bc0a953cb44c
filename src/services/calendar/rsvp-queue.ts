import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RSVP_STATUSES } from '@/constants/calendar';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { type ApiError, isRefusalError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createBackgroundSync } from '@/services/background-sync';
import { cacheRsvp } from '@/services/calendar/event-cache';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';

const queuedRsvpSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  userId: z.string(),
  /** False when a coach answers for a player. */
  isOwn: z.boolean(),
  status: z.enum(RSVP_STATUSES),
});

type QueuedRsvp = z.infer<typeof queuedRsvpSchema>;

/** Sends RSVPs when the server is reachable, also after a restart. */
export interface RsvpQueue extends UserScopedService {
  /** The RSVPs that the server does not have yet, by `getRsvpId`. */
  rsvps: StoreApi<RecordsById<QueuedRsvp>>;
  /** True from a transient failure until the next response. */
  isRetrying: StoreApi<boolean>;
  /** The latest RSVP that the server refused. */
  refusal: StoreApi<{ rsvp: QueuedRsvp; error: ApiError } | null>;
  /** Replaces a queued RSVP of the same event and user. */
  enqueueRsvp(rsvp: Omit<QueuedRsvp, 'id'>): void;
}

export function getRsvpId(eventId: string, userId: string): string {
  return `${eventId}:${userId}`;
}

export function createRsvpQueue(api: Api, queryClient: QueryClient): RsvpQueue {
  const rsvps = createRecordStore({ name: 'rsvps', version: 1, schema: queuedRsvpSchema });
  const isRetrying = createStore(() => false);
  const refusal: RsvpQueue['refusal'] = createStore(() => null);
  const sync = createBackgroundSync(sendQueuedRsvps);

  async function sendRsvp(rsvp: QueuedRsvp): Promise<void> {
    const { eventId, userId, status } = rsvp;
    // False after a newer answer or a sign-out.
    const isCurrent = (): boolean => rsvps.get(rsvp.id) === rsvp;
    if (!isCurrent()) return;
    try {
      const params = { path: { id: eventId } };
      await unwrap(api.PUT('/events/{id}/rsvp', { params, body: { status, userId } }));
      if (isCurrent()) cacheRsvp(queryClient, rsvp);
    } catch (error) {
      if (!isRefusalError(error)) {
        isRetrying.setState(true);
        throw error;
      }
      if (isCurrent()) refusal.setState({ rsvp, error }, true);
    }
    isRetrying.setState(false);
    if (isCurrent()) await rsvps.remove(rsvp.id);
  }

  async function sendQueuedRsvps(): Promise<void> {
    for (const rsvp of rsvps.list()) {
      if (onlineManager.isOnline()) await sendRsvp(rsvp);
    }
  }

  return {
    rsvps: rsvps.state,
    isRetrying,
    refusal,
    enqueueRsvp(rsvp) {
      // An RSVP that the phone could not store is still sent from memory.
      rsvps.put({ ...rsvp, id: getRsvpId(rsvp.eventId, rsvp.userId) }).catch(() => undefined);
      void sync.runSync();
    },
    async startService(userId) {
      await rsvps.open(userId);
      sync.startSync();
    },
    stopService() {
      sync.stopSync();
      rsvps.close();
      isRetrying.setState(false);
      refusal.setState(null, true);
    },
    countUnsyncedChanges: () => rsvps.list().length,
  };
}
