import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { listRecords } from '@/services/storage/record-store';

/** Says how a video's upload ended, on whichever screen the coach is by then. */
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
  return null;
}
