import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { PlanEventSummary } from '@/components/plans/plan-event-summary';
import { PlanTotal } from '@/components/plans/plan-total';
import { Card } from '@/components/ui/card';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { countFlaggedBlocks } from '@/domain/plans/plan-events';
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

export function EventCard({
  store,
  event,
}: {
  store: PlanStore;
  event: CalendarEvent;
}): ReactElement {
  const flaggedBlockCount = useStore(store, ({ blocks }) => countFlaggedBlocks(blocks, event));
  return (
    <Card>
      <PlanEventSummary event={event} flaggedBlockCount={flaggedBlockCount} />
    </Card>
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
