import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import type { Adapters, DatePickerProps } from '@/types/adapters';

import type { FakeApi } from '../fakes/fake-api';
import { createFakePush } from '../fakes/fake-push';
import { createTestMediaAdapters } from './test-media-adapters';
import { createTestPlaybackAdapters } from './test-playback-adapters';

/** Pick a value with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function DatePicker(_props: DatePickerProps) {
  return <View testID="date-picker" />;
}

/** A phone whose stores outlive the app, so that a test can restart the app on it. */
export function createTestDevice(api: FakeApi) {
  const files = new Map<string, string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const push = createFakePush();
  let token: string | null = null;
  let isOnline = true;

  const { mediaAdapters, ...mediaControls } = createTestMediaAdapters();
  const { playbackAdapters, ...playbackControls } = createTestPlaybackAdapters(
    mediaControls.createTemporaryFile,
  );

  const adapters: Adapters = {
    ...mediaAdapters,
    ...playbackAdapters,
    passkeys: {
      create: jest.fn(async () => ({ credential: { id: 'test-credential' } })),
      get: jest.fn(async () => ({ credential: { id: 'test-credential' } })),
    },
    tokenStore: {
      readToken: async () => token,
      writeToken: async (newToken) => void (token = newToken),
      removeToken: async () => void (token = null),
    },
    fileStore: {
      readText: async (fileName) => files.get(fileName) ?? null,
      writeText: async (fileName, text) => void files.set(fileName, text),
      removeFile: async (fileName) => void files.delete(fileName),
    },
    network: {
      subscribe(listener) {
        listener(isOnline);
        networkListeners.add(listener);
        return () => void networkListeners.delete(listener);
      },
    },
    orientation: { allowLandscape: jest.fn(async () => {}), lockPortrait: jest.fn(async () => {}) },
    DatePicker,
    async fetch(request, init) {
      if (!isOnline) throw new TypeError('Network request failed');
      return new Promise((resolve, reject) => {
        init?.signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
        api.fetch(request).then(resolve, reject);
      });
    },
    openSocket: api.state.chat.openSocket,
    push: push.gateway,
    createUuid: randomUUID,
    shareText: jest.fn(async () => {}),
    captureImage: jest.fn(async () => 'file:///cache/image.png'),
    shareFile: jest.fn(async () => {}),
    printToFile: jest.fn(async () => 'file:///cache/print.pdf'),
    localNotifications: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      replaceScheduled: jest.fn(async () => {}),
    },
    openSettings: jest.fn(async () => {}),
    externalApps: {
      openMap: jest.fn(async () => {}),
      subscribeToCalendar: jest.fn(async () => {}),
    },
  };

  return {
    adapters,
    files,
    push: push.controls,
    ...mediaControls,
    ...playbackControls,
    setOnline(value: boolean) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
