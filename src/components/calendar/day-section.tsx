import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventRow } from '@/components/calendar/event-row';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { formatLongDay, getRelativeDayName } from '@/domain/calendar/describe-event';
import type { AgendaDay } from '@/domain/calendar/event-days';

interface DaySectionProps extends AgendaDay {
  today: string;
  onOpenEvent: (event: CalendarEvent) => void;
  /** Rows after the events. */
  children?: ReactNode;
}

export function DaySection(props: DaySectionProps): ReactElement {
  const { day, today, events, onOpenEvent, children } = props;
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
          <EventRow key={event.id} event={event} day={day} onPress={onOpenEvent} />
        ))}
        {children}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
