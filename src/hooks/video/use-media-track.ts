import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useMediaUri } from '@/hooks/video/use-media-uri';
import type { MediaTrack } from '@/types/playback-adapters';

/** A player that fails again this soon after a renewal has a problem other than an expired URL. */
const MIN_RENEWAL_INTERVAL_MS = 30_000;

/** `mediaSources` returns URLs that are valid for at least this long. */
const MIN_URL_LIFETIME_MS = 5 * 60_000;
const STALL_TIMEOUT_MS = 4000;

export interface OpenTrack {
  track: MediaTrack;
  detachTrack: () => void;
}

interface MediaTrackState {
  /** The request for the URL failed, or the player did, even with a new URL. */
  hasFailed: boolean;
  error: unknown;
  retryLoad: () => void;
}

/** Keeps the file of `key` open in a player, and reopens it when its URL expires. */
export function useMediaTrack(
  key: string | null,
  openTrack: (uri: string) => OpenTrack,
): MediaTrackState {
  const { query, renewUri } = useMediaUri(key);
  // A renewal can return the same URI, so each response is identified by its time.
  const { data: uri, dataUpdatedAt, error, isFetching } = query;
  const [failedResponseAt, setFailedResponseAt] = useState<number | null>(null);
  const lastRenewalAt = useRef(-Infinity);

  const handleError = useEffectEvent(() => {
    setFailedResponseAt(dataUpdatedAt);
    if (Date.now() - lastRenewalAt.current < MIN_RENEWAL_INTERVAL_MS) return;
    lastRenewalAt.current = Date.now();
    renewUri();
  });

  // A player may respond to a refused range request by buffering forever, with no error.
  const handleStall = useEffectEvent(() => {
    if (Date.now() - dataUpdatedAt > MIN_URL_LIFETIME_MS) renewUri();
  });

  useEffect(() => {
    if (!uri) return;
    const { track, detachTrack } = openTrack(uri);
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = track.subscribe(() => {
      clearTimeout(stallTimer);
      if (track.getStatus() === 'loading')
        stallTimer = setTimeout(() => handleStall(), STALL_TIMEOUT_MS);
      if (track.getStatus() === 'error') handleError();
    });
    return () => {
      clearTimeout(stallTimer);
      unsubscribe();
      detachTrack();
      track.release();
    };
  }, [uri, dataUpdatedAt, openTrack]);

  const hasFailed = !isFetching && (error !== null || failedResponseAt === dataUpdatedAt);
  return { hasFailed, error, retryLoad: renewUri };
}
