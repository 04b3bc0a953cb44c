import { useEffect, useEffectEvent, useRef, type Dispatch, type SetStateAction } from 'react';

import type { ClipBody } from '@/contracts/api.gen';
import { getCoverMs } from '@/domain/video/clip-editing';
import type { VideoFile } from '@/hooks/video/use-clip-playback';
import { useCreateCover } from '@/hooks/video/use-create-cover';

/** Trimming in steps must not decode a frame for each step. */
const REFRESH_DELAY_MS = 1500;

interface ClipCoverOptions {
  initialBody: ClipBody;
  clip: ClipBody;
  setClip: Dispatch<SetStateAction<ClipBody>>;
  file: VideoFile | null;
}

interface ClipCover {
  /** Resolves to false when the frame could not be stored. */
  chooseFrame: (videoMs: number) => Promise<boolean>;
  /** Resolves to a new `thumbnailKey` when the cover is missing or out of date. */
  refreshCover: () => Promise<Partial<ClipBody>>;
}

/** Keeps the cover in sync with the edits, so that a draft has one, until the user chooses it. */
export function useClipCover({ initialBody, clip, setClip, file }: ClipCoverOptions): ClipCover {
  const createCover = useCreateCover();
  const isChosen = useRef(false);
  const automaticCoverMs = useRef<number>(null);
  const coverMs = getCoverMs(clip);
  const isEdited = clip !== initialBody;

  async function storeFrame(videoMs: number, isChoice: boolean): Promise<string | null> {
    const thumbnailKey = file && (await createCover(file, videoMs));
    if (!thumbnailKey || (isChosen.current && !isChoice)) return null;
    isChosen.current = isChoice;
    automaticCoverMs.current = videoMs;
    setClip((current) => ({ ...current, thumbnailKey }));
    return thumbnailKey;
  }

  async function refreshCover(): Promise<Partial<ClipBody>> {
    const isTrimmed = clip.startMs !== initialBody.startMs || clip.endMs !== initialBody.endMs;
    const isInitialCoverValid =
      clip.thumbnailKey !== null && clip.thumbnailKey === initialBody.thumbnailKey && !isTrimmed;
    if (isChosen.current || isInitialCoverValid || automaticCoverMs.current === coverMs) return {};
    const thumbnailKey = await storeFrame(coverMs, false);
    return thumbnailKey ? { thumbnailKey } : {};
  }

  const handleRefreshTimeout = useEffectEvent(() => void refreshCover());
  useEffect(() => {
    if (!isEdited) return;
    const timer = setTimeout(() => handleRefreshTimeout(), REFRESH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEdited, coverMs]);

  return {
    refreshCover,
    chooseFrame: async (videoMs) => (await storeFrame(videoMs, true)) !== null,
  };
}
