import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '@/components/calendar/date-tile';
import { useEventAccent } from '@/components/calendar/use-event-accent';
import { AppText } from '@/components/ui/app-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { ATTENDANCE_OPTIONS, EVENT_TYPE_ICONS } from '@/constants/calendar';
import { SPACING } from '@/constants/theme';
import { useOpenTeam } from '@/context/open-team-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { countPlayers } from '@/domain/calendar/attendance';
import { describeStart, describeTimeOnDay } from '@/domain/calendar/describe-event';
import { isTeamCoach } from '@/domain/teams/roles';
import { useRsvpControl } from '@/hooks/calendar/use-rsvps';

interface EventRowProps {
  event: CalendarEvent;
  /** The day that the row is listed under. Without it, the row shows the event's own date. */
  day?: string;
  onPress: (event: CalendarEvent) => void;
}

/** A coach sees how many players are coming, and a player their own answer. */
function getStatusBadge(event: CalendarEvent, isCoach: boolean): BadgeProps | undefined {
  if (event.isCancelled) return { label: 'Cancelled', tone: 'error' };
  if (!isCoach) return event.rsvpStatus ? ATTENDANCE_OPTIONS[event.rsvpStatus] : undefined;
  const { yes, unanswered } = event.rsvpCounts;
  const playerCount = countPlayers(event.rsvpCounts);
  return unanswered < playerCount ? { label: `${yes}/${playerCount} going` } : undefined;
}

export const EventRow = memo(function EventRow({
  event,
  day,
  onPress,
}: EventRowProps): ReactElement {
  const accent = useEventAccent(event);
  const rsvpStatus = useRsvpControl(event).status;
  const badge = getStatusBadge({ ...event, rsvpStatus }, isTeamCoach(useOpenTeam()));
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
