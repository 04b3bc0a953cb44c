import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useDownloadedSize } from '@/hooks/playlists/use-downloaded-size';
import { useStorageUsage } from '@/hooks/video/use-storage-usage';

export function VideoStorageRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow icon="film-outline" title="Videos" subtitle={useStorageUsage()} onPress={onPress} />
  );
}

export function DownloadsRow({ onPress }: { onPress: () => void }): ReactElement {
  const downloadedSize = useDownloadedSize();
  return (
    <ListRow
      icon="download-outline"
      title="Downloads"
      subtitle={downloadedSize ? `${downloadedSize} on this phone` : 'Playlists to watch offline'}
      onPress={onPress}
    />
  );
}
