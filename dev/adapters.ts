import { Platform } from 'react-native';

import { captureImage } from '@/adapters/capture-image';
import { createUuid } from '@/adapters/create-uuid';
import { DatePicker } from '@/adapters/date-picker';
import { externalApps } from '@/adapters/external-apps';
import { fileStore } from '@/adapters/file-store';
import { keepAwake } from '@/adapters/keep-awake';
import { localNotifications } from '@/adapters/local-notifications';
import { mediaFileStore } from '@/adapters/media-file-store';
import { mediaPicker } from '@/adapters/media-picker';
import { mediaPlayers } from '@/adapters/media-players';
import { network } from '@/adapters/network';
import { networkType } from '@/adapters/network-type';
import { openSettings } from '@/adapters/open-settings';
import { openSocket } from '@/adapters/open-socket';
import { orientation } from '@/adapters/orientation';
import { printToFile } from '@/adapters/print-to-file';
import { sendRequest } from '@/adapters/send-request';
import { shareFile } from '@/adapters/share-file';
import { shareText } from '@/adapters/share-text';
import { tokenStore } from '@/adapters/token-store';
import { useVoiceRecorder } from '@/adapters/use-voice-recorder';
import { videoThumbnails } from '@/adapters/video-thumbnails';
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
const expoGoAdapters: Adapters = {
  passkeys: fakePasskeys,
  tokenStore,
  fileStore,
  network,
  orientation,
  DatePicker,
  fetch: sendRequest,
  openSocket,
  push: fakePush,
  localNotifications,
  createUuid,
  shareText,
  shareFile,
  captureImage,
  printToFile,
  openSettings,
  externalApps,
  mediaPicker,
  mediaFileStore,
  videoThumbnails,
  mediaPlayers,
  useVoiceRecorder,
  keepAwake,
  networkType,
};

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
