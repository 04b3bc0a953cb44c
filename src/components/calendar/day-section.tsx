import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/calendar/event-row';
import { RsvpButtons } from '@/components/calendar/rsvp-buttons';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { isAnswerDue } from '@/domain/calendar/attendance';
import { type AgendaDay, getFirstDay } from '@/domain/calendar/event-days';
import { formatLongDay, getRelativeDayName } from '@/domain/calendar/format-day';
import { isTeamCoach } from '@/domain/teams/roles';

interface DaySectionProps extends AgendaDay {
  today: string;
  onOpenEvent: (event: CalendarEvent) => void;
  /** Rows after the events. */
  children?: ReactNode;
}

export function DaySection(props: DaySectionProps): ReactElement {
  const { day, today, events, onOpenEvent, children } = props;
  const isPlayer = !isTeamCoach(useOpenTeam());
  const heading = [getRelativeDayName(day, today), formatLongDay(day, today)].filter(Boolean);
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="smallStrong"
        color={day === today ? 'text' : 'textSecondary'}
      >
        {heading.join(' · ')}
      </AppText>
      <RowGroup>
        {events.map((event) => (
          <View key={event.id}>
            <EventRow event={event} day={day} onPress={onOpenEvent} />
            {isPlayer && day === getFirstDay(event) && isAnswerDue(event, new Date()) && (
              <View style={styles.answer}>
                <RsvpButtons event={event} />
              </View>
            )}
          </View>
        ))}
        {children}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
