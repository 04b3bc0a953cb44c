import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { formatBytes } from '@/domain/video/format-media';
import { useStorageUsage } from '@/hooks/video/use-storage-usage';
import { listRecords } from '@/services/storage/record-store';

export function VideoStorageRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow icon="film-outline" title="Videos" subtitle={useStorageUsage()} onPress={onPress} />
  );
}

export function DownloadsRow(): ReactElement {
  const { mediaSources } = useServices();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const downloads = useStore(mediaSources.downloads);
  const totalBytes = listRecords(downloads).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const hasDownloads = totalBytes > 0;

  async function removeDownloads(): Promise<void> {
    setIsConfirming(false);
    await mediaSources.removeDownloads(Object.keys(downloads));
    showToast('Downloads removed');
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Downloads"
        subtitle={
          hasDownloads
            ? `${formatBytes(totalBytes)} on this phone`
            : 'Download a playlist to watch it offline'
        }
        onPress={hasDownloads ? () => setIsConfirming(true) : undefined}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove all downloads?"
        message={`This frees ${formatBytes(totalBytes)}. You’ll need a connection to watch those playlists again.`}
        confirmLabel="Remove downloads"
        onConfirm={removeDownloads}
      />
    </>
  );
}
