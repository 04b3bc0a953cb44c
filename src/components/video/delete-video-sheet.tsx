import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useShowToast } from '@/context/toast-context';
import { getVideoTitle, type VideoEntry } from '@/domain/video/video-entry';
import { useDeleteVideo } from '@/hooks/video/use-video-mutations';
import { getErrorMessage } from '@/services/api/error-messages';

const SHEET_TEXTS = {
  cancel: {
    title: 'Cancel this upload?',
    consequence: 'is removed from Drillside, and clips that you have made from it won’t play.',
    confirmLabel: 'Cancel upload',
    cancelLabel: 'Keep uploading',
    toast: 'Upload cancelled',
  },
  delete: {
    title: 'Delete this video?',
    consequence:
      'is removed from Drillside. Finished clips stay, but you can’t change where they start or end.',
    confirmLabel: 'Delete video',
    cancelLabel: 'Keep video',
    toast: 'Video deleted',
  },
};

interface DeleteVideoSheetProps {
  video: VideoEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteVideoSheet({ video, isOpen, onClose }: DeleteVideoSheetProps): ReactElement {
  const showToast = useShowToast();
  const { mutate, isPending, error, reset } = useDeleteVideo(video.id);
  const { consequence, toast, ...labels } =
    SHEET_TEXTS[video.status === 'uploading' ? 'cancel' : 'delete'];

  function closeSheet(): void {
    reset();
    onClose();
  }

  function finishDeletion(): void {
    closeSheet();
    showToast(toast);
  }

  return (
    <ConfirmSheet
      {...labels}
      isOpen={isOpen}
      onClose={closeSheet}
      message={`“${getVideoTitle(video)}” ${consequence} If you recorded it here, this is the only copy.`}
      isBusy={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: finishDeletion })}
    />
  );
}
