import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useAdapters } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import { createFileName } from '@/domain/file-name';

interface ImageSharing {
  /** For the view to capture, which needs `collapsable={false}`. */
  viewRef: RefObject<View | null>;
  shareImage: () => void;
  isSharing: boolean;
}

/** Captures a view as a PNG named after `title` and opens the share sheet. Needs no connection. */
export function useImageSharing(title: string): ImageSharing {
  const { captureImage, shareFile } = useAdapters();
  const showToast = useShowToast();
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!viewRef.current) throw new Error('viewRef is not attached to a view');
      const uri = await captureImage(viewRef.current);
      await shareFile({ uri, fileName: createFileName(title, 'png'), mimeType: 'image/png' });
    },
    onError: () =>
      showToast('The image couldn’t be shared. Check your phone’s free storage and try again.', {
        tone: 'error',
      }),
  });
  return { viewRef, shareImage: () => mutate(), isSharing: isPending };
}
