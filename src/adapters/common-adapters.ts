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

/** Omits `passkeys` and `push`, whose native modules only a build of the app has. */
export const commonAdapters: Omit<Adapters, 'passkeys' | 'push'> = {
  tokenStore,
  fileStore,
  network,
  orientation,
  DatePicker,
  fetch: sendRequest,
  openSocket,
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
