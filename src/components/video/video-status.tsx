import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { UploadProgress } from '@/components/video/upload-progress';
import { useServices } from '@/context/services-context';
import { zMediaFailureCode } from '@/contracts/zod.gen';
import { findExceededLimit } from '@/domain/video/import-limits';
import type { VideoEntry } from '@/domain/video/video-entry';
import { useExportVideo } from '@/hooks/video/use-export-video';
import { getCodeMessage } from '@/services/api/error-messages';

interface VideoStatusProps {
  video: VideoEntry;
  onDelete: () => void;
}

/** The progress or the failure of a video that is not ready. */
export function VideoStatus({ video, onDelete }: VideoStatusProps): ReactElement {
  const { uploads } = useServices();
  const exportVideo = useExportVideo(video);
  const { id, status, upload, failureCode } = video;

  if (status === 'processing') {
    return <Notice icon="hourglass-outline" message="Uploaded. Checking that it plays…" />;
  }
  if (status === 'failed') {
    // The same file would fail the server's check again; any other cause may be temporary.
    const canRetry =
      upload &&
      !zMediaFailureCode.safeParse(failureCode).success &&
      !findExceededLimit(upload.sizeBytes, upload.durationMs);
    const retry = { label: 'Try again', onPress: () => uploads.resumeUpload(id) };
    return (
      <Notice
        tone="error"
        title="Upload failed"
        message={getCodeMessage(failureCode ?? '')}
        action={canRetry ? retry : exportVideo && { label: 'Save a copy', onPress: exportVideo }}
      />
    );
  }
  if (upload) return <UploadProgress upload={upload} onCancel={onDelete} />;
  return (
    <Notice
      tone="neutral"
      icon="cloud-upload-outline"
      message="Still uploading from another phone. It continues while Drillside is open there."
    />
  );
}
