import { useState, type ReactElement } from 'react';

import { ShareSheet } from '@/components/library/share-sheet';
import { ActionMenu } from '@/components/ui/action-menu';
import { MutationConfirmSheet } from '@/components/ui/mutation-confirm-sheet';
import type { SourceClip } from '@/contracts/api.gen';
import { formatRange } from '@/domain/video/clip-time';
import { useDeleteItem } from '@/hooks/library/use-item-mutations';

interface SourceClipMenuProps {
  clip: SourceClip;
  isOpen: boolean;
  onClose: () => void;
  onEdit: () => void;
  onShowInVideo: () => void;
}

export function SourceClipMenu({
  clip,
  onEdit,
  onShowInVideo,
  ...menuProps
}: SourceClipMenuProps): ReactElement {
  const deleteClip = useDeleteItem(clip.id);
  const [openSheet, setOpenSheet] = useState<'share' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionMenu
        {...menuProps}
        title={clip.title}
        subtitle={formatRange(clip)}
        actions={[
          { label: 'Trim, draw and narrate', icon: 'create-outline', onPress: onEdit },
          { label: 'Play from here', icon: 'play-outline', onPress: onShowInVideo },
          { label: 'Share', icon: 'share-outline', onPress: () => setOpenSheet('share') },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ShareSheet itemId={clip.id} isOpen={openSheet === 'share'} onClose={closeSheet} />
      <MutationConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${clip.title}”?`}
        message="It also leaves every playlist and team library. The full video stays."
        confirmLabel="Delete clip"
        mutation={deleteClip}
        variables={undefined}
      />
    </>
  );
}
