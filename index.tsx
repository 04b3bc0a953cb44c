import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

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
import { passkeys } from '@/adapters/passkeys';
import { printToFile } from '@/adapters/print-to-file';
import { push } from '@/adapters/push';
import { sendRequest } from '@/adapters/send-request';
import { shareFile } from '@/adapters/share-file';
import { shareText } from '@/adapters/share-text';
import { tokenStore } from '@/adapters/token-store';
import { useVoiceRecorder } from '@/adapters/use-voice-recorder';
import { videoThumbnails } from '@/adapters/video-thumbnails';
import { App } from '@/app';
import type { Adapters } from '@/types/adapters';

/** app.config.ts validates the address when the app is built. */
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

const deviceAdapters: Adapters = {
  passkeys,
  tokenStore,
  fileStore,
  network,
  orientation,
  DatePicker,
  fetch: sendRequest,
  openSocket,
  push,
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

function ProductionApp(): ReactElement {
  return <App adapters={deviceAdapters} apiBaseUrl={apiBaseUrl} />;
}

registerRootComponent(ProductionApp);
