import { type ReactElement, useState } from 'react';

import { DownloadList } from '@/components/playlists/download-list';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Screen } from '@/components/ui/screen';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { useDownloadedSize } from '@/hooks/playlists/use-downloaded-size';
import { usePlaylistDownloads } from '@/hooks/playlists/use-playlist-downloads';
import { useShowError } from '@/hooks/use-show-error';
import { useItemNavigation } from '@/screens/library/use-item-navigation';
import type { RootScreenProps } from '@/types/routes';

export function DownloadsScreen({ navigation }: RootScreenProps<'Downloads'>): ReactElement {
  const { playlistDownloads } = useServices();
  const { openItem } = useItemNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const downloadedSize = useDownloadedSize();
  const [isConfirming, setIsConfirming] = useState(false);
  const downloads = usePlaylistDownloads();

  function removeAll(): void {
    setIsConfirming(false);
    playlistDownloads.removeAllDownloads().then(() => showToast('Downloads removed'), showError);
  }

  return (
    <Screen
      title="Downloads"
      subtitle={downloadedSize && `${downloadedSize} on this phone`}
      onBack={navigation.goBack}
      layout="fixed"
      footer={
        downloadedSize && (
          <Button
            label="Remove all"
            accessibilityLabel="Remove all downloads"
            icon="trash-outline"
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <DownloadList downloads={downloads} onOpenPlaylist={openItem} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove all downloads?"
        message="You’ll need a connection to watch these playlists again."
        confirmLabel="Remove all"
        onConfirm={removeAll}
      />
    </Screen>
  );
}
