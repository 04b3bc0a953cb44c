import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { getStoredBytes } from '@/domain/playlists/download-files';
import { formatBytes } from '@/domain/video/format-media';

/** The space that all downloads take, as text. Undefined when there are none. */
export function useDownloadedSize(): string | undefined {
  const { mediaSources } = useServices();
  const totalBytes = useStore(mediaSources.downloads, (files) =>
    getStoredBytes(Object.keys(files), files),
  );
  return totalBytes > 0 ? formatBytes(totalBytes) : undefined;
}
