import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useEventAccent } from '@/components/calendar/use-event-accent';
import { useStatusBadge } from '@/components/calendar/use-status-badge';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { describeStart } from '@/domain/calendar/describe-event';

/** Multiplied by the font scale, so that tiles in a wrapping row stack under large text. */
const BASE_WIDTH = 130;

interface EventTileProps {
  event: CalendarEvent;
  now: Date;
  onPress: (event: CalendarEvent) => void;
}

export function EventTile({ event, now, onPress }: EventTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { color } = useEventAccent(event);
  const badge = useStatusBadge(event, useOpenTeam());
  const start = describeStart(event, now);
  return (
    <Card
      isPadded={false}
      label={[event.title, start, event.location, badge?.label].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={[styles.tile, { flexBasis: BASE_WIDTH * fontScale }]}
    >
      <AppText variant="caption" style={{ color }}>
        {start}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {event.title}
      </AppText>
      {event.location ? (
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {event.location}
        </AppText>
      ) : null}
      {badge && <Badge {...badge} style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
