import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CountColumn } from '@/components/calendar/count-column';
import { RsvpButtons } from '@/components/calendar/rsvp-buttons';
import { Badge } from '@/components/ui/badge';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedCell } from '@/components/ui/grouped-cell';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { SkeletonRows } from '@/components/ui/skeleton';
import {
  ATTENDANCE_OPTIONS,
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '@/constants/calendar';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { CalendarEvent, Rsvp } from '@/contracts/api.gen';
import { getAttendanceStatus, listPlayerRsvps } from '@/domain/calendar/attendance';
import { isTeamCoach } from '@/domain/teams/roles';
import { useRsvpControl, useRsvps } from '@/hooks/calendar/use-rsvps';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

/** The window width, divided by the font scale, below which a player's buttons move under the name. */
const MIN_INLINE_BUTTONS_WIDTH = 260;
const ALL_OPTION = { label: 'All', tone: 'neutral' } as const;

interface AttendanceListProps {
  event: CalendarEvent;
  initialStatus: AttendanceStatus | undefined;
}

export function AttendanceList({ event, initialStatus }: AttendanceListProps): ReactElement {
  const query = useRsvps(event);
  const refreshProps = usePullToRefresh(query.refetch);
  const [selectedStatus, setSelectedStatus] = useState(initialStatus);

  function renderList(rsvps: Rsvp[]): ReactElement {
    const players = listPlayerRsvps(rsvps, selectedStatus);
    return (
      <>
        <View role="radiogroup" aria-label="Show" style={styles.filters}>
          {[undefined, ...ATTENDANCE_STATUSES].map((status) => (
            <CountColumn
              key={status ?? 'all'}
              {...(status ? ATTENDANCE_OPTIONS[status] : ALL_OPTION)}
              count={listPlayerRsvps(rsvps, status).length}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </View>
        <FlashList
          {...refreshProps}
          data={players}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item: player, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === players.length - 1}>
              <PlayerRow event={event} player={player} />
            </GroupedCell>
          )}
          ListEmptyComponent={
            <EmptyView
              icon="people-outline"
              title="No players here"
              message="Choose another filter to see the rest of the team."
            />
          }
          ListFooterComponent={selectedStatus ? null : <CoachAnswers rsvps={rsvps} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </>
    );
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <View style={styles.content}>
          <SkeletonRows rowCount={8} />
        </View>
      }
    >
      {renderList}
    </QueryView>
  );
}

function PlayerRow({ event, player }: { event: CalendarEvent; player: Rsvp }): ReactElement {
  const { status, isDelayed } = useRsvpControl(event, player);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_BUTTONS_WIDTH;
  const buttons = <RsvpButtons event={event} player={player} />;
  const details = [
    player.jerseyNumber !== null && `#${player.jerseyNumber}`,
    ATTENDANCE_OPTIONS[status ?? 'unanswered'].label,
    isDelayed && 'Not sent yet',
  ];
  return (
    <ListRow
      title={player.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={isStacked ? null : buttons}
    >
      {isStacked && buttons}
    </ListRow>
  );
}

function CoachAnswers({ rsvps }: { rsvps: Rsvp[] }): ReactElement {
  return (
    <View style={styles.coaches}>
      <RowGroup title="Coaches">
        {rsvps.filter(isTeamCoach).map((coach) => (
          <ListRow
            key={coach.userId}
            title={coach.displayName}
            trailing={<Badge {...ATTENDANCE_OPTIONS[getAttendanceStatus(coach)]} />}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
  coaches: { paddingTop: SPACING.md },
});
