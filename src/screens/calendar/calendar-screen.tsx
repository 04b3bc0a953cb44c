import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AgendaView } from '@/components/calendar/agenda-view';
import { MonthView } from '@/components/calendar/month-view';
import { SubscribeSheet } from '@/components/calendar/subscribe-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import { getMonth } from '@/domain/calendar/months';
import { getDayInZone } from '@/domain/calendar/wall-clock';
import { isTeamCoach } from '@/domain/teams/roles';
import { useCalendarView } from '@/hooks/calendar/use-calendar-view';
import { useEvents } from '@/hooks/calendar/use-events';
import { useNow } from '@/hooks/use-now';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { useOpenEvent } from '@/screens/calendar/use-open-event';
import { TeamTabScreen } from '@/screens/teams/team-tab-screen';
import type { TabScreenProps } from '@/types/routes';

/** With larger text, Subscribe becomes an icon, so that the header stays one row. */
const MAX_LABELLED_FONT_SCALE = 1.15;

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'agenda', label: 'Agenda' },
] as const;

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactElement {
  const team = useOpenTeam();
  const { fontScale } = useWindowDimensions();
  const today = getDayInZone(useNow(), team.timeZone);
  const selectedDay = route.params?.day ?? today;
  const [view, setView] = useCalendarView();
  const [isSubscribeOpen, setIsSubscribeOpen] = useState(false);
  const isMonthView = view === 'month';
  const query = useEvents(team.id, isMonthView ? getMonth(selectedDay) : undefined);
  const openEvent = useOpenEvent();
  useRefetchOnFocus(query.refetch);

  function addEvent(): void {
    navigation.navigate('NewEvent', { teamId: team.id, day: isMonthView ? selectedDay : today });
  }

  const onAddEvent = isTeamCoach(team) ? addEvent : undefined;
  const subscribeProps = {
    label: 'Subscribe',
    icon: 'sync',
    onPress: () => setIsSubscribeOpen(true),
  } as const;
  const viewProps = { query, today, onOpenEvent: openEvent, onAddEvent };

  return (
    <TeamTabScreen
      title="Calendar"
      action={
        onAddEvent && (
          <IconButton icon="add" label="Add event" variant="primary" onPress={onAddEvent} />
        )
      }
      header={
        <View style={styles.header}>
          <View style={styles.views}>
            <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
          {fontScale > MAX_LABELLED_FONT_SCALE ? (
            <IconButton {...subscribeProps} />
          ) : (
            <Button {...subscribeProps} variant="secondary" size="compact" />
          )}
        </View>
      }
      layout={isMonthView ? 'scroll' : 'fixed'}
      onRefresh={query.refetch}
    >
      {isMonthView ? (
        <MonthView
          {...viewProps}
          selectedDay={selectedDay}
          onSelectDay={(day) => navigation.setParams({ day })}
        />
      ) : (
        <AgendaView {...viewProps} />
      )}
      <SubscribeSheet
        team={team}
        isOpen={isSubscribeOpen}
        onClose={() => setIsSubscribeOpen(false)}
      />
    </TeamTabScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs,
  },
  views: { flex: 1 },
});
