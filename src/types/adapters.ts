import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { LocalNotifications } from '@/types/local-notifications';
import type { MediaAdapters } from '@/types/media-adapters';
import type { PasskeyGateway } from '@/types/passkeys';
import type { PlaybackAdapters } from '@/types/playback-adapters';
import type { PushGateway } from '@/types/push';
import type { OpenSocket } from '@/types/socket';

/** Holds the session token in the device's encrypted storage. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

/** Text files in the app's private directory, for data too large for AsyncStorage. */
export interface FileStore {
  /** Resolves to null when `fileName` does not exist. */
  readText(fileName: string): Promise<string | null>;
  writeText(fileName: string, text: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current status and every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when the picker closes itself, as a dialog does. The caller then unmounts it. */
  onClose: () => void;
}

export interface ScreenOrientation {
  allowLandscape(): Promise<void>;
  lockPortrait(): Promise<void>;
}

export interface SharedFile {
  /** A temporary file, which sharing consumes. */
  uri: string;
  /** The name that the recipient sees; see `createFileName`. */
  fileName: string;
  mimeType: 'application/pdf' | 'image/png';
}

/** Each method rejects when no installed app can handle it. */
export interface ExternalApps {
  openMap(location: string): Promise<void>;
  subscribeToCalendar(feedUrl: string): Promise<void>;
}

/** The device capabilities that the entry point passes to the app. */
export interface Adapters extends MediaAdapters, PlaybackAdapters {
  passkeys: PasskeyGateway;
  tokenStore: TokenStore;
  fileStore: FileStore;
  network: NetworkStatus;
  orientation: ScreenOrientation;
  /** Mounted only while the user picks: inline on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  fetch: (request: Request, init?: RequestInit) => Promise<Response>;
  openSocket: OpenSocket;
  push: PushGateway;
  localNotifications: LocalNotifications;
  createUuid: () => string;
  /** Opens the system share sheet with `text`. */
  shareText: (text: string) => Promise<void>;
  /** Opens the system share sheet with a file. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Renders `view` as a temporary PNG and resolves to its URI. */
  captureImage: (view: View) => Promise<string>;
  /** Renders `html` as a temporary PDF and resolves to its URI. */
  printToFile: (html: string) => Promise<string>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  externalApps: ExternalApps;
}
