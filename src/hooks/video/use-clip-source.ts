import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Clip, ClipVideo } from '@/contracts/api.gen';
import { UNCUT_VIDEO } from '@/domain/library/local-item';
import { isClippable } from '@/domain/video/video-entry';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import type { VideoFile } from '@/hooks/video/use-clip-playback';
import { getCutFile } from '@/hooks/video/use-clip-player';
import { useSourceVideo } from '@/hooks/video/use-source-video';
import { isUnavailableError } from '@/services/api/api-error';
import { createItemQuery } from '@/services/library/item-queries';

export interface ClipSource {
  /** Null while the source is looked up, and when neither it nor a cut exists. */
  file: VideoFile | null;
  /** The length of the source video. Null when it is inaccessible, so the clip cannot be trimmed. */
  sourceMs: number | null;
  isLoading: boolean;
  /** The source may exist, but the request for it failed. */
  isUnreachable: boolean;
  size: Pick<ClipVideo, 'width' | 'height'>;
  /** The server's copy, when the editor has to play its cut. */
  storedClip: Clip | undefined;
}

/** An editor plays the source video. Without access to it, as for a copy, it plays the clip's cut. */
export function useClipSource(
  { itemId, isNew }: Pick<ItemEditor<unknown>, 'itemId' | 'isNew'>,
  sourceVideoId: string | null,
): ClipSource {
  const { api } = useServices();
  const { data: source, error, fetchStatus } = useSourceVideo(sourceVideoId);
  const isLoading = !source && fetchStatus === 'fetching';
  const isUnreachable = fetchStatus === 'paused' || (Boolean(error) && !isUnavailableError(error));
  const canUseSource = source !== undefined && isClippable(source);
  const { data: item } = useQuery({
    ...createItemQuery(api, itemId),
    enabled: !isNew && !isLoading && !canUseSource,
  });

  if (canUseSource) {
    const file = { key: source.id, fileStartMs: 0 };
    return {
      file,
      sourceMs: source.durationMs,
      isLoading,
      isUnreachable,
      size: source,
      storedClip: undefined,
    };
  }
  const storedClip = !isLoading && item?.itemType === 'clip' ? item : undefined;
  return {
    file: storedClip ? getCutFile(storedClip) : null,
    sourceMs: null,
    isLoading,
    isUnreachable,
    size: storedClip?.video ?? UNCUT_VIDEO,
    storedClip,
  };
}
