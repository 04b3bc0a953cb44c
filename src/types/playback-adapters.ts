import type { ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

export type TrackStatus = 'loading' | 'ready' | 'error';

/** One media file in a native player. It starts paused, at time 0. */
export interface MediaTrack {
  getStatus(): TrackStatus;
  /** Calls `listener` after every change of status. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** May still report the previous time shortly after `seek`. */
  getTimeMs(): number;
  play(rate: number): void;
  pause(): void;
  seek(timeMs: number): void;
  release(): void;
}

/** A decoded frame, upright. */
export interface VideoFrame {
  source: ImageProps['source'];
  width: number;
  height: number;
}

export interface VideoTrack extends MediaTrack {
  /** The player's view. It fills its parent. */
  picture: ReactNode;
  /** True from the end of the file until the next `seek`. */
  hasEnded(): boolean;
  setVolume(volume: number): void;
  captureFrames(timesMs: number[], maxWidth: number): Promise<VideoFrame[]>;
}

export interface MediaPlayers {
  openVideo(uri: string): VideoTrack;
  openAudio(uri: string): MediaTrack;
}

export interface RecorderStatus {
  /** False while paused, also when the system has paused the recorder for a call. */
  isRecording: boolean;
  durationMs: number;
  /** From -160 (silence) to 0 dBFS. */
  levelDb: number;
}

export interface VoiceRecorder {
  requestPermission(): Promise<boolean>;
  /** Opens the microphone and a new file. Unless it rejects, a `stop` must follow. */
  prepare(): Promise<void>;
  /** Starts or resumes. */
  record(): void;
  pause(): void;
  getStatus(): RecorderStatus;
  /** Closes the microphone. Resolves to the file's URI, or to null when there is no file. */
  stop(): Promise<string | null>;
}

export interface PlaybackAdapters {
  mediaPlayers: MediaPlayers;
  /** A hook, because that is how expo-audio creates and releases a recorder. */
  useVoiceRecorder: () => VoiceRecorder;
}
