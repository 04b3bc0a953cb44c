import { useAdapters, useServices } from '@/context/services-context';
import type { VideoFile } from '@/hooks/video/use-clip-playback';

/** A cover is optional, so a slow connection must not delay a save for long. */
const COVER_TIMEOUT_MS = 4000;

/** Stores a frame as a thumbnail and resolves to its key, or to null when that fails. */
export function useCreateCover(): (file: VideoFile, videoMs: number) => Promise<string | null> {
  const { videoThumbnails } = useAdapters();
  const { mediaSources, uploads } = useServices();

  async function storeFrame({ key, fileStartMs }: VideoFile, videoMs: number): Promise<string> {
    const videoUri = await mediaSources.getUri(key);
    const imageUri = await videoThumbnails.createThumbnail(videoUri, videoMs - fileStartMs);
    return uploads.addFile('thumbnail', imageUri);
  }

  return (file, videoMs) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), COVER_TIMEOUT_MS);
      storeFrame(file, videoMs)
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    });
}
