import { Platform } from 'react-native';

import { commonAdapters } from '@/adapters/common-adapters';
import type { Adapters } from '@/types/adapters';

import { captureImageInBrowser } from './stand-ins/browser-capture-image';
import { BrowserDatePicker } from './stand-ins/browser-date-picker';
import { browserExternalApps } from './stand-ins/browser-external-apps';
import { browserFileStore } from './stand-ins/browser-file-store';
import { browserLocalNotifications } from './stand-ins/browser-local-notifications';
import { browserMediaFileStore } from './stand-ins/browser-media-file-store';
import { browserMediaPicker } from './stand-ins/browser-media-picker';
import { browserMediaPlayers } from './stand-ins/browser-media-players';
import { browserNetwork } from './stand-ins/browser-network';
import { openBrowserSettings } from './stand-ins/browser-open-settings';
import { browserOrientation } from './stand-ins/browser-orientation';
import { printToFileInBrowser } from './stand-ins/browser-print-to-file';
import { shareFileInBrowser } from './stand-ins/browser-share-file';
import { shareTextInBrowser } from './stand-ins/browser-share-text';
import { browserTokenStore } from './stand-ins/browser-token-store';
import { browserVideoThumbnails } from './stand-ins/browser-video-thumbnails';
import { fakePasskeys } from './stand-ins/fake-passkeys';
import { fakePush } from './stand-ins/fake-push';

/** The production adapters, except where Expo Go lacks the native module. */
const expoGoAdapters: Adapters = { ...commonAdapters, passkeys: fakePasskeys, push: fakePush };

const browserAdapters: Adapters = {
  ...expoGoAdapters,
  tokenStore: browserTokenStore,
  fileStore: browserFileStore,
  network: browserNetwork,
  orientation: browserOrientation,
  DatePicker: BrowserDatePicker,
  localNotifications: browserLocalNotifications,
  shareText: shareTextInBrowser,
  shareFile: shareFileInBrowser,
  captureImage: captureImageInBrowser,
  printToFile: printToFileInBrowser,
  openSettings: openBrowserSettings,
  externalApps: browserExternalApps,
  mediaPicker: browserMediaPicker,
  mediaFileStore: browserMediaFileStore,
  videoThumbnails: browserVideoThumbnails,
  mediaPlayers: browserMediaPlayers,
};

export const devAdapters = Platform.OS === 'web' ? browserAdapters : expoGoAdapters;
