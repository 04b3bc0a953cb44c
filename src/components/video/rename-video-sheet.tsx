import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { LIMITS } from '@/contracts/limits.gen';
import { getVideoTitle, type VideoEntry } from '@/domain/video/video-entry';
import { useUpdateVideo } from '@/hooks/video/use-video-mutations';

const renameSchema = z.object({ fileName: z.string().trim().min(1, 'Enter a name') });

interface RenameVideoSheetProps {
  video: VideoEntry;
  isOpen: boolean;
  onClose: () => void;
}

export function RenameVideoSheet({ video, isOpen, onClose }: RenameVideoSheetProps): ReactElement {
  const { mutate, isPending, error } = useUpdateVideo(video.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameSchema),
    values: { fileName: getVideoTitle(video) },
  });
  const save = handleSubmit((changes) => mutate(changes, { onSuccess: onClose }));

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Rename video"
      footer={<Button label="Save" isBusy={isPending} onPress={save} />}
    >
      <FormTextField
        control={control}
        name="fileName"
        label="Name"
        maxLength={LIMITS.fileNameMaxLength}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
