import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { BlockBadges } from '@/components/plans/block-badges';
import { BlockOutline } from '@/components/plans/block-outline';
import { ChildRow } from '@/components/plans/child-row';
import { SurfacePanel } from '@/components/timer/surface-panel';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FONT_FAMILY } from '@/constants/theme';
import { getBlockChildren, getBlockNotes } from '@/domain/plans/block-children';
import type { PracticeTimer } from '@/domain/timer/practice-timer';
import { usePlan } from '@/hooks/plans/use-plan';
import { usePlanEvent } from '@/hooks/plans/use-plan-event';

/** Leaves the first lines of the notes in view under the drill. */
const STAGE_HEIGHT_RATIO = 0.29;
const UPCOMING_BLOCK_COUNT = 3;

interface TimerBlockContentProps {
  timer: PracticeTimer;
  blockIndex: number;
  onOpenItem: (itemId: string) => void;
}

/** The running block's drill and notes, as the plan has them now. The clock runs without them. */
export const TimerBlockContent = memo(function TimerBlockContent({
  timer,
  blockIndex,
  onOpenItem,
}: TimerBlockContentProps): ReactNode {
  const { height } = useWindowDimensions();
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
            stageHeight={Math.round(height * STAGE_HEIGHT_RATIO)}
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
      <BlockBadges block={block} event={event} />
      <ChildRow child={clip} noun="Clip" onOpenItem={onOpenItem} />
      <BlockOutline title="Coming up" plan={plan} blocks={upcomingBlocks} />
      {upcomingBlocks.length === 0 && (
        <BlockOutline title="Done" plan={plan} blocks={timer.blocks.slice(0, blockIndex)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ notes: { fontFamily: FONT_FAMILY.regular } });
