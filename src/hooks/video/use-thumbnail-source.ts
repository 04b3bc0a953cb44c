import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { useMediaUri } from '@/hooks/video/use-media-uri';

interface Thumbnail {
  thumbnailKey: string | null;
  thumbnailUrl: string | null;
}

/**
 * An expo-image source: the phone's own file before it is uploaded, otherwise the signed URL. That
 * URL changes over time, so the image is cached by its storage key.
 */
export function useThumbnailSource({
  thumbnailKey,
  thumbnailUrl,
}: Thumbnail): { uri: string; cacheKey: string } | null {
  const { apiBaseUrl, uploads } = useServices();
  const isLocal = useStore(uploads.records, (records) =>
    Boolean(thumbnailKey && records[thumbnailKey]),
  );
  const localUri = useMediaUri(isLocal ? thumbnailKey : null).query.data;
  const uri = isLocal ? localUri : thumbnailUrl && apiBaseUrl + thumbnailUrl;
  return thumbnailKey && uri ? { uri, cacheKey: thumbnailKey } : null;
}
