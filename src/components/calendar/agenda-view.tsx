import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySection } from '@/components/calendar/day-section';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { groupEventsByDay } from '@/domain/calendar/event-days';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { QueryState } from '@/types/query-state';

interface AgendaViewProps {
  query: QueryState<CalendarEvent[]>;
  today: string;
  onOpenEvent: (event: CalendarEvent) => void;
  /** Undefined for a player. */
  onAddEvent: (() => void) | undefined;
}

export function AgendaView({
  query,
  today,
  onOpenEvent,
  onAddEvent,
}: AgendaViewProps): ReactElement {
  const days = useMemo(() => groupEventsByDay(query.data ?? [], today), [query.data, today]);
  const refreshProps = usePullToRefresh(async () => query.refetch());

  return (
    <QueryView
      query={query}
      skeleton={
        <View style={styles.content}>
          <SkeletonRows rowCount={6} />
        </View>
      }
    >
      {() =>
        days.length === 0 ? (
          <EmptyView
            icon="calendar-outline"
            title="No upcoming events"
            message={
              onAddEvent
                ? 'Add a game, or a whole season of weekly practices in one go.'
                : 'Practices and games appear here when your coach adds them.'
            }
            action={onAddEvent && { label: 'Add an event', icon: 'add', onPress: onAddEvent }}
          />
        ) : (
          <FlashList
            {...refreshProps}
            data={days}
            keyExtractor={({ day }) => day}
            renderItem={({ item }) => (
              <View style={styles.day}>
                <DaySection {...item} today={today} onOpenEvent={onOpenEvent} />
              </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  day: { paddingBottom: SPACING.lg },
});
