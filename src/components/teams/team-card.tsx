import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '@/components/calendar/date-tile';
import { useStatusBadge } from '@/components/calendar/use-status-badge';
import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CountBadge, describeUnreadCount } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, Team, TeamSummary } from '@/contracts/api.gen';
import { describeStart } from '@/domain/calendar/describe-event';
import { hasEnded } from '@/domain/calendar/event-days';
import { describeMemberCount, describeTeam } from '@/domain/teams/describe-team';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';
import { useNow } from '@/hooks/use-now';

interface TeamCardProps {
  team: TeamSummary;
  onPress: () => void;
}

export function TeamCard({ team, onPress }: TeamCardProps): ReactElement {
  const now = useNow();
  const unreadCount = useUnreadCount(team.id);
  // A cached list may be days old.
  const nextEvent = team.nextEvent && !hasEnded(team.nextEvent, now) ? team.nextEvent : null;
  const labels = [
    team.name,
    describeTeam(team),
    describeUnreadCount(unreadCount),
    nextEvent && `next: ${nextEvent.title}, ${describeStart(nextEvent, now)}`,
  ];
  return (
    <Card isPadded={false} label={labels.filter(Boolean).join(', ')} onPress={onPress}>
      <View style={styles.banner}>
        <SurfaceBackdrop sport={team.sport} />
        <View style={styles.titles}>
          <AppText variant="title" color="onScrim" numberOfLines={2}>
            {team.name}
          </AppText>
          <AppText variant="smallStrong" color="onScrim">
            {describeTeam(team)} · {TEAM_ROLE_LABELS[team.role]}
          </AppText>
        </View>
        <CountBadge count={unreadCount} icon="chatbubble" />
      </View>
      <View style={styles.footer}>
        {nextEvent ? (
          <NextEventSummary team={team} event={nextEvent} now={now} />
        ) : (
          <>
            <IconTile icon="calendar-outline" size={46} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">Nothing scheduled</AppText>
              <AppText variant="small" color="textSecondary">
                {describeMemberCount(team.memberCount)}
              </AppText>
            </View>
          </>
        )}
        <Icon name="chevron-forward" size={18} color="borderStrong" />
      </View>
    </Card>
  );
}

interface NextEventSummaryProps {
  team: Team;
  event: CalendarEvent;
  now: Date;
}

function NextEventSummary({ team, event, now }: NextEventSummaryProps): ReactElement {
  const badge = useStatusBadge(event, team);
  return (
    <>
      <DateTile event={event} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.eventTitle}>
            {event.title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="small" color="textSecondary">
          {describeStart(event, now)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    minHeight: 96,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
  titles: { flex: 1, alignSelf: 'flex-end' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  eventTitle: { flexShrink: 1 },
});
