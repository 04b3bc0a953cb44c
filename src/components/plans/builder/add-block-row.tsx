import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChildPicker } from '@/components/plans/builder/child-picker';
import { TimelineRow } from '@/components/plans/timeline-row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/services-context';
import type { CalendarEvent, ItemSummary } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { appendDrill, createBlock } from '@/domain/plans/plan-body';
import { formatStartTime, getTotalMinutes } from '@/domain/plans/plan-timing';
import type { PlanStore } from '@/services/plans/plan-store';

interface AddBlockRowProps {
  store: PlanStore;
  event: CalendarEvent | undefined;
  teamId: string | undefined;
}

/** The end of the timeline, where a block is added: empty, or for a drill from the library. */
export function AddBlockRow({ store, event, teamId }: AddBlockRowProps): ReactElement {
  const { createUuid } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const totalMinutes = useStore(store, ({ blocks }) => getTotalMinutes(blocks));
  const isFull = useStore(store, ({ blocks }) => blocks.length >= LIMITS.planBlockMaxCount);

  function addDrillBlock(drill: ItemSummary): void {
    store.setState(({ blocks }) => ({ blocks: appendDrill(blocks, drill, createUuid()) }));
  }

  return (
    <TimelineRow time={formatStartTime(totalMinutes, event)} isLast>
      {isFull ? (
        <Notice tone="neutral" message={`A plan holds up to ${LIMITS.planBlockMaxCount} blocks.`} />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Add block"
            icon="add"
            variant="secondary"
            size="compact"
            onPress={() => store.insertBlock(createBlock(createUuid()))}
            style={styles.button}
          />
          <Button
            label="Add drill"
            icon="albums-outline"
            variant="secondary"
            size="compact"
            onPress={() => setIsPicking(true)}
            style={styles.button}
          />
        </View>
      )}
      <ChildPicker
        store={store}
        itemType="drawing"
        teamId={teamId}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={addDrillBlock}
      />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
