import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventTile } from '@/components/calendar/event-tile';
import { type NextEventActions, NextEventCard } from '@/components/calendar/next-event-card';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import type { Hub } from '@/contracts/api.gen';
import { hasEnded } from '@/domain/calendar/event-days';
import { isTeamCoach } from '@/domain/teams/roles';
import { useEventsPrefetch } from '@/hooks/calendar/use-events';
import { useNow } from '@/hooks/use-now';

interface HubEventsProps extends NextEventActions {
  hub: Hub;
  onOpenCalendar: () => void;
  onAddEvent: () => void;
}

export function HubEvents({
  hub,
  onOpenCalendar,
  onAddEvent,
  ...actions
}: HubEventsProps): ReactElement {
  const now = useNow();
  useEventsPrefetch(hub.team.id);
  // A cached Hub may be days old.
  const [nextEvent, ...laterEvents] = hub.upcomingEvents.filter((event) => !hasEnded(event, now));

  if (!nextEvent) {
    const isCoach = isTeamCoach(hub.team);
    return (
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title="No upcoming events"
          subtitle={isCoach ? 'Add a practice or a game.' : 'Practices and games will appear here.'}
          onPress={isCoach ? onAddEvent : onOpenCalendar}
        />
      </RowGroup>
    );
  }

  const plan = hub.nextEventPlan?.id === nextEvent.planId ? hub.nextEventPlan : null;
  return (
    <View style={styles.events}>
      <NextEventCard event={nextEvent} plan={plan} now={now} {...actions} />
      {laterEvents.length > 0 && (
        <View style={styles.tiles}>
          {laterEvents.map((event) => (
            <EventTile key={event.id} event={event} now={now} onPress={actions.onOpenEvent} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  events: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
