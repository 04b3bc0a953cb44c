import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountColumn } from '@/components/calendar/count-column';
import { RsvpButtons } from '@/components/calendar/rsvp-buttons';
import { AppText } from '@/components/ui/app-text';
import { RowGroup } from '@/components/ui/row-group';
import {
  ATTENDANCE_OPTIONS,
  ATTENDANCE_STATUSES,
  type AttendanceStatus,
} from '@/constants/calendar';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { acceptsAnswers, countPlayers } from '@/domain/calendar/attendance';

interface AttendanceCardProps {
  event: CalendarEvent;
  now: Date;
  /** Undefined for a player, who sees only the counts. */
  onOpenList: ((status: AttendanceStatus) => void) | undefined;
}

/** The user's own answer, and the players' counts. */
export function AttendanceCard({ event, now, onOpenList }: AttendanceCardProps): ReactNode {
  const isAnswerable = acceptsAnswers(event, now);
  const hasPlayers = countPlayers(event.rsvpCounts) > 0;
  if (!isAnswerable && !hasPlayers) return null;
  return (
    <RowGroup>
      {isAnswerable && (
        <View style={styles.answer}>
          <AppText role="heading" variant="bodyStrong">
            Are you going?
          </AppText>
          <RsvpButtons event={event} />
        </View>
      )}
      {hasPlayers && (
        <View style={styles.counts}>
          {ATTENDANCE_STATUSES.map((status) => (
            <CountColumn
              key={status}
              {...ATTENDANCE_OPTIONS[status]}
              count={event.rsvpCounts[status]}
              onPress={onOpenList && (() => onOpenList(status))}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.md, padding: SPACING.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
});
