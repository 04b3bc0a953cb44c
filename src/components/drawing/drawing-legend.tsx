import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SymbolSample } from '@/components/drawing/symbol-sample';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Frame, Sport } from '@/contracts/api.gen';
import { getLegendEntries } from '@/domain/drawing/legend';

const SAMPLE_SCALE = 0.72;

interface DrawingLegendProps {
  frames: readonly Frame[];
  sport: Sport;
  /** `strip` is one scrolling line at the bottom of a card; `poster` wraps and ignores the text size. */
  variant: 'strip' | 'poster';
}

export function DrawingLegend({ frames, sport, variant }: DrawingLegendProps): ReactElement | null {
  const styles = useStyles();
  const entries = getLegendEntries(frames, sport);
  if (entries.length === 0) return null;
  const legendList = (
    <View role="list" aria-label="Legend" style={[styles.list, styles[variant]]}>
      {entries.map(({ name, type, style }) => (
        <View key={name} role="listitem" style={styles.entry}>
          <SymbolSample type={type} style={style} sport={sport} scale={SAMPLE_SCALE} hasGround />
          <AppText variant="caption" color="textSecondary" allowFontScaling={variant === 'strip'}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
  if (variant === 'poster') return legendList;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {legendList}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: {
    flexGrow: 0,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  list: { flexDirection: 'row', columnGap: SPACING.md, rowGap: SPACING.sm },
  strip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  poster: { flexWrap: 'wrap' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
