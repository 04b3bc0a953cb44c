import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useAdapters } from '@/context/services-context';
import type { ClipTimeline } from '@/domain/video/clip-timeline';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMediaTrack, type OpenTrack } from '@/hooks/video/use-media-track';
import { isUnavailableError } from '@/services/api/api-error';
import { createClipPlayback, type ClipPlayback } from '@/services/video/clip-playback';

const GAME_VOLUME_UNDER_VOICE = 0.15;

export interface VideoFile {
  key: string;
  /** The time in the source video at which the file begins: 0, or the start of a cut. */
  fileStartMs: number;
}

interface ClipPlaybackOptions {
  /** Memoised. */
  timeline: ClipTimeline;
  file: VideoFile | null;
  voiceoverKey: string | null;
}

export interface PlaybackSession {
  playback: ClipPlayback;
  failure: 'offline' | 'unavailable' | 'error' | null;
  retryLoad: () => void;
}

/** Loads a video and its voiceover. Pauses when the screen or the app loses the focus. */
export function useClipPlayback({
  timeline,
  file,
  voiceoverKey,
}: ClipPlaybackOptions): PlaybackSession {
  const { mediaPlayers } = useAdapters();
  const [playback] = useState(() => createClipPlayback(timeline));
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const fileStartMs = file?.fileStartMs ?? 0;

  const openVideo = useCallback(
    (uri: string): OpenTrack => {
      const track = mediaPlayers.openVideo(uri);
      return { track, detachTrack: playback.attachVideo({ track, fileStartMs }) };
    },
    [mediaPlayers, playback, fileStartMs],
  );
  const openVoice = useCallback(
    (uri: string): OpenTrack => {
      const track = mediaPlayers.openAudio(uri);
      return {
        track,
        detachTrack: playback.attachVoice({ track, gameVolume: GAME_VOLUME_UNDER_VOICE }),
      };
    },
    [mediaPlayers, playback],
  );
  const video = useMediaTrack(file?.key ?? null, openVideo);
  const voice = useMediaTrack(voiceoverKey, openVoice);
  const failedTracks = [video, voice].filter(({ hasFailed }) => hasFailed);
  const retryLoad = (): void => failedTracks.forEach((track) => track.retryLoad());

  useLayoutEffect(() => playback.setTimeline(timeline), [playback, timeline]);

  useEffect(() => {
    if (!isScreenFocused) return;
    const unsubscribe = focusManager.subscribe((isFocused) => !isFocused && playback.pause());
    return () => {
      unsubscribe();
      playback.pause();
    };
  }, [playback, isScreenFocused]);

  const retryOnReconnect = useEffectEvent(retryLoad);
  useEffect(() => {
    if (isOnline) retryOnReconnect();
  }, [isOnline]);

  function getFailure(): PlaybackSession['failure'] {
    if (failedTracks.length === 0) return null;
    if (failedTracks.some(({ error }) => isUnavailableError(error))) return 'unavailable';
    return isOnline ? 'error' : 'offline';
  }

  return { playback, failure: getFailure(), retryLoad };
}
