import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormSheet, useFormSheetGuard } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { LIMITS } from '@/contracts/limits.gen';
import { getVideoTitle, type VideoEntry } from '@/domain/video/video-entry';
import { useUpdateVideo } from '@/hooks/video/use-video-mutations';

const renameSchema = z.object({ fileName: z.string().trim().min(1, 'Enter a name') });

interface RenameVideoFormProps {
  video: VideoEntry;
  onClose: () => void;
}

interface RenameVideoSheetProps extends RenameVideoFormProps {
  isOpen: boolean;
}

export function RenameVideoSheet({ video, isOpen, onClose }: RenameVideoSheetProps): ReactElement {
  return (
    <FormSheet isOpen={isOpen} onClose={onClose} title="Rename video">
      <RenameVideoForm video={video} onClose={onClose} />
    </FormSheet>
  );
}

function RenameVideoForm({ video, onClose }: RenameVideoFormProps): ReactElement {
  const { mutate, isPending, error } = useUpdateVideo(video.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { fileName: getVideoTitle(video) },
  });
  const save = handleSubmit((changes) => mutate(changes, { onSuccess: onClose }));
  useFormSheetGuard(formState.isDirty);

  return (
    <>
      <FormTextField
        control={control}
        name="fileName"
        label="Name"
        maxLength={LIMITS.fileNameMaxLength}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <SheetFooter>
        <ErrorNotice error={error} />
        <Button label="Save" isBusy={isPending} onPress={save} />
      </SheetFooter>
    </>
  );
}
