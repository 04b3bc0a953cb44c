import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useServices } from '@/context/services-context';
import { formatBytes } from '@/domain/video/format-media';
import { isWaitingForWifi } from '@/domain/video/local-upload';

interface MobileDataSheetProps {
  /** The video that was just imported. The sheet opens when that video has to wait for Wi-Fi. */
  uploadId: string;
  onClose: () => void;
}

export function MobileDataSheet({ uploadId, onClose }: MobileDataSheetProps): ReactElement | null {
  const { uploads } = useServices();
  const upload = useStore(uploads.records, (records) => records[uploadId]);
  const connection = useStore(uploads.connection);
  if (!upload) return null;

  return (
    <ConfirmSheet
      isOpen={upload.status === 'queued' && isWaitingForWifi(upload, connection)}
      onClose={onClose}
      title="Upload over mobile data?"
      message={`This uses about ${formatBytes(upload.sizeBytes - upload.uploadedBytes)} of your data plan. You can start clipping either way.`}
      confirmLabel="Use mobile data"
      cancelLabel="Wait for Wi-Fi"
      isDestructive={false}
      onConfirm={() => uploads.allowCellular(uploadId)}
    />
  );
}
