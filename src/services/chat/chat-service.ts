import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import {
  getDeliveryStatus,
  type OutgoingMessage,
  outgoingMessageSchema,
} from '@/domain/chat/outgoing-message';
import type { Session } from '@/services/account/session';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { createTeamChat, type TeamChat, type TeamChatOptions } from '@/services/chat/team-chat';
import { getThreadKey } from '@/services/chat/thread-cache';
import { createRecordStore, type RecordStore } from '@/services/storage/record-store';

/** Text that was typed and not sent. `id` is the team's. */
const composerDraftSchema = z.object({ id: z.string(), body: z.string() });

interface ChatServiceOptions extends Pick<TeamChatOptions, 'api' | 'queryClient' | 'adapters'> {
  apiBaseUrl: string;
  session: Pick<Session, 'getToken'>;
}

export interface ChatService extends UserScopedService {
  outbox: RecordStore<OutgoingMessage>;
  composerDrafts: RecordStore<z.infer<typeof composerDraftSchema>>;
  getTeamChat(teamId: string): TeamChat;
  /** Keeps a socket open to each of the user's teams, and drops the data of any other team. */
  setTeams(teamIds: string[]): void;
  /** Discards the cached threads, after a change of what the user has blocked or reported. */
  reloadThreads(): void;
}

export function createChatService(options: ChatServiceOptions): ChatService {
  const { api, queryClient, adapters, apiBaseUrl, session } = options;
  const outbox = createRecordStore({ name: 'outbox', version: 1, schema: outgoingMessageSchema });
  const composerDrafts = createRecordStore({
    name: 'composer-drafts',
    version: 1,
    schema: composerDraftSchema,
  });
  const chats = new Map<string, TeamChat>();
  let memberTeamIds: string[] = [];
  let unsubscribers: (() => void)[] = [];

  function getTeamChat(teamId: string): TeamChat {
    const chat =
      chats.get(teamId) ??
      createTeamChat({
        teamId,
        socketUrl: `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws?team=${teamId}`,
        getToken: session.getToken,
        api,
        queryClient,
        adapters,
        outbox,
      });
    chats.set(teamId, chat);
    return chat;
  }

  function updateConnections(): void {
    for (const chat of memberTeamIds.map(getTeamChat)) {
      if (onlineManager.isOnline()) chat.connectSocket();
      else chat.disconnectSocket();
    }
  }

  return {
    outbox,
    composerDrafts,
    getTeamChat,
    setTeams(teamIds) {
      for (const teamId of memberTeamIds.filter((id) => !teamIds.includes(id))) {
        getTeamChat(teamId).disconnectSocket();
        queryClient.removeQueries({ queryKey: getThreadKey(teamId) });
      }
      for (const { id, teamId } of outbox.list()) {
        if (!teamIds.includes(teamId)) void outbox.remove(id);
      }
      for (const { id } of composerDrafts.list()) {
        if (!teamIds.includes(id)) void composerDrafts.remove(id);
      }
      memberTeamIds = teamIds;
      updateConnections();
    },
    reloadThreads() {
      for (const teamId of memberTeamIds) {
        void queryClient.resetQueries({ queryKey: getThreadKey(teamId) });
        void getTeamChat(teamId).thread.fetchMissedMessages();
      }
    },
    async startService(userId) {
      await Promise.all([outbox.open(userId), composerDrafts.open(userId)]);
      // Either event skips what remains of the reconnect delay.
      unsubscribers = [onlineManager, focusManager].map((manager) =>
        manager.subscribe(updateConnections),
      );
    },
    stopService() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      chats.forEach((chat) => chat.disconnectSocket());
      chats.clear();
      memberTeamIds = [];
      outbox.close();
      composerDrafts.close();
    },
    countUnsyncedChanges: () =>
      outbox.list().filter((message) => getDeliveryStatus(message) !== 'sent').length,
  };
}
