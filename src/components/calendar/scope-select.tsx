import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { EventScope } from '@/hooks/calendar/use-event-mutations';

interface ScopeSelectProps {
  value: EventScope;
  onChange: (scope: EventScope) => void;
}

export function ScopeSelect({ value, onChange }: ScopeSelectProps): ReactElement {
  return (
    <RowGroup>
      <ListRow title="This event" isSelected={value === 'this'} onPress={() => onChange('this')} />
      <ListRow
        title="This and following events"
        isSelected={value === 'following'}
        onPress={() => onChange('following')}
      />
    </RowGroup>
  );
}
