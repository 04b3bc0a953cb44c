import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CountBadge, formatBadgeCount } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { TEAM_ROLE_LABELS } from '@/constants/teams';
import { SPACING } from '@/constants/theme';
import type { Team } from '@/contracts/api.gen';
import { describeMemberCount, describeTeam } from '@/domain/teams/describe-team';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';

export function TeamCard({ team, onPress }: { team: Team; onPress: () => void }): ReactElement {
  const unreadCount = useUnreadCount(team.id);
  const unreadLabel = unreadCount > 0 ? `, ${formatBadgeCount(unreadCount)} unread` : '';
  return (
    <Card
      isPadded={false}
      label={`${team.name}, ${describeTeam(team)}${unreadLabel}`}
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
        <Icon name="people-outline" size={18} color="textSecondary" />
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.status}>
          {describeMemberCount(team.memberCount)}
        </AppText>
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
  status: { flex: 1 },
});
