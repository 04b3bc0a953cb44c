import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingJoinList } from '@/components/teams/pending-join-list';
import { SportTile } from '@/components/teams/sport-tile';
import { CountBadge, describeUnreadCount } from '@/components/ui/count-badge';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import type { Team } from '@/contracts/api.gen';
import { describeTeam } from '@/domain/teams/describe-team';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';
import { useTeams } from '@/hooks/teams/use-teams';

interface TeamSwitcherProps {
  isOpen: boolean;
  onClose: () => void;
  currentTeamId: string;
  onSelect: (teamId: string) => void;
  onJoin: () => void;
  /** Omitted for a player account. */
  onCreate?: () => void;
}

export function TeamSwitcher({
  isOpen,
  onClose,
  currentTeamId,
  onSelect,
  onJoin,
  onCreate,
}: TeamSwitcherProps): ReactElement {
  const { data: teams = [] } = useTeams();

  function closeAndRunAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Your teams">
      <RowGroup>
        {teams.map((team) => (
          <TeamRow
            key={team.id}
            team={team}
            isSelected={team.id === currentTeamId}
            onPress={() => closeAndRunAction(() => onSelect(team.id))}
          />
        ))}
      </RowGroup>
      <PendingJoinList />
      <RowGroup>
        {onCreate && (
          <ListRow icon="add" title="Create a team" onPress={() => closeAndRunAction(onCreate)} />
        )}
        <ListRow
          icon="keypad-outline"
          title="Join with code"
          onPress={() => closeAndRunAction(onJoin)}
        />
      </RowGroup>
    </Sheet>
  );
}

function TeamRow({
  team,
  ...rowProps
}: { team: Team } & Pick<ListRowProps, 'isSelected' | 'onPress'>): ReactElement {
  const unreadCount = useUnreadCount(team.id);
  const unreadLabel = describeUnreadCount(unreadCount);
  return (
    <ListRow
      {...rowProps}
      leading={
        <View>
          <SportTile sport={team.sport} />
          <View style={styles.unreadBadge}>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      }
      title={team.name}
      subtitle={describeTeam(team)}
      accessibilityLabel={[team.name, describeTeam(team), unreadLabel].filter(Boolean).join(', ')}
    />
  );
}

const styles = StyleSheet.create({ unreadBadge: { position: 'absolute', top: -6, right: -6 } });
