import { useMemo, useRef } from 'react';

import { useAdapters, useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Sport } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { formatDuration } from '@/domain/format-time';
import { createClipBody, getCoverMs } from '@/domain/video/clip-editing';
import { getRangeBefore } from '@/domain/video/clip-range';
import { createClipTimeline } from '@/domain/video/clip-timeline';
import { getVideoTitle, type ClippableVideo } from '@/domain/video/video-entry';
import { useShowError } from '@/hooks/use-show-error';
import { useClipPlayback, type PlaybackSession } from '@/hooks/video/use-clip-playback';
import { useCreateCover } from '@/hooks/video/use-create-cover';
import { useAspectRatio } from '@/hooks/video/use-video-frames';

/** Two clips that end this close together in the video come from a double tap. */
const DOUBLE_TAP_MS = 700;

interface VideoReview {
  session: PlaybackSession;
  aspectRatio: number | null;
  /** Saves what has just played as a clip, without pausing. */
  clipLastSeconds: () => Promise<void>;
}

function createTitle(video: ClippableVideo, startMs: number): string {
  const time = `At ${formatDuration(startMs)} · `;
  // The limit must not split a character that takes two code units.
  return (time + getVideoTitle(video))
    .slice(0, LIMITS.titleMaxLength)
    .replace(/[\ud800-\udbff]$/, '');
}

export function useVideoReview(video: ClippableVideo, sport: Sport): VideoReview {
  const { drafts } = useServices();
  const { createUuid } = useAdapters();
  const showError = useShowError();
  const createCover = useCreateCover();
  const lastClipEndMs = useRef<number>(null);
  const showToast = useShowToast();
  const { durationMs } = video;
  const timeline = useMemo(
    () => createClipTimeline({ startMs: 0, endMs: durationMs, annotations: [] }, null),
    [durationMs],
  );
  const file = { key: video.id, fileStartMs: 0 };
  const session = useClipPlayback({ timeline, file, voiceoverKey: null });

  async function saveLastSeconds(): Promise<void> {
    const range = getRangeBefore(session.playback.store.getState().videoMs, durationMs);
    if (Math.abs(range.endMs - (lastClipEndMs.current ?? -Infinity)) < DOUBLE_TAP_MS) {
      return showToast('You just clipped that.', { tone: 'info' });
    }
    lastClipEndMs.current = range.endMs;
    const body = {
      ...createClipBody(video.id, sport, range),
      title: createTitle(video, range.startMs),
    };
    const edit = { id: createUuid(), body, baseUpdatedAt: null };
    // The draft shows the clip at once, and keeps it if the app closes while its cover is made.
    await drafts.saveDraft(edit);
    const thumbnailKey = await createCover(file, getCoverMs(body));
    const isUntouched = drafts.drafts.getState()[edit.id]?.body === body;
    if (isUntouched) await drafts.queueWrite({ ...edit, body: { ...body, thumbnailKey } });
  }

  return {
    session,
    aspectRatio: useAspectRatio(session.playback, video),
    clipLastSeconds: () => saveLastSeconds().catch(showError),
  };
}
