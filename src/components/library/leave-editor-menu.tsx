import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import type { ItemEditor } from '@/hooks/library/use-item-editor';

interface LeaveEditorMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onSave: () => void;
  itemEditor: Pick<ItemEditor<unknown>, 'discardDraft'>;
  /** Closes the editor, which writes its draft. */
  onLeave: () => void;
}

export function LeaveEditorMenu({
  onSave,
  itemEditor,
  onLeave,
  ...sheetProps
}: LeaveEditorMenuProps): ReactElement {
  return (
    <ActionMenu
      {...sheetProps}
      title="Unsaved changes"
      actions={[
        { label: 'Save', icon: 'checkmark-circle-outline', onPress: onSave },
        {
          label: 'Keep as draft',
          subtitle: 'Stays on this phone only',
          icon: 'document-outline',
          onPress: onLeave,
        },
        {
          label: 'Discard changes',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void itemEditor.discardDraft().then(onLeave),
        },
      ]}
    />
  );
}
