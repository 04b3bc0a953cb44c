import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { SPACING } from '@/constants/theme';
import type { CalendarEvent, PlanBlock } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { getPlayerShortage } from '@/domain/plans/plan-events';

interface BlockBadgesProps {
  block: PlanBlock;
  event: CalendarEvent | undefined;
  clipLabel?: string;
}

/** Who leads a block and how many players it needs, flagged when too few have said yes. */
export function BlockBadges({ block, event, clipLabel }: BlockBadgesProps): ReactNode {
  const { playerCount } = block;
  const leaderName = block.leaderName?.trim();
  const shortage = getPlayerShortage(block, event);
  if (!leaderName && !playerCount && !clipLabel) return null;

  return (
    <View style={styles.badges}>
      {clipLabel ? <Badge icon="film-outline" label={clipLabel} style={styles.badge} /> : null}
      {leaderName ? (
        <Badge icon="person-outline" label={`Led by ${leaderName}`} style={styles.badge} />
      ) : null}
      {playerCount ? (
        <Badge icon="people-outline" label={formatCount(playerCount, 'player')} />
      ) : null}
      {shortage > 0 && <Badge icon="warning" tone="warning" label={`Needs ${shortage} more`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  badge: { maxWidth: '100%' },
});
