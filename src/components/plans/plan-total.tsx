import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { Sport } from '@/contracts/api.gen';
import { clamp, sumValues } from '@/domain/math';
import { describeTimeBalance } from '@/domain/plans/plan-timing';

interface PlanTotalProps {
  blockMinutes: readonly number[];
  targetMinutes: number;
  sport: Sport;
}

/** The total against the target, over a bar with one segment a block. Time over target is red. */
export function PlanTotal({ blockMinutes, targetMinutes, sport }: PlanTotalProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme().sportAccents[sport];
  const totalMinutes = sumValues(blockMinutes);
  const isOver = totalMinutes > targetMinutes;
  const balance = describeTimeBalance(totalMinutes, targetMinutes);

  function renderSegment(minutes: number, index: number): ReactElement {
    const endMinutes = sumValues(blockMinutes.slice(0, index + 1));
    const overMinutes = clamp(endMinutes - targetMinutes, 0, minutes);
    return (
      <View key={index} style={[styles.segment, { flexGrow: minutes }]}>
        <View style={{ flexGrow: minutes - overMinutes, backgroundColor: color }} />
        <View style={[styles.overrun, { flexGrow: overMinutes }]} />
      </View>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`Total ${totalMinutes} of ${targetMinutes} minutes. ${balance}`}
      style={styles.total}
    >
      <View style={styles.figures}>
        <AppText variant="title" color={isOver ? 'error' : 'text'} isTabular>
          {totalMinutes}
        </AppText>
        <AppText color="textSecondary" isTabular style={styles.target}>
          of {targetMinutes} min
        </AppText>
        <AppText variant="smallStrong" color={isOver ? 'error' : 'textSecondary'} isTabular>
          {balance}
        </AppText>
      </View>
      <View style={styles.bar}>
        {blockMinutes.map(renderSegment)}
        {totalMinutes < targetMinutes && (
          <View
            style={[styles.segment, styles.remainder, { flexGrow: targetMinutes - totalMinutes }]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  total: { gap: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  target: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 10 },
  segment: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.small / 2 },
  overrun: { backgroundColor: colors.error },
  remainder: { backgroundColor: colors.border },
}));
