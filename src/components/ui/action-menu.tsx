import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet-panel';

export interface MenuAction extends Pick<
  ListRowProps,
  'icon' | 'leading' | 'subtitle' | 'isDestructive' | 'isDisabled' | 'isSelected'
> {
  label: string;
  onPress: () => void;
}

interface ActionMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: readonly (MenuAction | false)[];
}

/** A sheet of actions or choices. Pressing one calls `onClose` and then its `onPress`. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              title={label}
              trailing={rowProps.isSelected === undefined ? null : undefined}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
