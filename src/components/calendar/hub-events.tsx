import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttendanceBar } from '@/components/calendar/attendance-bar';
import { EventHeadline } from '@/components/calendar/event-headline';
import { EventRow } from '@/components/calendar/event-row';
import { PlanRow } from '@/components/calendar/plan-row';
import { RsvpButtons } from '@/components/calendar/rsvp-buttons';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, Hub, ItemSummary } from '@/contracts/api.gen';
import { describeAttendance } from '@/domain/calendar/attendance';
import { describeCountdown, describeTimeRange } from '@/domain/calendar/describe-event';
import { hasEnded } from '@/domain/calendar/event-days';
import { isTeamCoach } from '@/domain/teams/roles';
import { useEventsPrefetch } from '@/hooks/calendar/use-events';
import { useNow } from '@/hooks/use-now';

const LATER_EVENT_COUNT = 2;

interface HubEventsProps {
  hub: Hub;
  onOpenEvent: (event: CalendarEvent) => void;
  onOpenPlan: (plan: ItemSummary) => void;
  onOpenCalendar: () => void;
  onAddEvent: () => void;
}

export function HubEvents(props: HubEventsProps): ReactElement {
  const { hub, onOpenEvent, onOpenPlan, onOpenCalendar, onAddEvent } = props;
  const now = useNow();
  useEventsPrefetch(hub.team.id);
  // A cached Hub may be days old.
  const [event, ...laterEvents] = hub.upcomingEvents.filter((event) => !hasEnded(event, now));

  if (!event) {
    const isCoach = isTeamCoach(hub.team);
    return (
      <Section title="Coming up">
        <RowGroup>
          <ListRow
            icon="calendar-outline"
            title="No upcoming events"
            subtitle={
              isCoach ? 'Add a practice or a game.' : 'Practices and games will appear here.'
            }
            onPress={isCoach ? onAddEvent : onOpenCalendar}
          />
        </RowGroup>
      </Section>
    );
  }

  const plan = hub.nextEventPlan?.id === event.planId ? hub.nextEventPlan : null;
  const timeRange = describeTimeRange(event);
  const labels = [
    `Next: ${event.title}`,
    describeCountdown(event, now),
    timeRange,
    event.location,
    describeAttendance(event.rsvpCounts),
  ];
  return (
    <Section title="Coming up" action={{ label: 'See all', onPress: onOpenCalendar }}>
      <RowGroup>
        <View style={styles.nextEvent}>
          <Touchable
            label={labels.filter(Boolean).join(', ')}
            onPress={() => onOpenEvent(event)}
            style={styles.summary}
          >
            <EventHeadline event={event} now={now}>
              <AppText variant="small" color="textSecondary">
                {timeRange}
              </AppText>
              {event.location ? (
                <AppText variant="small" color="textSecondary" numberOfLines={2}>
                  {event.location}
                </AppText>
              ) : null}
            </EventHeadline>
            <AttendanceBar event={event} />
          </Touchable>
          <RsvpButtons event={event} />
        </View>
        {plan && <PlanRow plan={plan} onPress={() => onOpenPlan(plan)} />}
      </RowGroup>
      {laterEvents.length > 0 && (
        <RowGroup>
          {laterEvents.slice(0, LATER_EVENT_COUNT).map((laterEvent) => (
            <EventRow key={laterEvent.id} event={laterEvent} onPress={onOpenEvent} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  nextEvent: { gap: SPACING.md, padding: SPACING.lg },
  summary: { gap: SPACING.lg },
});
