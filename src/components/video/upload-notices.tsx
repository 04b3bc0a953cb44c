import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { isWaitingForWifi } from '@/domain/video/local-upload';
import { listRecords } from '@/services/storage/record-store';

/** Shows a toast, on any screen, when a video's upload ends or pauses to wait for Wi-Fi. */
export function UploadNotices(): null {
  const { uploads } = useServices();
  const showToast = useShowToast();

  useEffect(
    () =>
      uploads.records.subscribe((records, previousRecords) => {
        for (const { id, kind, status: previousStatus } of listRecords(previousRecords)) {
          const status = records[id]?.status;
          if (kind !== 'video' || status === previousStatus) continue;
          if (status === 'ready') showToast('Video uploaded');
          if (status === 'failed')
            showToast('A video couldn’t be uploaded. See Videos for the reason.', {
              tone: 'error',
            });
        }
      }),
    [uploads, showToast],
  );

  useEffect(
    () =>
      uploads.connection.subscribe((connection, previousConnection) => {
        const waitingUploads = listRecords(uploads.records.getState()).filter(
          (upload) => upload.status === 'queued' && isWaitingForWifi(upload, connection),
        );
        if (previousConnection.isCellular || waitingUploads.length === 0) return;
        const onPress = (): void => waitingUploads.forEach(({ id }) => uploads.allowCellular(id));
        showToast('Your upload is waiting for Wi-Fi', {
          tone: 'info',
          action: { label: 'Use mobile data', onPress },
        });
      }),
    [uploads, showToast],
  );

  return null;
}
