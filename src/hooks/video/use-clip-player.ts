import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { Clip } from '@/contracts/api.gen';
import { createClipTimeline } from '@/domain/video/clip-timeline';
import { WATCHED_FRACTION } from '@/domain/video/played-ranges';
import { useLocalState } from '@/hooks/library/use-local-states';
import {
  useClipPlayback,
  type PlaybackSession,
  type VideoFile,
} from '@/hooks/video/use-clip-playback';
import { useAspectRatio } from '@/hooks/video/use-aspect-ratio';
import { createItemQuery } from '@/services/library/item-queries';

const PROCESSING_POLL_INTERVAL_MS = 2000;

export interface ClipPlayerOptions {
  /** An inactive player only loads. */
  isActive?: boolean;
  isAutoPlaying?: boolean;
  onEnd?: () => void;
  /** Called once, when enough of the clip has played. */
  onWatched?: () => void;
}

interface ClipPlayer {
  /** With the latest state of its cut. */
  clip: Clip;
  session: PlaybackSession;
  hasFile: boolean;
  aspectRatio: number | null;
}

export function getCutFile({ videoKey, videoStatus, startMs }: Clip): VideoFile | null {
  return videoKey && videoStatus === 'ready' ? { key: videoKey, fileStartMs: startMs } : null;
}

/** Polls the server until it has cut the clip. */
function useCutClip(clip: Clip): Clip {
  const { api } = useServices();
  const isWaiting = !useLocalState(clip.id) && clip.videoStatus === 'processing';
  const { data } = useQuery({
    ...createItemQuery(api, clip.id),
    enabled: isWaiting,
    refetchInterval: ({ state }) =>
      state.data?.itemType === 'clip' && state.data.videoStatus !== 'processing'
        ? false
        : PROCESSING_POLL_INTERVAL_MS,
  });
  return isWaiting && data?.itemType === 'clip' ? data : clip;
}

export function useClipPlayer(
  inputClip: Clip,
  { isActive = true, isAutoPlaying = false, onEnd, onWatched }: ClipPlayerOptions,
): ClipPlayer {
  const clip = useCutClip(inputClip);
  const { startMs, endMs, annotations, voiceoverMs, voiceoverKey, sourceVideoId } = clip;
  const timeline = useMemo(
    () => createClipTimeline({ startMs, endMs, annotations }, voiceoverKey ? voiceoverMs : null),
    [startMs, endMs, annotations, voiceoverKey, voiceoverMs],
  );
  // An editor need not wait for the cut: the same timeline plays from the source video.
  const canUseSource = clip.canEdit && sourceVideoId && clip.videoStatus === 'processing';
  const file = canUseSource ? { key: sourceVideoId, fileStartMs: 0 } : getCutFile(clip);
  const session = useClipPlayback({ timeline, file, voiceoverKey });
  const { playback } = session;

  useEffect(() => {
    if (!isActive) return;
    if (isAutoPlaying) playback.play();
    return () => {
      playback.pause();
      playback.seek(0);
    };
  }, [playback, isActive, isAutoPlaying]);

  const reportEnd = useEffectEvent(() => onEnd?.());
  const reportWatched = useEffectEvent(() => onWatched?.());
  useEffect(
    () =>
      playback.store.subscribe(({ playedFraction, endCount }, previous) => {
        if (playedFraction >= WATCHED_FRACTION && previous.playedFraction < WATCHED_FRACTION) {
          reportWatched();
        }
        if (endCount > previous.endCount) reportEnd();
      }),
    [playback],
  );

  // The source may be inaccessible to this editor, or still uploading from another phone.
  const isSourceMissing = canUseSource && session.failure !== null && session.failure !== 'offline';
  const hasFile = file !== null && !isSourceMissing;
  return { clip, session, hasFile, aspectRatio: useAspectRatio(playback, clip.video) };
}
