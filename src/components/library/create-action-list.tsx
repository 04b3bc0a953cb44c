import type { ReactElement } from 'react';

import type { MenuAction } from '@/components/ui/action-menu';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

/** Shown instead of the items of a library that is still empty. */
export function CreateActionList({ actions }: { actions: readonly MenuAction[] }): ReactElement {
  return (
    <RowGroup>
      {actions.map(({ label, ...rowProps }) => (
        <ListRow key={label} title={label} {...rowProps} />
      ))}
    </RowGroup>
  );
}
