import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '@/components/calendar/date-tile';
import { useEventAccent } from '@/components/calendar/use-event-accent';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { describeStatus } from '@/domain/calendar/describe-event';

interface EventHeadlineProps {
  event: CalendarEvent;
  now: Date;
  /** Lines under the title. */
  children?: ReactNode;
}

export function EventHeadline({ event, now, children }: EventHeadlineProps): ReactElement {
  const { color } = useEventAccent(event);
  return (
    <View style={styles.headline}>
      <DateTile event={event} isLarge />
      <View style={styles.texts}>
        <AppText variant="smallStrong" style={{ color }}>
          {describeStatus(event, now)}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color={event.isCancelled ? 'textSecondary' : 'text'}
        >
          {event.title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  texts: { flex: 1, alignSelf: 'center' },
});
