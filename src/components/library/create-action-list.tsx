import type { ReactElement } from 'react';

import type { MenuAction } from '@/components/ui/action-menu';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export interface CreateAction extends MenuAction {
  /** Replaces `label`, a noun, outside the Create menu. */
  verbLabel?: string;
}

/** Shown instead of the items of a library that is still empty. */
export function CreateActionList({ actions }: { actions: readonly CreateAction[] }): ReactElement {
  return (
    <RowGroup>
      {actions.map(({ label, verbLabel = label, ...rowProps }) => (
        <ListRow key={label} title={verbLabel} {...rowProps} />
      ))}
    </RowGroup>
  );
}
