import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolSample } from '@/components/drawing/symbol-sample';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { Frame, Sport } from '@/contracts/api.gen';
import { getLegendEntries } from '@/domain/drawing/legend';

/** Fits the longest name, so that the entries line up in columns. */
const ENTRY_MIN_WIDTH = 114;

interface DrawingLegendProps {
  frames: readonly Frame[];
  sport: Sport;
}

export function DrawingLegend({ frames, sport }: DrawingLegendProps): ReactElement | null {
  const entries = getLegendEntries(frames, sport);
  if (entries.length === 0) return null;
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {entries.map(({ name, type, style }) => (
        <View key={name} role="listitem" style={styles.entry}>
          <SymbolSample type={type} style={style} sport={sport} hasGround />
          <AppText variant="caption" color="textSecondary">
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minWidth: ENTRY_MIN_WIDTH },
});
