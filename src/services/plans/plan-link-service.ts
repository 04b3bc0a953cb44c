import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarEvent } from '@/contracts/api.gen';
import { zCalendarEvent } from '@/contracts/zod.gen';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { type ApiError, isRefusalError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createBackgroundSync } from '@/services/background-sync';
import type { DraftService } from '@/services/library/draft-service';
import { getCachedItem } from '@/services/library/item-cache';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';
import { teamKeys } from '@/services/teams/team-keys';

/** `id` is the plan's. `isPlanStored` is set once the plan has reached the server. */
const planLinkSchema = z.object({
  id: z.string(),
  event: zCalendarEvent,
  isPlanStored: z.boolean(),
});

type PlanLink = z.infer<typeof planLinkSchema>;

/** Links a new plan to its event once the server has the plan, also after a restart. */
export interface PlanLinkService extends UserScopedService {
  /** The links that the server does not have yet, by plan id. */
  links: StoreApi<RecordsById<PlanLink>>;
  /** The latest link that the server refused. */
  refusal: StoreApi<{ event: CalendarEvent; error: ApiError } | null>;
  requestLink(planId: string, event: CalendarEvent): Promise<void>;
}

interface PlanLinkDependencies {
  api: Api;
  queryClient: QueryClient;
  drafts: DraftService;
}

export function createPlanLinkService({
  api,
  queryClient,
  drafts,
}: PlanLinkDependencies): PlanLinkService {
  const links = createRecordStore({ name: 'plan-links', version: 1, schema: planLinkSchema });
  const refusal: PlanLinkService['refusal'] = createStore(() => null);
  const sync = createBackgroundSync(sendReadyLinks);
  let unsubscribeFromWrites: (() => void) | undefined;

  /** True when the builder was closed with neither a save nor a draft. */
  function isAbandoned({ id, isPlanStored }: PlanLink): boolean {
    const localEdit = drafts.drafts.getState()[id] ?? drafts.writes.getState()[id];
    return !isPlanStored && !localEdit && !getCachedItem(queryClient, id);
  }

  async function sendLink({ id: planId, event }: PlanLink): Promise<void> {
    try {
      const params = { path: { id: event.id } };
      await unwrap(api.PUT('/events/{id}/plan', { params, body: { planId } }));
      // Screens show the pending link until the events that they hold have it.
      await queryClient.invalidateQueries({ queryKey: teamKeys.all });
    } catch (error) {
      if (!isRefusalError(error)) throw error;
      if (links.get(planId)) refusal.setState({ event, error }, true);
    }
    await links.remove(planId);
  }

  async function sendReadyLinks(): Promise<void> {
    for (const link of links.list()) {
      const isPlanStored = link.isPlanStored || getCachedItem(queryClient, link.id) !== undefined;
      if (!isPlanStored) continue;
      if (!link.isPlanStored) await links.put({ ...link, isPlanStored });
      if (onlineManager.isOnline()) await sendLink(link);
    }
  }

  return {
    links: links.state,
    refusal,
    // A link that the phone could not store is still sent from memory.
    requestLink: (id, event) =>
      links.put({ id, event, isPlanStored: false }).catch(() => undefined),

    async startService(userId) {
      await links.open(userId);
      for (const link of links.list().filter(isAbandoned)) await links.remove(link.id);
      unsubscribeFromWrites = drafts.writes.subscribe(sync.runSync);
      sync.startSync();
    },

    stopService() {
      unsubscribeFromWrites?.();
      sync.stopSync();
      links.close();
      refusal.setState(null, true);
    },
  };
}
