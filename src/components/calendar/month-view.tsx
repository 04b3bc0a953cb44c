import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySection } from '@/components/calendar/day-section';
import { EventRow } from '@/components/calendar/event-row';
import { MonthGrid } from '@/components/calendar/month-grid';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { filterEventsByDays, getFirstDay } from '@/domain/calendar/event-days';
import type { QueryState } from '@/types/query-state';

interface MonthViewProps {
  query: QueryState<CalendarEvent[]>;
  selectedDay: string;
  today: string;
  onSelectDay: (day: string) => void;
  onOpenEvent: (event: CalendarEvent) => void;
  /** Undefined for a player. */
  onAddEvent: (() => void) | undefined;
}

export function MonthView(props: MonthViewProps): ReactElement {
  const { query, selectedDay, today, onSelectDay, onOpenEvent, onAddEvent } = props;

  function renderDay(events: CalendarEvent[]): ReactElement {
    const dayEvents = filterEventsByDays(events, selectedDay);
    const isEmpty = dayEvents.length === 0;
    const nextEvent = events.find(
      (event) => !event.isCancelled && getFirstDay(event) > selectedDay,
    );
    return (
      <>
        <DaySection day={selectedDay} today={today} events={dayEvents} onOpenEvent={onOpenEvent}>
          {isEmpty && (
            <ListRow
              icon={onAddEvent ? 'add' : 'calendar-clear-outline'}
              title="Nothing scheduled"
              subtitle={onAddEvent && 'Add an event on this day'}
              onPress={onAddEvent}
            />
          )}
        </DaySection>
        {isEmpty && nextEvent && (
          <View style={styles.next}>
            <AppText role="heading" variant="smallStrong" color="textSecondary">
              Next event
            </AppText>
            <RowGroup>
              <EventRow event={nextEvent} onPress={onOpenEvent} />
            </RowGroup>
          </View>
        )}
      </>
    );
  }

  return (
    <>
      <MonthGrid
        selectedDay={selectedDay}
        today={today}
        events={query.data ?? []}
        // An empty grid would read as a free month, and push the reason off a small screen.
        isHeaderOnly={query.data === undefined && query.fetchStatus !== 'fetching'}
        onSelectDay={onSelectDay}
      />
      <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {renderDay}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ next: { gap: SPACING.sm } });
