import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { PlaylistDownload } from '@/services/playlists/playlist-download-service';
import { listRecords } from '@/services/storage/record-store';

/** By title. A playlist whose files the server has revoked is left out, with its picture. */
export function usePlaylistDownloads(): PlaylistDownload[] {
  const { mediaSources, playlistDownloads } = useServices();
  const files = useStore(mediaSources.downloads);
  const progress = useStore(playlistDownloads.progress);
  return listRecords(useStore(playlistDownloads.records))
    .filter(({ id, keys }) => id in progress || keys.some((key) => files[key]))
    .sort((first, second) => first.title.localeCompare(second.title));
}
