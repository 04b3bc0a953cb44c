import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemberRow } from '@/components/roster/member-row';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedCell } from '@/components/ui/grouped-cell';
import { QueryView } from '@/components/ui/query-view';
import { RowGroupTitle } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { Membership, Team } from '@/contracts/api.gen';
import { createRosterRows, type RosterRow, searchMembers } from '@/domain/roster/roster-rows';
import { isTeamCoach } from '@/domain/teams/roles';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useMembers } from '@/hooks/teams/use-members';
import { useTeamCache } from '@/hooks/teams/use-team-cache';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

interface RosterListProps {
  team: Team;
  header?: ReactElement;
  /** Shown under the coaches while the team has no players. */
  noPlayersView?: ReactElement;
  /** Omitted for a read-only roster. */
  onSelectMember?: (member: Membership) => void;
}

export function RosterList({
  team,
  header,
  noPlayersView,
  onSelectMember,
}: RosterListProps): ReactElement {
  const user = useCurrentUser();
  const accent = useTheme().sportAccents[team.sport];
  const membersQuery = useMembers(team.id);
  const [searchText, setSearchText] = useState('');
  const refreshProps = usePullToRefresh(useTeamCache().refreshTeams);
  useRefetchOnFocus(membersQuery.refetch);

  function renderRow({ item: row }: { item: RosterRow }): ReactElement {
    if (row.type === 'title') {
      return (
        <View style={styles.title}>
          <RowGroupTitle title={row.title} />
        </View>
      );
    }
    return (
      <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
        <MemberRow
          member={row.member}
          isCurrentUser={row.member.userId === user.id}
          accent={accent}
          onPress={onSelectMember && (() => onSelectMember(row.member))}
        />
      </GroupedCell>
    );
  }

  return (
    <QueryView
      query={membersQuery}
      unavailableMessage="You’re no longer a member of this team."
      skeleton={
        <View style={styles.content}>
          <SkeletonRows rowCount={8} />
        </View>
      }
    >
      {(members) => (
        <>
          {(members.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
            <View style={styles.search}>
              <SearchField label="Name or number" value={searchText} onChangeText={setSearchText} />
            </View>
          )}
          <FlashList
            {...refreshProps}
            data={createRosterRows(searchMembers(members, searchText))}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyView
                icon="search-outline"
                title="No one found"
                message="Check the spelling, or try a jersey number."
              />
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListFooterComponent={
              searchText === '' && members.every(isTeamCoach) ? noPlayersView : null
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
  search: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.xs },
  title: { paddingVertical: SPACING.sm },
});
