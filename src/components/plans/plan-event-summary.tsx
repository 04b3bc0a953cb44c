import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { describeEventTime } from '@/domain/plans/plan-events';

interface PlanEventSummaryProps {
  event: CalendarEvent;
  /** The number of blocks that need more players than have said yes. */
  flaggedBlockCount: number;
}

export function PlanEventSummary({
  event,
  flaggedBlockCount,
}: PlanEventSummaryProps): ReactElement {
  const { yes, maybe, unanswered } = event.rsvpCounts;
  return (
    <View style={styles.summary}>
      <IconTile icon="calendar-outline" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{event.title}</AppText>
        <AppText variant="small" color="textSecondary" isTabular>
          {describeEventTime(event)}
        </AppText>
        <View style={styles.badges}>
          <Badge icon="checkmark" tone="success" label={`${yes} said yes`} />
          {maybe > 0 && <Badge label={`${maybe} maybe`} />}
          {unanswered > 0 && <Badge label={`${unanswered} yet to answer`} />}
          {flaggedBlockCount > 0 && (
            <Badge
              icon="warning"
              tone="warning"
              label={`${formatCount(flaggedBlockCount, 'block')} short of players`}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
});
