import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PlanTotal } from '@/components/plans/plan-total';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { PlanStore } from '@/services/plans/plan-store';

export function StickyTotal({ store }: { store: PlanStore }): ReactElement {
  const styles = useStyles();
  const sport = useStore(store, (state) => state.sport);
  const targetMinutes = useStore(store, (state) => state.targetMinutes);
  const blockMinutes = useStore(
    store,
    useShallow(({ blocks }) => blocks.map(({ minutes }) => minutes)),
  );
  return (
    <View style={styles.total}>
      <PlanTotal blockMinutes={blockMinutes} targetMinutes={targetMinutes} sport={sport} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  total: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.md,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
}));
