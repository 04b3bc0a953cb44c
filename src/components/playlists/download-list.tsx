import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RemoveDownloadSheet } from '@/components/playlists/remove-download-sheet';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedCell } from '@/components/ui/grouped-cell';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { getStoredBytes } from '@/domain/playlists/download-files';
import { formatBytes } from '@/domain/video/format-media';
import { useThumbnailSource } from '@/hooks/video/use-thumbnail-source';
import type { PlaylistDownload } from '@/services/playlists/playlist-download-service';

interface DownloadEntryProps {
  download: PlaylistDownload;
  onOpen: () => void;
  onRemove: () => void;
}

function DownloadEntry({ download, onOpen, onRemove }: DownloadEntryProps): ReactElement {
  const { mediaSources, playlistDownloads } = useServices();
  const { id, title, keys } = download;
  const files = useStore(mediaSources.downloads);
  const isRunning = useStore(playlistDownloads.progress, (progressById) => id in progressById);
  const note = isRunning ? 'Downloading…' : keys.some((key) => !files[key]) && 'Incomplete';
  return (
    <View style={styles.entry}>
      <View style={styles.playlist}>
        <ListRow
          leading={<ClipThumbnail source={useThumbnailSource(download)} />}
          title={title}
          maxLineCount={2}
          subtitle={[formatBytes(getStoredBytes(keys, files)), note].filter(Boolean).join(' · ')}
          trailing={null}
          onPress={onOpen}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`Remove download of ${title}`}
        variant="plain"
        onPress={onRemove}
      />
    </View>
  );
}

interface DownloadListProps {
  downloads: PlaylistDownload[];
  onOpenPlaylist: (playlist: { id: string }) => void;
}

export function DownloadList({ downloads, onOpenPlaylist }: DownloadListProps): ReactElement {
  // The selection outlives its sheet, and its row, so that the sheet can animate out.
  const [selectedDownload, setSelectedDownload] = useState<PlaylistDownload | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <>
      {downloads.length === 0 ? (
        <EmptyView
          icon="download-outline"
          title="No downloads"
          message="Open a playlist and tap Download to watch it without a connection."
        />
      ) : (
        <FlashList
          data={downloads}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === downloads.length - 1}>
              <DownloadEntry
                download={item}
                onOpen={() => onOpenPlaylist(item)}
                onRemove={() => {
                  setSelectedDownload(item);
                  setIsRemoving(true);
                }}
              />
            </GroupedCell>
          )}
        />
      )}
      {selectedDownload && (
        <RemoveDownloadSheet
          playlist={selectedDownload}
          isOpen={isRemoving}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  playlist: { flex: 1 },
});
