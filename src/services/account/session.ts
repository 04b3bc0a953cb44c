import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '@/contracts/api.gen';
import { zUser } from '@/contracts/zod.gen';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { clearLocalStores } from '@/services/storage/local-store';
import type { TokenStore } from '@/types/adapters';

export const USER_STORAGE_KEY = 'session/user';

export type SessionState =
  | { status: 'restoring' }
  /** `expiredEmail` is set when the server ended the session and the user's drafts remain. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; user: User };

export interface Session {
  store: StoreApi<SessionState>;
  getToken(): string | null;
  registerServices(...services: UserScopedService[]): void;
  /** Resumes the stored session without a request, so that the app opens offline. */
  restoreUser(): Promise<void>;
  signInUser(credentials: { token: string; user: User }): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Drops a token that the server refused, and keeps the user's local data. */
  expireToken(): Promise<void>;
  /** Drops the token and deletes the user's local data. */
  signOutUser(): Promise<void>;
  /** Stops the registered services without changing anything stored. */
  stopServices(): void;
  countUnsyncedChanges(): number;
}

async function readStoredUser(): Promise<User> {
  return zUser.parse(JSON.parse((await AsyncStorage.getItem(USER_STORAGE_KEY)) ?? 'null'));
}

export function createSession(tokenStore: TokenStore): Session {
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const services: UserScopedService[] = [];
  let token: string | null = null;
  let currentUser: User | null = null;

  async function startSession(newToken: string, user: User): Promise<void> {
    token = newToken;
    currentUser = user;
    // In registration order: the query cache is restored before any service writes to it.
    for (const service of services) {
      await service.startService(user.id);
      // A service that started earlier may already have had the token refused.
      if (token !== newToken) return service.stopService();
    }
    store.setState({ status: 'signedIn', user }, true);
  }

  function stopSession(state: SessionState): void {
    // Subscribers are notified first, so that an open editor can still write its draft.
    store.setState(state, true);
    token = null;
    currentUser = null;
    services.forEach((service) => service.stopService());
  }

  return {
    store,
    stopServices: () => stopSession({ status: 'restoring' }),
    getToken: () => token,
    registerServices: (...newServices) => void services.push(...newServices),
    countUnsyncedChanges: () =>
      services.reduce((sum, { countUnsyncedChanges }) => sum + (countUnsyncedChanges?.() ?? 0), 0),

    async restoreUser() {
      const [storedToken, user] = await Promise.all([
        tokenStore.readToken().catch(() => null),
        readStoredUser().catch(() => null),
      ]);
      if (storedToken && user) await startSession(storedToken, user);
      else store.setState({ status: 'signedOut', expiredEmail: user?.email ?? null }, true);
    },

    async signInUser({ token: newToken, user }) {
      // The user is written first: a stored token must never pair with another user's record.
      await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
      await tokenStore.writeToken(newToken);
      await startSession(newToken, user);
    },

    async updateUser(user) {
      if (user.id !== currentUser?.id) return;
      currentUser = user;
      store.setState({ status: 'signedIn', user }, true);
      await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
    },

    async expireToken() {
      stopSession({ status: 'signedOut', expiredEmail: currentUser?.email ?? null });
      await tokenStore.removeToken();
    },

    async signOutUser() {
      // A request can expire the session while the user is signing out.
      const { id: userId } = currentUser ?? (await readStoredUser());
      stopSession({ status: 'signedOut', expiredEmail: null });
      await Promise.all([
        tokenStore.removeToken(),
        AsyncStorage.removeItem(USER_STORAGE_KEY),
        clearLocalStores(userId),
        ...services.map((service) => service.deleteUserFiles?.(userId)),
      ]);
    },
  };
}
