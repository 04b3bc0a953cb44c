import { formatBytes, formatTimeLeft } from '@/domain/video/format-media';
import {
  type Connection,
  isWaitingForWifi,
  type LocalUpload,
  type UploadActivity,
} from '@/domain/video/local-upload';

function describeState(
  upload: LocalUpload,
  activity: UploadActivity | undefined,
  connection: Connection,
): string {
  if (upload.status === 'paused') return 'Paused';
  if (!connection.isOnline) return 'Waiting for a connection';
  if (isWaitingForWifi(upload, connection)) return 'Waiting for Wi-Fi';
  if (activity?.retryCode === 'server_storage_full') return 'The server is full. Trying again';
  if (activity?.retryCode) return 'Connection lost. Trying again';
  if (!activity) return upload.isRegistered ? 'Waiting for its turn' : 'Starting';
  if (!activity.bytesPerSecond) return 'Uploading';
  const remainingSeconds = (upload.sizeBytes - upload.uploadedBytes) / activity.bytesPerSecond;
  return `Uploading, ${formatTimeLeft(remainingSeconds)}`;
}

/** The two lines beside the progress bar of a queued or paused upload. */
export function describeUpload(
  upload: LocalUpload,
  activity: UploadActivity | undefined,
  connection: Connection,
): { state: string; amount: string } {
  return {
    state: describeState(upload, activity, connection),
    amount: `${formatBytes(upload.uploadedBytes)} of ${formatBytes(upload.sizeBytes)}`,
  };
}
