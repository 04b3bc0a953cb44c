import type { ReactElement } from 'react';

import { SignOutRow } from '@/components/account/sign-out-row';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/account/use-current-user';

export function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  return (
    <Screen title="Profile" subtitle={user.email}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          subtitle={user.role === 'coach' ? 'Coach' : 'Player'}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
