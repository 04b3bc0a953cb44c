import type { ReactElement } from 'react';

import { PersonActionRow } from '@/components/roster/person-action-row';
import { Button } from '@/components/ui/button';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { BlockedUser } from '@/contracts/api.gen';
import { formatDate } from '@/domain/format-time';
import { useBlockedUsers, useUnblockUser } from '@/hooks/moderation/use-blocks';
import { useShowError } from '@/hooks/use-show-error';
import type { RootScreenProps } from '@/types/routes';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const unblockUser = useUnblockUser();
  const showError = useShowError();
  return (
    <PersonActionRow name={user.displayName} subtitle={`Since ${formatDate(user.blockedAt)}`}>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${user.displayName}`}
        variant="secondary"
        size="compact"
        isBusy={unblockUser.isPending}
        onPress={() => unblockUser.mutate(user, { onError: showError })}
      />
    </PersonActionRow>
  );
}

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>): ReactElement {
  const query = useBlockedUsers();
  return (
    <Screen title="Blocked people" onBack={navigation.goBack} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {(users) =>
          users.length === 0 ? (
            <EmptyView
              icon="shield-checkmark-outline"
              title="You haven’t blocked anyone"
              message="To block someone, tap one of their messages, or the flag on something they shared."
            />
          ) : (
            <RowGroup footnote="You don’t see their messages or what they publish. Team libraries and schedule changes still show, and coaches still see reported messages.">
              {users.map((user) => (
                <BlockedUserRow key={user.userId} user={user} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Screen>
  );
}
