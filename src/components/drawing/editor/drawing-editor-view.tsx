import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useBackButton } from '@/hooks/use-back-button';
import { DetailsSheet } from '@/components/drawing/editor/details-sheet';
import { EditorWorkspace } from '@/components/drawing/editor/editor-workspace';
import { HistoryButtons } from '@/components/drawing/history-buttons';
import { LeaveEditorMenu } from '@/components/library/leave-editor-menu';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useShowToast } from '@/context/toast-context';
import type { DrawingBody } from '@/contracts/api.gen';
import { getSurfaceName } from '@/domain/drawing/notation';
import { useDrawingEditor } from '@/hooks/drawing/use-drawing-editor';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { useLandscape } from '@/hooks/use-landscape';

interface DrawingEditorViewProps {
  initialBody: DrawingBody;
  itemEditor: ItemEditor<DrawingBody>;
  onSaved: () => void;
  onClose: () => void;
}

export function DrawingEditorView({
  initialBody,
  itemEditor,
  onSaved,
  onClose,
}: DrawingEditorViewProps): ReactElement {
  const showToast = useShowToast();
  const isLandscape = useLandscape();
  const drawingEditor = useDrawingEditor(initialBody, itemEditor);
  const { editor, form, kind } = drawingEditor;
  const title = useWatch({ control: form.control, name: 'title' }).trim();
  const [openSheet, setOpenSheet] = useState<'details' | 'save' | 'leave' | null>(null);
  const kindLabel = kind === 'drill' ? 'Drill' : 'System';
  const closeSheet = (): void => setOpenSheet(null);

  async function saveDrawing(): Promise<void> {
    const outcome = await drawingEditor.saveItem();
    setOpenSheet(outcome === 'title' || outcome === 'details' ? 'save' : null);
    if (outcome !== 'saved') return;
    showToast(`${kindLabel} saved${itemEditor.isNew ? ' to My Library' : ''}`);
    onSaved();
  }

  function requestSave(): void {
    // Without a title, Save opens the details sheet instead of reporting a validation error.
    if (title) void saveDrawing();
    else setOpenSheet('save');
  }

  const requestClose = (): void =>
    drawingEditor.hasUnsavedChanges() ? setOpenSheet('leave') : onClose();
  useBackButton(useIsFocused(), requestClose);

  return (
    <Screen
      title={title || `${itemEditor.isNew ? 'New' : 'Untitled'} ${kind}`}
      subtitle={`${kindLabel} · ${getSurfaceName(editor.content)}`}
      titleAction={{ label: 'Edit details', onPress: () => setOpenSheet('details') }}
      backIcon="close"
      onBack={requestClose}
      action={
        <>
          {isLandscape && <HistoryButtons editor={editor} />}
          <Button label="Save" size="compact" onPress={requestSave} />
        </>
      }
      layout="fixed"
    >
      <EditorWorkspace editor={editor} isLandscape={isLandscape} />
      <DetailsSheet
        drawingEditor={drawingEditor}
        isOpen={openSheet === 'details' || openSheet === 'save'}
        onClose={closeSheet}
        action={
          openSheet === 'save'
            ? { label: `Save ${kind}`, onPress: () => void saveDrawing() }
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
    </Screen>
  );
}
