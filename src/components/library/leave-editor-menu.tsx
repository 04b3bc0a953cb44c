import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';

interface LeaveEditorMenuProps {
  isOpen: boolean;
  onClose: () => void;
  onSave: () => void;
  onKeepDraft: () => void;
  onDiscard: () => void;
}

export function LeaveEditorMenu({
  onSave,
  onKeepDraft,
  onDiscard,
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
          subtitle: 'Stays in your library, on this phone',
          icon: 'document-outline',
          onPress: onKeepDraft,
        },
        {
          label: 'Discard changes',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: onDiscard,
        },
      ]}
    />
  );
}
