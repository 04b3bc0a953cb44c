import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { BlockOutline } from '@/components/plans/block-outline';
import { ChildRow } from '@/components/plans/child-row';
import { FactList } from '@/components/plans/fact-list';
import { SurfacePanel } from '@/components/timer/surface-panel';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FONT_FAMILY } from '@/constants/theme';
import { clamp } from '@/domain/math';
import { getBlockChildren, getBlockNotes } from '@/domain/plans/block-children';
import { listStaffingFacts } from '@/domain/plans/plan-facts';
import type { PracticeTimer } from '@/domain/timer/practice-timer';
import { usePlan } from '@/hooks/plans/use-plan';
import { usePlanEvent } from '@/hooks/plans/use-plan-event';

/** Leaves the notes in view under the drill on a tall screen. */
const MAX_STAGE_HEIGHT = 250;
const MIN_STAGE_HEIGHT = 100;
/** The drill's playback controls, and the padding above and below its card. */
const RESERVED_HEIGHT = 78;
const UPCOMING_BLOCK_COUNT = 3;

interface TimerBlockContentProps {
  timer: PracticeTimer;
  blockIndex: number;
  /** The visible height between the clock and the timer's controls. */
  viewportHeight: number;
  onOpenItem: (itemId: string) => void;
}

/** The running block's drill and notes, as the plan has them now. The clock runs without them. */
export const TimerBlockContent = memo(function TimerBlockContent({
  timer,
  blockIndex,
  viewportHeight,
  onOpenItem,
}: TimerBlockContentProps): ReactNode {
  const { data: plan } = usePlan(timer.planId);
  const event = usePlanEvent(timer.planId, timer.eventId);
  const blockId = timer.blocks[blockIndex]?.id;
  const block = plan?.blocks.find(({ id }) => id === blockId);
  if (!plan || !block) return null;
  const { drawing, clip } = getBlockChildren(block, plan);
  const notes = getBlockNotes(block, drawing);
  const upcomingBlocks = timer.blocks.slice(blockIndex + 1).slice(0, UPCOMING_BLOCK_COUNT);

  return (
    <>
      {typeof drawing === 'object' ? (
        <Card isPadded={false}>
          <DrawingPlayer
            key={blockId}
            drawing={drawing}
            isAutoPlaying
            stageHeight={clamp(
              viewportHeight - RESERVED_HEIGHT,
              MIN_STAGE_HEIGHT,
              MAX_STAGE_HEIGHT,
            )}
          />
        </Card>
      ) : (
        <ChildRow child={drawing} noun="Drill" onOpenItem={onOpenItem} />
      )}
      {notes && drawing ? (
        <AppText variant="heading" style={styles.notes}>
          {notes}
        </AppText>
      ) : null}
      {notes && !drawing ? (
        <SurfacePanel sport={plan.sport}>
          <AppText variant="title" color="onScrim" align="center">
            {notes}
          </AppText>
        </SurfacePanel>
      ) : null}
      <FactList facts={listStaffingFacts(block, event)} />
      <ChildRow child={clip} noun="Clip" onOpenItem={onOpenItem} />
      <BlockOutline title="Coming up" plan={plan} blocks={upcomingBlocks} />
      {upcomingBlocks.length === 0 && (
        <BlockOutline title="Done" plan={plan} blocks={timer.blocks.slice(0, blockIndex)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ notes: { fontFamily: FONT_FAMILY.regular } });
