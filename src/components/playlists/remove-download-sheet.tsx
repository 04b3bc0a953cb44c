import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Playlist } from '@/contracts/api.gen';
import { useShowError } from '@/hooks/use-show-error';

interface RemoveDownloadSheetProps {
  playlist: Pick<Playlist, 'id' | 'title'>;
  isOpen: boolean;
  onClose: () => void;
}

export function RemoveDownloadSheet({
  playlist,
  isOpen,
  onClose,
}: RemoveDownloadSheetProps): ReactElement {
  const { playlistDownloads } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Remove this download?"
      message={`You can still watch “${playlist.title}” with a connection.`}
      confirmLabel="Remove"
      onConfirm={() => {
        onClose();
        playlistDownloads
          .removeDownload(playlist.id)
          .then(() => showToast('Download removed'), showError);
      }}
    />
  );
}
