import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { VideoEntry } from '@/domain/video/video-entry';

/** Undefined when the phone has no unfinished upload of `video`, and so no file to export. */
export function useExportVideo({ upload }: VideoEntry): (() => void) | undefined {
  const { mediaFileStore } = useAdapters();
  const showToast = useShowToast();
  if (!upload) return undefined;
  return () =>
    void mediaFileStore
      .exportFile(upload.path)
      .catch(() => showToast('Couldn’t save a copy. Try again.', { tone: 'error' }));
}
