import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { UiProvider } from '@/components/ui/ui-provider';
import { ServicesProvider } from '@/context/services-context';
import type { User } from '@/contracts/api.gen';
import { useSession } from '@/hooks/account/use-session';
import { USER_STORAGE_KEY } from '@/services/account/session';
import { createServices, type Services } from '@/services/create-services';
import type { Adapters } from '@/types/adapters';

import { createFakeApi, FAKE_API_URL, type FakeApi } from '../fakes/fake-api';
import { buildUser } from './builders';
import { createTestDevice, type TestDevice } from './test-adapters';

// React Query's garbage collection timers would keep Jest alive after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

export interface TestAppOptions {
  api?: FakeApi;
  /** The user whose session is stored on a new device. Defaults to a coach. */
  user?: User;
  isSignedIn?: boolean;
  /** The device of an earlier app, to restart on its stored data. */
  device?: TestDevice;
  adapters?: Partial<Adapters>;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** The app's real services on a test device and the in-memory API. They are not started yet. */
export async function createTestApp(options: TestAppOptions = {}) {
  const { api = createFakeApi(), user = buildUser(), isSignedIn = true } = options;
  const device = options.device ?? createTestDevice(api);
  const adapters = { ...device.adapters, ...options.adapters };
  if (isSignedIn && !options.device) {
    await adapters.tokenStore.writeToken(api.createToken(user));
    await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  }
  const services = createServices({ adapters, apiBaseUrl: FAKE_API_URL });

  function SessionGate({ children }: { children: ReactNode }) {
    return useSession().status === 'restoring' ? null : children;
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services} adapters={adapters}>
        <UiProvider>
          <SessionGate>{children}</SessionGate>
        </UiProvider>
      </ServicesProvider>
    );
  }

  return { api, user, device, adapters, services, Providers };
}

export function waitUntilRestored({ session }: Services) {
  return new Promise<void>((resolve) => {
    if (session.store.getState().status !== 'restoring') resolve();
    session.store.subscribe(() => resolve());
  });
}

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stopServices) => stopServices()));

/** Starts the services without a UI. They stop after the test. */
export async function startTestApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  const stopServices = app.services.startServices();
  stopFunctions.push(stopServices);
  await waitUntilRestored(app.services);
  return { ...app, stopServices };
}
