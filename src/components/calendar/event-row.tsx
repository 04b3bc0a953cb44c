import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '@/components/calendar/date-tile';
import { useEventAccent } from '@/components/calendar/use-event-accent';
import { useStatusBadge } from '@/components/calendar/use-status-badge';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { EVENT_TYPE_ICONS } from '@/constants/calendar';
import { SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { describeStart, describeTimeOnDay } from '@/domain/calendar/describe-event';

interface EventRowProps {
  event: CalendarEvent;
  /** The day that the row is listed under. Without it, the row shows the event's own date. */
  day?: string;
  onPress: (event: CalendarEvent) => void;
}

export const EventRow = memo(function EventRow({
  event,
  day,
  onPress,
}: EventRowProps): ReactElement {
  const accent = useEventAccent(event);
  const badge = useStatusBadge(event, useOpenTeam());
  const { title, location, type, isCancelled } = event;
  const time = day ? describeTimeOnDay(event, day) : describeStart(event, new Date());

  return (
    <Touchable
      label={[title, time, location, badge?.label].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      style={styles.row}
    >
      {day ? (
        <IconTile icon={EVENT_TYPE_ICONS[type]} size={40} accent={accent} />
      ) : (
        <DateTile event={event} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={isCancelled ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={[styles.shrinking, isCancelled && styles.cancelled]}
          >
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="small" color="textSecondary">
          {time}
        </AppText>
        {location ? (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {location}
          </AppText>
        ) : null}
        {event.planTitle && !isCancelled ? (
          <View style={styles.plan}>
            <Icon name="clipboard-outline" size={14} color="textSecondary" />
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {event.planTitle}
            </AppText>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
