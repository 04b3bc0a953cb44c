import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters, useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { SourceClip, Sport } from '@/contracts/api.gen';
import { createClipBody, getCoverMs } from '@/domain/video/clip-editing';
import { EDGES, getRangeBefore } from '@/domain/video/clip-range';
import { createClipTimeline } from '@/domain/video/clip-timeline';
import { createClipTitle } from '@/domain/video/clip-title';
import { getVideoTitle, type ClippableVideo } from '@/domain/video/video-entry';
import { useShowError } from '@/hooks/use-show-error';
import { useClipPlayback, type PlaybackSession } from '@/hooks/video/use-clip-playback';
import { useCreateCover } from '@/hooks/video/use-create-cover';
import { useAspectRatio } from '@/hooks/video/use-aspect-ratio';

/** A range this near to a clip at both edges is a duplicate, as from a double tap. */
const DUPLICATE_TOLERANCE_MS = 700;

interface VideoReview {
  session: PlaybackSession;
  aspectRatio: number | null;
  /** Saves what has just played as a clip, without pausing. */
  clipLastSeconds: () => Promise<void>;
}

export function useVideoReview(
  video: ClippableVideo,
  sport: Sport,
  clips: readonly SourceClip[],
): VideoReview {
  const { drafts } = useServices();
  const { createUuid } = useAdapters();
  const showError = useShowError();
  const createCover = useCreateCover();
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
    const isDuplicate = clips.some((clip) =>
      EDGES.every((edge) => Math.abs(clip[edge] - range[edge]) < DUPLICATE_TOLERANCE_MS),
    );
    if (isDuplicate) return showToast('You already clipped that.', { tone: 'info' });
    const body = {
      ...createClipBody(video.id, sport, range),
      title: createClipTitle(getVideoTitle(video), range.startMs),
    };
    const edit = { id: createUuid(), body, baseUpdatedAt: null };
    // The draft shows the clip at once, and keeps it if the app closes while its cover is made.
    await drafts.saveDraft(edit);
    AccessibilityInfo.announceForAccessibility('Clipped');
    const thumbnailKey = await createCover(file, getCoverMs(body));
    const isUnedited = drafts.drafts.getState()[edit.id]?.body === body;
    if (isUnedited) await drafts.queueWrite({ ...edit, body: { ...body, thumbnailKey } });
  }

  return {
    session,
    aspectRatio: useAspectRatio(session.playback, video),
    clipLastSeconds: () => saveLastSeconds().catch(showError),
  };
}
