import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { LeaveEditorMenu } from '@/components/library/leave-editor-menu';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Screen } from '@/components/ui/screen';
import { ClipDetailsSheet } from '@/components/video/editor/clip-details-sheet';
import { ClipWorkspace } from '@/components/video/editor/clip-workspace';
import { useShowToast } from '@/context/toast-context';
import type { ClipBody } from '@/contracts/api.gen';
import { formatRange, formatSeconds } from '@/domain/video/clip-time';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { useBackButton } from '@/hooks/use-back-button';
import { useLandscape } from '@/hooks/use-landscape';
import { useClipEditor } from '@/hooks/video/use-clip-editor';

type SheetName = 'details' | 'save' | 'leave';

interface ClipEditorViewProps {
  initialBody: ClipBody;
  itemEditor: ItemEditor<ClipBody>;
  isNarrating: boolean;
  onClose: () => void;
}

export function ClipEditorView({
  initialBody,
  itemEditor,
  isNarrating,
  onClose,
}: ClipEditorViewProps): ReactElement {
  const showToast = useShowToast();
  const isLandscape = useLandscape();
  const editor = useClipEditor(initialBody, itemEditor);
  const { clip, voiceover, timingWarning } = editor;
  const title = useWatch({ control: editor.form.control, name: 'title' }).trim();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isRecording = voiceover.phase.name !== 'idle';
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(name: SheetName): void {
    editor.session.playback.pause();
    setOpenSheet(name);
  }

  async function saveClip(): Promise<void> {
    setIsSaving(true);
    const outcome = await editor.saveItem();
    setIsSaving(false);
    setOpenSheet(outcome === 'title' || outcome === 'details' ? 'save' : null);
    if (outcome !== 'saved') return;
    showToast('Clip saved');
    onClose();
  }

  const requestSave = (): void => (title ? void saveClip() : showSheet('save'));

  function requestClose(): void {
    // Leaving in the middle of a take would lose it.
    if (isRecording) voiceover.stopTake();
    else if (isSaving) return;
    else if (editor.hasUnsavedChanges()) showSheet('leave');
    else onClose();
  }
  // A tapped notification can open another screen above this one.
  useBackButton(useIsFocused(), requestClose);

  return (
    <Screen
      title={title || (itemEditor.isNew ? 'New clip' : 'Untitled clip')}
      subtitle={`${formatRange(clip)} · ${formatSeconds(clip.endMs - clip.startMs)}`}
      titleAction={
        isRecording ? undefined : { label: 'Edit details', onPress: () => showSheet('details') }
      }
      backIcon="close"
      onBack={requestClose}
      action={
        <Button
          label="Save"
          size="compact"
          isBusy={isSaving}
          isDisabled={isRecording}
          onPress={requestSave}
        />
      }
      layout="fixed"
    >
      <ClipWorkspace editor={editor} isLandscape={isLandscape} isNarrating={isNarrating} />
      <ClipDetailsSheet
        editor={editor}
        isOpen={openSheet === 'details' || openSheet === 'save'}
        onClose={closeSheet}
        action={
          openSheet === 'save'
            ? { label: 'Save clip', isBusy: isSaving, onPress: () => void saveClip() }
            : { label: 'Done', onPress: closeSheet }
        }
      />
      <LeaveEditorMenu
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        onSave={requestSave}
        itemEditor={itemEditor}
        onLeave={onClose}
      />
      <ConfirmSheet
        isOpen={timingWarning.isOpen}
        onClose={timingWarning.dismissWarning}
        title="This clip has a voiceover"
        message="Trimming it or changing its freeze-frames moves the picture against your words, and a shorter clip cuts them off. You can record again afterwards."
        confirmLabel="Change anyway"
        isDestructive={false}
        onConfirm={timingWarning.acceptWarning}
      />
    </Screen>
  );
}
