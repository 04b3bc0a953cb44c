import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import { formatBytes } from '@/domain/video/format-media';
import type { LocalUpload } from '@/domain/video/local-upload';

interface MobileDataSheetProps {
  /** The sheet is open while this is defined. */
  upload: LocalUpload | undefined;
  onClose: () => void;
}

export function MobileDataSheet({ upload, onClose }: MobileDataSheetProps): ReactElement {
  const { uploads } = useServices();

  function allowCellular(): void {
    if (upload) uploads.allowCellular(upload.id);
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={upload !== undefined}
      onClose={onClose}
      title="Upload over mobile data?"
      message={`This uses about ${formatBytes(upload?.sizeBytes ?? 0)} of your data plan. You can start clipping either way.`}
      confirmLabel="Use mobile data"
      cancelLabel="Wait for Wi-Fi"
      isDestructive={false}
      onConfirm={allowCellular}
    />
  );
}
