import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '@/components/calendar/date-tile';
import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CountBadge, formatBadgeCount } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import { SPACING } from '@/constants/theme';
import type { TeamSummary } from '@/contracts/api.gen';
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
  // A cached list may be days old.
  const nextEvent = team.nextEvent && !hasEnded(team.nextEvent, now) ? team.nextEvent : null;
  const eventLabel = nextEvent
    ? `, next: ${nextEvent.title}, ${describeStart(nextEvent, now)}`
    : '';
  const unreadCount = useUnreadCount(team.id);
  const unreadLabel = unreadCount > 0 ? `, ${formatBadgeCount(unreadCount)} unread` : '';
  return (
    <Card
      isPadded={false}
      label={`${team.name}, ${describeTeam(team)}${unreadLabel}${eventLabel}`}
      onPress={onPress}
    >
      <View style={styles.banner}>
        <SurfaceBackdrop sport={team.sport} />
        <View style={styles.titles}>
          <AppText variant="title" color="onScrim" numberOfLines={2}>
            {team.name}
          </AppText>
          <AppText variant="smallStrong" color="onScrim">
            {describeTeam(team)}
          </AppText>
        </View>
        <Badge tone="overlay" label={TEAM_ROLE_LABELS[team.role]} />
      </View>
      <View style={styles.footer}>
        {nextEvent ? (
          <DateTile event={nextEvent} />
        ) : (
          <Icon name="people-outline" size={18} color="textSecondary" />
        )}
        <View style={styles.status}>
          {nextEvent && (
            <AppText variant="bodyStrong" numberOfLines={1}>
              {nextEvent.title}
            </AppText>
          )}
          <AppText variant="small" color="textSecondary" numberOfLines={2}>
            {nextEvent ? describeStart(nextEvent, now) : describeMemberCount(team.memberCount)}
          </AppText>
        </View>
        <CountBadge count={unreadCount} icon="chatbubble" />
        <Icon name="chevron-forward" size={18} color="borderStrong" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    minHeight: 104,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
  titles: { flex: 1, alignSelf: 'flex-end' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  status: { flex: 1, marginLeft: SPACING.xs },
});
