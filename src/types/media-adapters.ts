export interface PickedVideo {
  uri: string;
  fileName: string | null;
  durationMs: number | null;
}

export interface MediaPicker {
  /** Resolves to null when the user cancels. It is pending while the system exports the video. */
  pickVideo(): Promise<PickedVideo | null>;
  /** Resolves to null when the user cancels. Needs the camera permission. */
  recordVideo(): Promise<PickedVideo | null>;
  /** Resolves, once, to the video of a picker that outlived the app on Android. Otherwise null. */
  takePendingVideo(): Promise<PickedVideo | null>;
  isCameraDenied(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/**
 * Media files in storage that the system never purges. A `path` is relative to that storage,
 * because its absolute location changes with every iOS app update. A `uri` is absolute.
 */
export interface MediaFileStore {
  getSize(uri: string): Promise<number>;
  /** Deletes a temporary file that will not be moved into the store. */
  discardFile(uri: string): Promise<void>;
  moveFile(uri: string, path: string): Promise<void>;
  /** Resolves to null when there is no file at `path`. */
  getUri(path: string): Promise<string | null>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** A file appears at `path` only when the download is complete. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
  /** Opens the system share sheet, which can save the file elsewhere. The file stays at `path`. */
  exportFile(path: string): Promise<void>;
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Deletes what sharing, printing, picking, recording and downloading left outside the store. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface VideoThumbnails {
  /** Resolves to the URI of a temporary JPEG. Android returns the nearest key frame. */
  createThumbnail(videoUri: string, timeMs: number): Promise<string>;
  /** Deletes the thumbnails that were cached for display. */
  clearCache(): Promise<void>;
}

/** Best effort: neither call rejects. */
export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface NetworkType {
  /** Calls `listener` with the current value, then on every change. Returns the unsubscriber. */
  subscribe(listener: (isCellular: boolean) => void): () => void;
}

export interface MediaAdapters {
  mediaPicker: MediaPicker;
  mediaFileStore: MediaFileStore;
  videoThumbnails: VideoThumbnails;
  keepAwake: KeepAwake;
  networkType: NetworkType;
}
