import { useState, type ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ExcludedFreezeFrameNotice } from '@/components/video/editor/excluded-freeze-frame-notice';
import { FreezeFrameList } from '@/components/video/editor/freeze-frame-list';
import { FreezeFrameTools } from '@/components/video/editor/freeze-frame-tools';
import { ModePrompt } from '@/components/video/editor/mode-prompt';
import { ShareFreezeFrameSheet } from '@/components/video/editor/share-freeze-frame-sheet';
import { LIMITS } from '@/contracts/limits.gen';
import { canAddFreezeFrame } from '@/domain/video/clip-editing';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import type { FreezeFrameEditor } from '@/hooks/video/use-freeze-frame-editor';

interface DrawPanelProps {
  editor: ClipEditor;
  freezeFrames: FreezeFrameEditor;
}

export function DrawPanel({ editor, freezeFrames }: DrawPanelProps): ReactElement {
  const { clip } = editor;
  const { current } = freezeFrames;
  const [openSheet, setOpenSheet] = useState<'menu' | 'share' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canAdd = canAddFreezeFrame(clip);

  return (
    <>
      {current ? (
        <FreezeFrameTools
          freezeFrames={freezeFrames}
          holdMs={current.holdMs}
          sport={clip.sport}
          onOpenMenu={() => setOpenSheet('menu')}
        />
      ) : (
        <ModePrompt
          icon="snow"
          color="warning"
          label="Freeze this frame"
          hint={
            canAdd
              ? 'The clip stops here for your drawing.'
              : `A clip has up to ${LIMITS.freezeFrameMaxCount} freeze-frames. Delete one to add another.`
          }
          isDisabled={!canAdd || editor.aspectRatio === null}
          onPress={freezeFrames.addFreezeFrame}
        />
      )}
      <FreezeFrameList editor={editor} selectedAtMs={current?.atMs} />
      <ExcludedFreezeFrameNotice clip={clip} />
      <ActionMenu
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Freeze-frame"
        actions={[
          { label: 'Share as image', icon: 'share-outline', onPress: () => setOpenSheet('share') },
          {
            label: 'Delete freeze-frame',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () =>
              current?.shapes.length ? setOpenSheet('delete') : freezeFrames.removeFreezeFrame(),
          },
        ]}
      />
      {current && (
        <ShareFreezeFrameSheet
          editor={editor}
          freezeFrame={current}
          isOpen={openSheet === 'share'}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title="Delete this freeze-frame?"
        message="What you drew on it is deleted too."
        confirmLabel="Delete"
        onConfirm={() => {
          closeSheet();
          freezeFrames.removeFreezeFrame();
        }}
      />
    </>
  );
}
