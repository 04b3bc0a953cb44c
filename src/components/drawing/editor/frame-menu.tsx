import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';

interface FrameMenuProps {
  editor: BoardEditor;
  isOpen: boolean;
  onClose: () => void;
}

export function FrameMenu({ editor, ...sheetProps }: FrameMenuProps): ReactElement {
  const { content, frameIndex, shapes, applyEdit } = editor;
  const frameCount = content.frames.length;
  const moveFrame = (step: number): void =>
    applyEdit({ type: 'moveFrame', fromIndex: frameIndex, toIndex: frameIndex + step });
  return (
    <ActionMenu
      {...sheetProps}
      title={`Frame ${frameIndex + 1} of ${frameCount}`}
      actions={[
        {
          label: 'Duplicate frame',
          subtitle: 'An exact copy, with its arrows',
          icon: 'copy-outline',
          onPress: () => applyEdit({ type: 'duplicateFrame' }),
        },
        frameIndex > 0 && {
          label: 'Move earlier',
          icon: 'arrow-back-outline',
          onPress: () => moveFrame(-1),
        },
        frameIndex < frameCount - 1 && {
          label: 'Move later',
          icon: 'arrow-forward-outline',
          onPress: () => moveFrame(1),
        },
        shapes.length > 0 && {
          label: 'Clear frame',
          icon: 'close-circle-outline',
          onPress: () => applyEdit({ type: 'clearFrame' }),
        },
        frameCount > 1 && {
          label: 'Delete frame',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => applyEdit({ type: 'removeFrame' }),
        },
      ]}
    />
  );
}
