import type { QueryClient } from '@tanstack/react-query';

import { type AccountService, createAccountService } from '@/services/account/account-service';
import { createSession, type Session } from '@/services/account/session';
import { type Api, createApi } from '@/services/api/create-api';
import { createRsvpQueue, type RsvpQueue } from '@/services/calendar/rsvp-queue';
import { type ChatService, createChatService } from '@/services/chat/chat-service';
import { connectDeviceEvents } from '@/services/connect-device-events';
import { createDeletionQueue, type DeletionQueue } from '@/services/library/deletion-queue';
import { createDraftService, type DraftService } from '@/services/library/draft-service';
import { isDrawingOrPlanQuery } from '@/services/library/item-cache';
import { createPlanLinkService, type PlanLinkService } from '@/services/plans/plan-link-service';
import {
  createPlaylistDownloadService,
  type PlaylistDownloadService,
} from '@/services/playlists/playlist-download-service';
import {
  createWatchedMarkService,
  type WatchedMarkService,
} from '@/services/playlists/watched-mark-service';
import { createCachePersistence, createQueryClient } from '@/services/storage/query-cache';
import { createTimerService, type TimerService } from '@/services/timer/timer-service';
import { createClipUploadSync } from '@/services/video/clip-upload-sync';
import { createImportRecovery } from '@/services/video/import-recovery';
import {
  createMediaSourceService,
  type MediaSourceService,
} from '@/services/video/media-source-service';
import { createUploadQueue, type UploadQueue } from '@/services/video/upload-queue';
import type { Adapters } from '@/types/adapters';

export interface Services {
  apiBaseUrl: string;
  api: Api;
  queryClient: QueryClient;
  session: Session;
  account: AccountService;
  drafts: DraftService;
  deletionQueue: DeletionQueue;
  planLinks: PlanLinkService;
  rsvpQueue: RsvpQueue;
  timer: TimerService;
  chat: ChatService;
  uploads: UploadQueue;
  mediaSources: MediaSourceService;
  playlistDownloads: PlaylistDownloadService;
  watchedMarks: WatchedMarkService;
  /** Restores the session and listens to the device. Returns the function that stops both. */
  startServices(): () => void;
}

interface ServiceOptions {
  adapters: Adapters;
  apiBaseUrl: string;
}

export function createServices({ adapters, apiBaseUrl }: ServiceOptions): Services {
  const queryClient = createQueryClient();
  const session = createSession(adapters.tokenStore);
  const api = createApi({ baseUrl: apiBaseUrl, fetch: adapters.fetch, session });
  const account = createAccountService({ api, session, passkeys: adapters.passkeys });
  const drafts = createDraftService({ api, queryClient, createUuid: adapters.createUuid });
  const deletionQueue = createDeletionQueue({ api, queryClient, drafts });
  const planLinks = createPlanLinkService({ api, queryClient, drafts });
  const rsvpQueue = createRsvpQueue(api, queryClient);
  const timer = createTimerService(adapters.localNotifications);
  const uploads = createUploadQueue({ api, queryClient, adapters });
  const mediaSources = createMediaSourceService({
    api,
    apiBaseUrl,
    uploads,
    adapters,
  });
  const playlistDownloads = createPlaylistDownloadService({
    api,
    queryClient,
    mediaSources,
    keepAwake: adapters.keepAwake,
  });
  const watchedMarks = createWatchedMarkService({ api, queryClient });
  const chat = createChatService({ api, queryClient, adapters, apiBaseUrl, session });

  session.registerServices(
    createCachePersistence(queryClient, adapters.fileStore, isDrawingOrPlanQuery),
  );
  session.registerServices(
    uploads,
    drafts,
    deletionQueue,
    createClipUploadSync(uploads, drafts),
    createImportRecovery(uploads, adapters),
    mediaSources,
  );
  session.registerServices(playlistDownloads, watchedMarks);
  session.registerServices(chat, rsvpQueue);
  session.registerServices(planLinks, timer);

  function startServices(): () => void {
    const disconnectDeviceEvents = connectDeviceEvents(adapters.network);
    void session.restoreUser().then(() => {
      // The stored profile serves until this succeeds.
      if (session.getToken()) account.refreshUser().catch(() => undefined);
    });
    return () => {
      disconnectDeviceEvents();
      session.stopServices();
    };
  }

  return {
    apiBaseUrl,
    api,
    queryClient,
    session,
    account,
    drafts,
    deletionQueue,
    planLinks,
    rsvpQueue,
    timer,
    chat,
    uploads,
    mediaSources,
    playlistDownloads,
    watchedMarks,
    startServices,
  };
}
